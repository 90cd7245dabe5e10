import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles } from '../../theme/theme';

interface SidebarRowProps {
  icon: IconName;
  label: string;
  isCurrent: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function SidebarRow({
  icon,
  label,
  isCurrent,
  trailing,
  onPress,
}: SidebarRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-current={isCurrent && 'page'}
      feedback={isCurrent ? 'fade' : 'tint'}
      style={[styles.row, isCurrent && styles.current]}
      onPress={onPress}
    >
      <Icon name={icon} size={21} color="text" />
      <Text numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: 45,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: 12,
  },
  current: { backgroundColor: colors.drawerSelected },
  label: { flex: 1 },
}));
