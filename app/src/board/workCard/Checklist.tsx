import { CAPS, newChecklistItem, retypedItem, ROW_CAPS, type WorkCard } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { usePrompts } from '../../components/Prompts';
import { GrowingInput } from '../GrowingInput';
import { TooLong } from '../TooLong';
import { useDraft } from '../useDraft';
import { ChecklistRow, useRowStyles } from './ChecklistRow';
import { Part } from './Part';
import { sameFields } from './sameFields';
import { useSaveCard } from './useSaveCard';

export const Checklist = memo(function Rows({ card }: { card: WorkCard }): ReactElement {
  const { t } = useTranslation('board');
  const { id, projectId, checklist } = card;
  const ticked = checklist.filter(({ done }) => done).length;
  return (
    <Part
      title={t('checklist.title')}
      aside={checklist.length > 0 ? `${ticked}/${checklist.length}` : ''}
    >
      {checklist.map(item => (
        <ChecklistRow key={item.id} {...item} projectId={projectId} cardId={id} />
      ))}
      <NewItem card={card} />
    </Part>
  );
}, sameFields('checklist'));

function NewItem({ card }: { card: WorkCard }): ReactElement {
  const styles = useRowStyles();
  const { t } = useTranslation('board');
  const { toast } = usePrompts();
  const save = useSaveCard(card);
  const [draft, setDraft] = useDraft(card.projectId, `item/${card.id}`);
  const items = retypedItem(newChecklistItem(), draft.trim()).filter(({ text }) => text);
  const overlong = items.find(({ text }) => text.length > CAPS.lineLength);

  const add = (): void => {
    if (items.length === 0 || overlong) return;
    const checklist = [...card.checklist, ...items];
    if (checklist.length > ROW_CAPS.rows) toast(t('checklist.tooMany', { most: ROW_CAPS.rows }));
    else if (save({ checklist })) setDraft('');
  };

  return (
    <>
      <View style={styles.row}>
        <View style={styles.tick}>
          <Icon name="plus" color="greyText" />
        </View>
        <GrowingInput
          label={t('checklist.add')}
          placeholder={t('checklist.add')}
          enterKeyHint="next"
          value={draft}
          boxStyle={styles.words}
          onChangeText={setDraft}
          onEnter={add}
          onBlur={add}
        />
      </View>
      <TooLong text={overlong?.text ?? ''} most={CAPS.lineLength} />
    </>
  );
}
