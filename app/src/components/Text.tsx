import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { TYPE, type TypeName } from '../theme/typography';
import { useStartAlignment } from './useStartAlignment';

export interface TextProps extends NativeTextProps {
  type?: TypeName;
  color?: ColorName;
  centred?: boolean;
}

/** Interface text. It lines up with the layout's start, whichever script it is in. */
export function Text({
  type = 'body',
  color = 'text',
  centred,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const start = useStartAlignment();
  return (
    <NativeText
      {...props}
      style={[TYPE[type], centred ? styles.centred : start, { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
