import {
  createContext,
  memo,
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Platform,
  Text,
  type StyleProp,
  type TextProps,
  type TextStyle,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { DirectionView } from '../../components/DirectionView';
import { DirectionContext, directionOfText, useDirection } from '../../i18n/direction';
import { UNLAYERED } from '../../theme/compositing';
import { FONTS } from '../../theme/fonts';
import { useScaledText } from '../../theme/textScale';
import { makeStyles } from '../../theme/theme';
import { onPressStart, useCardHost, type CardHost } from './cardHost';

/** The style of a card's ordinary text. */
export function useCardTextStyle(): TextStyle {
  return useStyles().text;
}

/** Text in a card. It follows the system's text size only in the outline. */
export function CardText({
  isHint,
  style,
  ...props
}: TextProps & { isHint?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Text
      {...props}
      {...useScaledText([styles.text, styles.unlayered, isHint && styles.hint, style])}
    />
  );
}

// In a browser, drawing a view that sets a direction draws every view and text inside it again.
// The contents therefore go round it, and a keystroke in a long list draws one row.
const ContentsContext = createContext<ReactNode>(null);
const Contents = (): ReactNode => useContext(ContentsContext);
const CONTENTS = <Contents />;
const SteadyDirectionView = memo(DirectionView);

/** Lays its children out in the direction of `text`, or of the interface when that has no letters. */
export function FollowsText({
  text,
  children,
  ...props
}: ViewProps & { text: string }): ReactElement {
  const direction = directionOfText(text, useDirection());
  return (
    <DirectionContext value={direction}>
      <ContentsContext value={children}>
        <SteadyDirectionView {...props} direction={direction}>
          {CONTENTS}
        </SteadyDirectionView>
      </ContentsContext>
    </DirectionContext>
  );
}

// A browser gives a finger's tap to the nearest thing that listens for clicks, such as the box beside a word.
const KEEPS_TAPS = Platform.select({ web: { onClick: () => undefined } });

/** Props that make a tap start editing at `field`. */
export function editsOnTap(host: CardHost, field?: string): ReturnType<typeof onPressStart> {
  return { ...KEEPS_TAPS, ...onPressStart(() => host.claim({ by: 'words', field })) };
}

interface CardWordsProps extends PropsWithChildren {
  /** Gives the direction. */
  text: string;
  /** Passed back to the view as `field` when a tap here starts editing. */
  field?: string;
  style?: StyleProp<ViewStyle>;
}

/** Words that a tap edits. It is only as wide as they are, so a tap beside them just selects the card. */
export function CardWords({ text, field, style, children }: CardWordsProps): ReactElement {
  const styles = useStyles();
  const host = useCardHost();
  const direction = directionOfText(text, useDirection());
  return (
    <DirectionView
      direction={direction}
      style={[styles.words, styles[direction], style]}
      {...editsOnTap(host, field)}
    >
      {children}
    </DirectionView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  unlayered: UNLAYERED,
  text: { fontFamily: FONTS.sans, fontSize: 14, lineHeight: 21, color: colors.text },
  hint: { color: colors.greyText },
  words: { ...UNLAYERED, maxWidth: '100%' },
  ltr: { marginRight: 'auto' },
  rtl: { marginLeft: 'auto' },
}));
