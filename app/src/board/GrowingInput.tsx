import type { ReactElement, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useDirection } from '../i18n/direction';
import { useTheme } from '../theme/theme';
import { TYPE } from '../theme/typography';

interface GrowingInputProps extends TextInputProps {
  label: string;
  value: string;
  ref?: Ref<TextInput>;
  /** Makes Enter call this in place of starting a new line. */
  onEnter?: () => void;
  onEscape?: () => void;
  /** Past this height the text scrolls. */
  maxHeight?: number;
  boxStyle?: StyleProp<ViewStyle>;
}

/** Safari tells the Enter that ends an IME composition only by this key code. */
const COMPOSING = 229;

/** A field without a frame, as tall as its text. */
export function GrowingInput({
  label,
  onEnter,
  onEscape,
  maxHeight,
  boxStyle,
  style,
  ...props
}: GrowingInputProps): ReactElement {
  const { colors } = useTheme();
  const look = [
    TYPE.body,
    styles.words,
    styles[useDirection()],
    { color: colors.text, maxHeight },
    style,
  ];
  const keys = Platform.select<TextInputProps>({
    web: {
      onKeyPress: event => {
        const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
        const action = { Enter: shiftKey ? undefined : onEnter, Escape: onEscape }[key];
        if (!action || isComposing || keyCode === COMPOSING) return;
        event.preventDefault();
        action();
      },
    },
    default: onEnter ? { submitBehavior: 'submit', onSubmitEditing: () => onEnter() } : {},
  });
  return (
    <View style={boxStyle}>
      {/* A browser's field does not grow, so an unseen copy of the text gives it its height. */}
      <Text
        aria-hidden
        style={[look, styles.unseen]}
      >{`${props.value || (props.placeholder ?? '')}\u200b`}</Text>
      <TextInput
        multiline
        scrollEnabled={!!maxHeight}
        aria-label={label}
        placeholderTextColor={colors.greyText}
        {...props}
        {...keys}
        style={[look, styles.input, !maxHeight && styles.clipped]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { paddingVertical: 11, paddingHorizontal: 0 },
  unseen: { opacity: 0, overflow: 'hidden', pointerEvents: 'none' },
  input: { position: 'absolute', inset: 0, verticalAlign: 'top' },
  clipped: { overflow: 'hidden' },
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
});
