import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { TOUCH_TARGET } from '../theme/layout';
import { makeStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isOn: boolean;
  icon?: IconName;
}

/** A filter, or with `role="tab"`, a tab. */
export function Chip({ label, isOn, icon, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isOn ? 'onInk' : 'text';
  const state =
    props.role === 'tab' || Platform.OS !== 'web'
      ? { 'aria-selected': isOn }
      : { 'aria-pressed': isOn };
  return (
    <Touchable feedback="fade" {...state} {...props} style={styles.target}>
      <View style={[styles.chip, isOn && styles.on]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text type="small" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: 22 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: 18,
    backgroundColor: colors.well,
  },
  on: { backgroundColor: colors.ink },
  label: { flexShrink: 1, fontWeight: '500' },
}));
