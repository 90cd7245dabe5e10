import { useContext, type ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { useDirection } from '../i18n/direction';
import { useScaledText } from '../theme/textScale';
import { makeStyles, useTheme } from '../theme/theme';
import { TYPE } from '../theme/typography';
import { Icon } from './Icon';
import { FOCUSED_FIRST } from './overlayFocus';
import { InputContext } from './TextField';

export function SearchField({ label, ...props }: TextInputProps & { label: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Input = useContext(InputContext);
  return (
    <View style={styles.pill}>
      <Icon name="magnify" size={20} color="greyText" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.greyText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        {...(props.autoFocus && FOCUSED_FIRST)}
        {...useScaledText([TYPE.body, styles.input, styles[useDirection()]])}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: 24,
    backgroundColor: colors.well,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, color: colors.text },
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
}));
