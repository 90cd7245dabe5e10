import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { directionOfText, useDirection } from '../../i18n/direction';
import { FONTS } from '../../theme/fonts';
import { FollowsText } from '../parts/CardWords';
import type { CardViewProps } from './cardView';
import { CardField, partsOf } from './pieces/CardField';
import { useCardStyles } from './pieces/cardStyles';

const MARKS = { ltr: ['“', '”'], rtl: ['«', '»'] };
const ALREADY_QUOTED = /^["“”„«»「]/;

export function QuoteCard(props: CardViewProps<'quote'>): ReactElement {
  const { t } = useTranslation('cards');
  const shared = useCardStyles();
  const { content, isEditing, onChange, onEdit, onDone } = props;
  const part = partsOf(props, 'text');
  const words = content.text.trim();
  const direction = directionOfText(words, useDirection());
  return (
    <FollowsText text={words} style={styles.quote}>
      <CardField
        {...part('text')}
        label={t('kinds.quote')}
        placeholder={t('quote.empty')}
        value={content.text}
        shown={ALREADY_QUOTED.test(words) ? words : MARKS[direction].join(words)}
        style={[styles.words, direction === 'ltr' && styles.slanted]}
        onChangeText={text => onChange({ ...content, text })}
        onEnter={() => onEdit('source')}
      />
      {(isEditing || content.source !== '') && (
        <CardField
          {...part('source')}
          label={t('quote.source')}
          value={content.source}
          style={shared.caption}
          onChangeText={source => onChange({ ...content, source })}
          onEnter={onDone}
        />
      )}
    </FollowsText>
  );
}

const styles = StyleSheet.create({
  quote: { gap: 8, paddingHorizontal: 4, paddingVertical: 2 },
  words: { fontFamily: FONTS.serif, fontSize: 16, lineHeight: 23 },
  slanted: { fontStyle: 'italic' },
});
