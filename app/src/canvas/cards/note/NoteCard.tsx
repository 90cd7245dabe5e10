import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardInput } from '../parts/CardInput';
import { CardText, CardWords } from '../parts/CardWords';
import type { CardViewProps } from './cardView';

export function NoteCard({ content, isEditing, onChange }: CardViewProps<'note'>): ReactElement {
  const { t } = useTranslation('cards');
  if (isEditing)
    return (
      <CardInput
        hasCaret
        label={t('kinds.note')}
        placeholder={t('note.empty')}
        value={content.text}
        onChangeText={text => onChange({ text })}
      />
    );
  return (
    <CardWords text={content.text}>
      <CardText isHint={!content.text}>{content.text || t('note.empty')}</CardText>
    </CardWords>
  );
}
