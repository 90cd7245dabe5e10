import { noteBlocks } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardInput } from '../../parts/CardInput';
import { CardText, CardWords } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';
import { NoteBlocks } from './NoteBlocks';

export function NoteCard(props: CardViewProps<'note'>): ReactElement {
  const { text } = props.content;
  if (props.isEditing || !text) return <NoteField {...props} />;
  const blocks = noteBlocks(text);
  return (
    <CardWords text={text}>
      {blocks ? <NoteBlocks blocks={blocks} /> : <CardText>{text}</CardText>}
    </CardWords>
  );
}

/** Apart, so that the hundreds of notes that are only read do not each subscribe to the language. */
function NoteField({ content, isEditing, onChange }: CardViewProps<'note'>): ReactElement {
  const { t } = useTranslation('cards');
  return isEditing ? (
    <CardInput
      hasCaret
      label={t('kinds.note')}
      placeholder={t('note.empty')}
      value={content.text}
      onChangeText={text => onChange({ text })}
    />
  ) : (
    <CardWords text="">
      <CardText isHint>{t('note.empty')}</CardText>
    </CardWords>
  );
}
