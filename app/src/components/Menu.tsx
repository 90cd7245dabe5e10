import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { afterClosing } from './afterClosing';
import { MENU_KEYS } from './keys';
import { FOCUSED_FIRST } from './overlayFocus';
import { Popover, type PopoverProps } from './Popover';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  shortcut?: string;
  checked?: boolean;
  destructive?: boolean;
}

export type MenuGroup = (MenuItem | false | undefined)[];

/** Groups have a line between them. Items that are false are left out, and so are empty groups. */
export function Menu({
  groups,
  ...popover
}: Omit<PopoverProps, 'children'> & { groups: MenuGroup[] }): ReactElement {
  const styles = useStyles();
  const shown = groups.map(group => group.filter(item => !!item)).filter(group => group.length > 0);
  return (
    <Popover {...popover}>
      <View {...MENU_KEYS} role="menu" aria-label={popover.label} style={styles.menu}>
        {shown.map((group, position) => (
          <Fragment key={position}>
            {position > 0 && <View role="separator" style={styles.line} />}
            {group.map(({ label, icon, onPress, shortcut, checked, destructive }, row) => (
              <Touchable
                key={row}
                {...(position === 0 && row === 0 && FOCUSED_FIRST)}
                role="menuitem"
                aria-label={label}
                style={styles.item}
                onPress={() => {
                  popover.onClose();
                  afterClosing(onPress);
                }}
              >
                <Icon name={icon} size={20} color={destructive ? 'red' : 'softText'} />
                <Text color={destructive ? 'red' : 'text'} numberOfLines={2} style={styles.label}>
                  {label}
                </Text>
                {shortcut && (
                  <Text type="tiny" color="greyText">
                    {shortcut}
                  </Text>
                )}
                {checked && <Icon name="check" size={18} color="ink" />}
              </Touchable>
            ))}
          </Fragment>
        ))}
      </View>
    </Popover>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  menu: { minWidth: 228, maxWidth: 320 },
  item: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 4,
    paddingHorizontal: 12,
    borderRadius: 16,
  },
  label: { flexGrow: 1, flexShrink: 1, fontSize: 15 },
  line: { height: 1, marginVertical: 4, marginHorizontal: 12, backgroundColor: colors.cardEdge },
}));
