import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, Text, TextInput, type TextInputProps } from 'react-native';
import { useScaledText } from '../theme/textScale';
import { useTheme } from '../theme/theme';

export interface GrowingFieldProps extends TextInputProps {
  label: string;
  value: string;
  ref?: Ref<TextInput>;
  /** Makes Enter call this in place of starting a new line. It never fires during IME composition. */
  onEnter?: () => void;
  /** What other keys do in place of their usual work, by names such as "Shift+Tab" and "Alt+ArrowUp". */
  onKeys?: Partial<Record<string, () => void>>;
}

/** Safari tells the Enter that ends an IME composition only by this key code. */
const COMPOSING = 229;

/** A field without a frame. It fills its parent, and makes it as large as the text. */
export function GrowingField({
  label,
  onEnter,
  onKeys,
  scrollEnabled = false,
  style,
  ...props
}: GrowingFieldProps): ReactElement {
  const { colors } = useTheme();
  const text = useScaledText(style);
  const keys = Platform.select<TextInputProps>({
    web: {
      onKeyPress: event => {
        const { key, altKey, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
        if (isComposing || keyCode === COMPOSING) return;
        const chord = [altKey && 'Alt', shiftKey && 'Shift', key].filter(Boolean).join('+');
        const action = chord === 'Enter' ? onEnter : onKeys?.[chord];
        if (!action) return;
        event.preventDefault();
        action();
      },
    },
    default: {
      onKeyPress: ({ nativeEvent }) => onKeys?.[nativeEvent.key]?.(),
      ...(onEnter && { submitBehavior: 'submit', onSubmitEditing: () => onEnter() }),
    },
  });

  return (
    <>
      {/* A browser's field does not grow, so an unseen copy of the text gives it its size. */}
      <Text
        aria-hidden
        {...text}
        style={[text.style, styles.unseen, scrollEnabled && styles.clipped]}
      >{`${props.value || (props.placeholder ?? '')}\u200b`}</Text>
      <TextInput
        multiline
        scrollEnabled={scrollEnabled}
        aria-label={label}
        placeholderTextColor={colors.greyText}
        {...props}
        {...keys}
        {...text}
        style={[styles.input, !scrollEnabled && styles.clipped, text.style]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0, pointerEvents: 'none' },
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    padding: 0,
    verticalAlign: 'top',
  },
  clipped: { overflow: 'hidden' },
});
