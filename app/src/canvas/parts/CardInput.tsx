import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextInput,
  type ViewStyle,
} from 'react-native';
import { GrowingField, type GrowingFieldProps } from '../../components/GrowingField';
import { directionOfText, useDirection } from '../../i18n/direction';
import { useScaledText } from '../../theme/textScale';
import { onPressStart, useCardHost } from './cardHost';
import { useCardTextStyle } from './CardWords';
import { focusAtEnd } from './focusAtEnd';

export interface CardInputProps extends Omit<GrowingFieldProps, 'ref'> {
  /** Takes the focus when this becomes true. */
  hasCaret?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A field that looks like the text that it replaces, and grows with what is typed. */
export function CardInput({
  value,
  hasCaret,
  boxStyle,
  style,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...props
}: CardInputProps): ReactElement {
  const host = useCardHost();
  const input = useRef<TextInput>(null);
  const upToCaret = useRef<Text>(null);
  const [caret, setCaret] = useState<number | null>(null);
  const textStyle = [useCardTextStyle(), styles[directionOfText(value, useDirection())], style];
  const copy = useScaledText([textStyle, styles.upToCaret]);

  useLayoutEffect(() => {
    if (hasCaret && input.current && !input.current.isFocused())
      focusAtEnd(input.current, selectTextOnFocus);
  }, [hasCaret, selectTextOnFocus]);

  useEffect(() => {
    if (upToCaret.current) host.revealCaret(upToCaret.current);
  }, [host, caret, value]);

  return (
    <View style={boxStyle} {...onPressStart(() => host.claim({ by: 'input' }))}>
      {/* An unseen copy of the text finds the caret's line. */}
      {caret !== null && (
        <Text ref={upToCaret} aria-hidden {...copy}>{`${value.slice(0, caret)}\u200b`}</Text>
      )}
      <GrowingField
        {...props}
        ref={input}
        value={value}
        selectTextOnFocus={Platform.OS !== 'web' && selectTextOnFocus}
        style={textStyle}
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
  upToCaret: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});
