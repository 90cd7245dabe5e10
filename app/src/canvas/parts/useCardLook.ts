import type { Card } from '@corkloom/core';
import type { StyleProp, ViewStyle } from 'react-native';
import { withAlpha } from '../../theme/colors';
import { makeStyles, tintOf, useTheme } from '../../theme/theme';
import { CARD_VIEWS } from '../cards/views';

/** A card's fill, edge and padding. */
export function useCardLook({ kind, color }: Pick<Card, 'kind' | 'color'>): StyleProp<ViewStyle> {
  const styles = useStyles();
  const theme = useTheme();
  const { frame } = CARD_VIEWS[kind];
  if (!color || frame === 'bare') return styles[frame];
  const { fill, strong } = tintOf(theme, color);
  return [styles[frame], { backgroundColor: fill, borderColor: withAlpha(strong, 0.18) }];
}

const useStyles = makeStyles(({ colors }) => {
  const framed = {
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  };
  return { padded: { ...framed, padding: 11 }, flush: framed, bare: { padding: 4 } };
});
