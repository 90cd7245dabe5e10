import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { TEXT_GROWTH, useIsTextLarge, useScaledText } from '../theme/textScale';
import { useTheme } from '../theme/theme';
import { TYPE, type TypeName } from '../theme/typography';
import { useStartAlignment } from './useStartAlignment';

export interface TextProps extends NativeTextProps {
  type?: TypeName;
  color?: ColorName;
  centred?: boolean;
  maxFontSizeMultiplier?: number;
}

/** Interface text. It lines up with the layout's start, whichever script it is in. */
export function Text({
  type = 'body',
  color = 'text',
  centred,
  style,
  numberOfLines,
  maxFontSizeMultiplier = type === 'wordmark' || type === 'display'
    ? TEXT_GROWTH.slight
    : undefined,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const start = useStartAlignment();
  const look = [TYPE[type], centred ? styles.centred : start, { color: colors[color] }, style];
  // Large text gets more lines before it is cut, so that as much of it shows.
  const lines =
    useIsTextLarge() && !maxFontSizeMultiplier && numberOfLines ? 2 * numberOfLines : numberOfLines;
  return (
    <NativeText {...props} {...useScaledText(look, maxFontSizeMultiplier)} numberOfLines={lines} />
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
