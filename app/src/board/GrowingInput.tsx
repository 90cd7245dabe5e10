import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GrowingField, type GrowingFieldProps } from '../components/GrowingField';
import { useDirection } from '../i18n/direction';
import { useTheme } from '../theme/theme';
import { TYPE } from '../theme/typography';

interface GrowingInputProps extends GrowingFieldProps {
  /** Past this height the text scrolls. */
  maxHeight?: number;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A growing field in the board's own type. */
export function GrowingInput({
  maxHeight,
  boxStyle,
  style,
  ...props
}: GrowingInputProps): ReactElement {
  const { colors } = useTheme();
  const look = [TYPE.body, styles.words, styles[useDirection()], { color: colors.text, maxHeight }];
  return (
    <View style={boxStyle}>
      <GrowingField scrollEnabled={!!maxHeight} {...props} style={[look, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { paddingVertical: 11 },
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
});
