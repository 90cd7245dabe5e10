import type { Agreement, Client, Point } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { DirectionView } from '../../components/DirectionView';
import { FullSheet } from '../../components/FullSheet';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { usePrompts } from '../../components/Prompts';
import { Text } from '../../components/Text';
import { DirectionContext, directionOfText, useDirection } from '../../i18n/direction';
import { useClientTables, useClientWrites } from '../useClientRecords';
import type { DraftStart } from './DraftSheet';
import { CopyButtons } from './CopyButtons';
import { SignatureProof } from './SignatureProof';
import { SigningForm } from './SigningForm';

interface AgreementSheetProps {
  id: string;
  client: Client;
  /** Left out in Client view, where an agreement can only be read and signed. */
  onDraft?: (start: DraftStart) => void;
  onClose: () => void;
}

/** A draft's words stay as they were when it opened, since those are what gets signed. */
export function AgreementSheet({
  id,
  client,
  onDraft,
  onClose,
}: AgreementSheetProps): ReactElement | null {
  const { t } = useTranslation(['site', 'common', 'clients']);
  const { confirm } = usePrompts();
  const { remove } = useClientWrites();
  const { agreements } = useClientTables();
  const [opened, setOpened] = useState(agreements[id]);
  const [strokes, setStrokes] = useState<Point[][]>([]);
  if (!opened) return null;

  const latest = agreements[opened.id];
  const shown = latest?.state === 'signed' ? latest : opened;
  const isSigned = shown.state === 'signed';

  const leave = async (next: () => void): Promise<void> => {
    const question = {
      title: t('agreements.discardSignature'),
      message: t('common:discard.message'),
      action: t('common:discard.action'),
      destructive: true,
    };
    if (isSigned || strokes.length === 0 || (await confirm(question))) next();
  };
  const deleteIt = async (): Promise<void> => {
    const message = t(isSigned ? 'agreements.deleteSigned' : 'clients:cannotBeUndone');
    if (await remove('agreements', shown.id, { title: t('agreements.delete'), message })) onClose();
  };
  const actions = onDraft && (
    <>
      {isSigned ? (
        <IconButton
          icon="content-copy"
          label={t('agreements.reuse')}
          onPress={() => onDraft({ model: shown })}
        />
      ) : (
        <IconButton
          icon="pencil-outline"
          label={t('agreements.edit')}
          onPress={() => void leave(() => onDraft({ draft: latest, model: latest ?? shown }))}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        color="red"
        label={t('common:delete')}
        onPress={() => void deleteIt()}
      />
    </>
  );

  return (
    <FullSheet
      title={t(isSigned ? 'agreements.signedHeading' : 'agreements.draftHeading')}
      actions={actions}
      onClose={() => void leave(onClose)}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
        {isSigned &&
          onDraft &&
          shown.replaced.map(({ value, replacedAt }) => (
            <Notice
              key={replacedAt}
              tone="plain"
              message={t('common:replaced.title')}
              action={{
                label: t('common:show'),
                onPress: () => onDraft({ model: { ...shown, terms: value as string } }),
              }}
            />
          ))}
        <Words agreement={shown} />
        <SignatureProof agreement={shown} />
        {isSigned && onDraft && <CopyButtons agreement={shown} client={client} />}
      </ScrollView>
      {!isSigned && (
        <SigningForm
          draft={shown}
          strokes={strokes}
          onStrokes={setStrokes}
          onSigned={signedId => setOpened({ ...shown, id: signedId })}
        />
      )}
    </FullSheet>
  );
}

function Words({ agreement: { title, terms, state } }: { agreement: Agreement }): ReactElement {
  const { t } = useTranslation('site');
  const direction = directionOfText(terms || title, useDirection());
  const field = { direction, role: 'group', 'aria-disabled': state === 'signed' } as const;
  return (
    <DirectionContext value={direction}>
      <DirectionView {...field} aria-label={t('agreements.title')}>
        <Text type="title" style={styles.title}>
          {title}
        </Text>
      </DirectionView>
      <DirectionView {...field} aria-label={t('agreements.terms')}>
        <Text color="softText" style={styles.terms}>
          {terms}
        </Text>
      </DirectionView>
    </DirectionContext>
  );
}

const styles = StyleSheet.create({
  page: { gap: 14, paddingTop: 8, paddingBottom: 24, paddingHorizontal: 20 },
  title: { fontSize: 22, lineHeight: 30 },
  terms: { lineHeight: 25 },
});
