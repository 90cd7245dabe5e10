import {
  createContext,
  useContext,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useDirection } from '../i18n/direction';
import { useScaledText } from '../theme/textScale';
import { makeStyles, useTheme } from '../theme/theme';
import { TYPE } from '../theme/typography';
import { FOCUSED_FIRST } from './overlayFocus';
import { Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bottom sheet follows the keyboard only for inputs of its own kind. */
export const InputContext = createContext<ComponentType<InputProps>>(TextInput);

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Input = useContext(InputContext);
  const direction = useDirection();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text type="captionStrong" color="greyText" aria-hidden>
        {label}
      </Text>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <Input
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={colors.greyText}
          {...props}
          {...(props.autoFocus && FOCUSED_FIRST)}
          {...useScaledText([
            TYPE.body,
            styles.input,
            props.multiline && styles.multiline,
            // Paragraphs line up by their own script, which an empty field does not have yet.
            !(props.multiline && props.value) && styles[direction],
            style,
          ])}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error ? (
        <Text type="caption" color="red" role="alert">
          {error}
        </Text>
      ) : (
        hint && (
          <Text type="caption" color="greyText">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.blue, boxShadow: `0 0 0 1px ${colors.blue}` },
  invalid: { borderColor: colors.red, boxShadow: `0 0 0 1px ${colors.red}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 10,
    paddingHorizontal: 12,
    color: colors.text,
  },
  multiline: { minHeight: 112, verticalAlign: 'top' },
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
}));
