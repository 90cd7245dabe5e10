import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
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
import { directionOfText, useDirection } from '../../i18n/direction';
import { useTheme } from '../../theme/theme';
import { onPressStart, useCardHost } from './cardHost';
import { useCardTextStyle } from './CardWords';
import { focusAtEnd } from './focusAtEnd';

export interface CardInputProps extends TextInputProps {
  label: string;
  value: string;
  /** Takes the focus when this becomes true. */
  hasCaret?: boolean;
  /** Makes Enter call this in place of starting a new line. It never fires during IME composition. */
  onEnter?: () => void;
  /** What other keys do in place of their usual work, by names such as "Shift+Tab" and "Alt+ArrowUp". */
  onKeys?: Partial<Record<string, () => void>>;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A field that looks like the text that it replaces, and grows with what is typed. */
export function CardInput({
  label,
  value,
  hasCaret,
  onEnter,
  onKeys,
  boxStyle,
  style,
  placeholder,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...props
}: CardInputProps): ReactElement {
  const { colors } = useTheme();
  const host = useCardHost();
  const input = useRef<TextInput>(null);
  const upToCaret = useRef<Text>(null);
  const [caret, setCaret] = useState<number | null>(null);
  const textStyle = [useCardTextStyle(), styles[directionOfText(value, useDirection())], style];

  useLayoutEffect(() => {
    if (hasCaret && input.current && !input.current.isFocused())
      focusAtEnd(input.current, selectTextOnFocus);
  }, [hasCaret, selectTextOnFocus]);

  useEffect(() => {
    if (upToCaret.current) host.revealCaret(upToCaret.current);
  }, [host, caret, value]);

  const byPlatform = Platform.select<TextInputProps>({
    web: {
      onKeyPress: event => {
        const { key, altKey, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
        // Safari reports the Enter that ends a composition only by this key code.
        if (isComposing || keyCode === 229) return;
        const chord = [altKey && 'Alt', shiftKey && 'Shift', key].filter(Boolean).join('+');
        const action = chord === 'Enter' ? onEnter : onKeys?.[chord];
        if (!action) return;
        event.preventDefault();
        action();
      },
    },
    default: {
      selectTextOnFocus,
      onKeyPress: ({ nativeEvent }) => onKeys?.[nativeEvent.key]?.(),
      ...(onEnter && { submitBehavior: 'submit', onSubmitEditing: () => onEnter() }),
    },
  });

  return (
    <View style={boxStyle} {...onPressStart(() => host.claim({ by: 'input' }))}>
      {/* Unseen copies of the text give the field its size, and find the caret's line. */}
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[textStyle, styles.unseen]}
      >{`${value || (placeholder ?? '')}\u200b`}</Text>
      {caret !== null && (
        <Text
          ref={upToCaret}
          aria-hidden
          allowFontScaling={false}
          style={[textStyle, styles.unseen, styles.upToCaret]}
        >{`${value.slice(0, caret)}\u200b`}</Text>
      )}
      <TextInput
        ref={input}
        multiline
        scrollEnabled={false}
        allowFontScaling={false}
        aria-label={label}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.greyText}
        {...props}
        {...byPlatform}
        style={[textStyle, styles.input]}
        onSelectionChange={({ nativeEvent }) =>
          setCaret(now => (now === null ? null : nativeEvent.selection.end))
        }
        onFocus={event => {
          setCaret(Infinity);
          onFocus?.(event);
        }}
        onBlur={event => {
          setCaret(null);
          onBlur?.(event);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0, pointerEvents: 'none' },
  upToCaret: { position: 'absolute', top: 0, left: 0, right: 0 },
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    padding: 0,
    overflow: 'hidden',
    verticalAlign: 'top',
  },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});
