import { agreementShape, newId, type Agreement } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';
import { FormSheet } from '../parts/FormSheet';
import { savingWords } from '../parts/savingWords';
import { useClientTables, useClientWrites } from '../useClientRecords';

type Wording = Pick<Agreement, 'title' | 'terms'>;

/** A draft to edit, or words to begin a new one with. */
export interface DraftStart {
  draft?: Agreement;
  model?: Wording;
}

interface DraftSheetProps extends DraftStart {
  clientId: string;
  onSaved: (id: string) => void;
  onClose: () => void;
}

const formSchema = agreementShape.pick({ clientId: true, title: true, terms: true });

export function DraftSheet({
  clientId,
  draft,
  model = draft,
  onSaved,
  onClose,
}: DraftSheetProps): ReactElement {
  const { t } = useTranslation('site');
  const { save } = useClientWrites();
  const { agreements, clients } = useClientTables();
  const [isChoosing, setChoosing] = useState(false);
  const form = useForm({
    schema: formSchema,
    initialValues: { clientId, title: model?.title ?? '', terms: model?.terms ?? '' },
    onSubmit: fields => {
      const id = draft?.id ?? newId();
      save(savingWords('agreements', draft, fields, id));
      onClose();
      onSaved(id);
    },
  });
  const earlier = Object.values(agreements);

  return (
    <FormSheet
      title={t(draft ? 'agreements.edit' : 'agreements.add')}
      form={form}
      onClose={onClose}
    >
      <TextField autoFocus={!model} label={t('agreements.title')} {...form.field('title')} />
      <TextField
        multiline
        label={t('agreements.terms')}
        placeholder={t('agreements.termsPlaceholder')}
        style={styles.terms}
        {...form.field('terms')}
      />
      {!draft && form.values.terms === '' && earlier.length > 0 && (
        <Button
          look="well"
          icon="content-copy"
          label={t('agreements.fromEarlier')}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <ChoiceSheet
          title={t('agreements.fromEarlier')}
          choices={earlier
            .sort((a, b) => b.createdAt - a.createdAt)
            .map(({ id, title, terms, ...agreement }) => {
              const caption = clients[agreement.clientId]?.name;
              const onChoose = (): void => {
                if (form.values.title.trim() === '') form.set('title', title);
                form.set('terms', terms);
              };
              return { key: id, label: title, caption, words: `${title} ${caption}`, onChoose };
            })}
          onClose={() => setChoosing(false)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ terms: { height: 200 } });
