import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Menu, type MenuGroup } from '../../components/Menu';
import { useAnchored } from '../../components/Popover';

export function MoreButton({ groups }: { groups: MenuGroup[] }): ReactElement {
  const { t } = useTranslation();
  const menu = useAnchored();
  return (
    <>
      <IconButton look="floating" icon="dots-horizontal" label={t('more')} {...menu.trigger} />
      {menu.popover && <Menu label={t('more')} groups={groups} {...menu.popover} />}
    </>
  );
}
