import { HEADING_LEVELS } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { FollowsText } from '../parts/CardWords';
import type { CardViewProps } from './cardView';
import { CardChoices } from './pieces/CardChoices';
import { CardField, partsOf } from './pieces/CardField';
import { useBareColor } from './pieces/useBareColor';

export function HeadingCard(props: CardViewProps<'heading'>): ReactElement {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const { content, color, isEditing, onChange, onDone } = props;
  return (
    <FollowsText
      text={content.text}
      style={isEditing && styles.editing}
      {...(!isEditing && { role: 'heading', 'aria-level': content.level })}
    >
      <CardField
        {...partsOf(props, 'text')('text')}
        label={t('kinds.heading')}
        placeholder={t('heading.empty')}
        value={content.text}
        style={[SIZES[content.level], useBareColor(color)]}
        onChangeText={text => onChange({ ...content, text })}
        onEnter={onDone}
      />
      {isEditing && (
        <CardChoices
          label={t('heading.size')}
          choices={HEADING_LEVELS}
          chosen={content.level}
          nameOf={level => t(`heading.level${level}`)}
          onChoose={level => onChange({ ...content, level })}
        />
      )}
    </FollowsText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  /** The sizes hang over whatever lies below the heading, so they need a ground of their own. */
  editing: {
    flexGrow: 1,
    margin: -4,
    padding: 4,
    paddingBottom: 5,
    borderRadius: 10,
    backgroundColor: colors.card,
  },
}));

const SIZES = StyleSheet.create({
  1: { fontSize: 30, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  2: { fontSize: 22, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  3: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
});
