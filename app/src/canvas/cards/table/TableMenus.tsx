import type { TableAxis } from '@corkloom/core';
import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { DirectionView } from '../../../components/DirectionView';
import { Icon, type IconName } from '../../../components/Icon';
import { Menu } from '../../../components/Menu';
import { useAnchored } from '../../../components/Popover';
import { useDirection } from '../../../i18n/direction';
import { TOUCH_TARGET } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { CardControl } from '../../parts/CardControl';
import { CardText } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';
import type { TableEditing } from './useTableEditing';

interface TableMenusProps extends Pick<CardViewProps<'table'>, 'content' | 'onChange'> {
  editing: TableEditing;
  firstMenu?: Ref<View>;
}

const ICONS = {
  rows: {
    addBefore: 'table-row-plus-before',
    addAfter: 'table-row-plus-after',
    back: 'arrow-up',
    on: 'arrow-down',
  },
  columns: {
    addBefore: 'table-column-plus-before',
    addAfter: 'table-column-plus-after',
    back: 'arrow-left',
    on: 'arrow-right',
  },
} satisfies Record<TableAxis, Record<string, IconName>>;

/** What can be done to the row and the column that have the caret. */
export function TableMenus({ firstMenu, ...props }: TableMenusProps): ReactElement {
  return (
    <DirectionView direction={useDirection()} role="toolbar" style={useStyles().bar}>
      <LineMenu {...props} axis="rows" firstMenu={firstMenu} />
      <LineMenu {...props} axis="columns" />
    </DirectionView>
  );
}

function LineMenu({
  axis,
  content,
  editing,
  firstMenu,
  onChange,
}: TableMenusProps & { axis: TableAxis }): ReactElement {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const { trigger, popover } = useAnchored();
  const [at, count, icons] = [editing.at[axis], content[axis].length, ICONS[axis]];
  const name = t(`table.${axis}.name`);
  useImperativeHandle(firstMenu, () => trigger.ref.current as View);

  return (
    <>
      <CardControl {...trigger} feedback="tint" aria-label={name} style={styles.button}>
        <CardText style={styles.name}>{name}</CardText>
        <Icon name="chevron-down" size={16} />
      </CardControl>
      {popover && (
        <Menu
          {...popover}
          label={name}
          groups={[
            [
              {
                label: t(`table.${axis}.addBefore`),
                icon: icons.addBefore,
                onPress: () => editing.add(axis, 0),
              },
              {
                label: t(`table.${axis}.addAfter`),
                icon: icons.addAfter,
                onPress: () => editing.add(axis, 1),
              },
            ],
            [
              at > 0 && {
                label: t(`table.${axis}.back`),
                icon: icons.back,
                onPress: () => editing.move(axis, -1),
              },
              at < count - 1 && {
                label: t(`table.${axis}.on`),
                icon: icons.on,
                onPress: () => editing.move(axis, 1),
              },
            ],
            [
              axis === 'rows' && {
                label: t('table.header'),
                icon: 'page-layout-header',
                checked: content.hasHeader,
                onPress: () => onChange({ ...content, hasHeader: !content.hasHeader }),
              },
              count > 1 && {
                label: t(`table.${axis}.remove`),
                icon: 'trash-can-outline',
                destructive: true,
                onPress: () => editing.remove(axis),
              },
            ],
          ]}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.pressed },
  button: {
    flex: 1,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  name: { fontSize: 13, fontWeight: '600', color: colors.softText },
}));
