import { makeStyles } from '../../../theme/theme';

/** The type and the rows that several kinds share. */
export const useCardStyles = makeStyles(({ colors }) => ({
  title: { fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, color: colors.greyText },
  figure: { fontSize: 26, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  longFigure: { fontSize: 19 },
  row: { flexDirection: 'row', alignItems: 'center' },
  centred: { flexGrow: 1, justifyContent: 'center' },
  spaced: { gap: 12 },
  rest: { flex: 1, minWidth: 0 },
  /** A figure beside round buttons, whose targets reach into the card's padding. */
  dial: { flexDirection: 'row', alignItems: 'center', marginEnd: -5, marginBottom: -4 },
  /** See-through, so that it suits a card of any colour. */
  well: { borderRadius: 8, backgroundColor: colors.hover },
}));
