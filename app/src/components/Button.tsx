import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../theme/colors';
import { makeStyles, useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonLook = 'ink' | 'well' | 'danger' | 'bare';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  look?: ButtonLook;
  busy?: boolean;
}

const CONTENT_COLORS: Record<ButtonLook, ColorName> = {
  ink: 'onInk',
  well: 'text',
  danger: 'red',
  bare: 'text',
};

export function Button({
  label,
  icon,
  look = 'ink',
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[look];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      disabled={busy || disabled}
      feedback={look === 'bare' ? 'tint' : 'fade'}
      style={[styles.button, styles[look], style]}
    >
      {busy ? (
        <ActivityIndicator size="small" color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text type="label" color={color} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  ink: { backgroundColor: colors.ink },
  well: { backgroundColor: colors.well },
  danger: { backgroundColor: colors.redFill, borderWidth: 1, borderColor: colors.redEdge },
  bare: { minHeight: 44, paddingHorizontal: 12 },
}));
