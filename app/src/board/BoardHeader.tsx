import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Menu, type MenuGroup } from '../components/Menu';
import { useAnchored } from '../components/Popover';
import { Text } from '../components/Text';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { ShareButton } from '../sharing/ShareButton';
import { useAppSelector } from '../store/hooks';
import { selectElementCount, selectProject } from '../store/selectors';

interface BoardHeaderProps {
  projectId: string;
  name: string;
  menuGroups: MenuGroup[];
}

export function BoardHeader({ projectId, name, menuGroups }: BoardHeaderProps): ReactElement {
  const { t } = useTranslation(['board', 'projects']);
  const { isWide } = useLayoutClass();
  const menu = useAnchored();
  const used = useAppSelector(state => selectElementCount(state, projectId));
  const allowed = useAppSelector(state => selectProject(state, projectId)?.elementLimit);
  return (
    <>
      <Header
        title={name}
        subtitle={
          <Text type="tiny" color="greyText">
            {t('projects:cards', { used, allowed })}
          </Text>
        }
        end={
          <>
            {isWide && <ShareButton projectId={projectId} />}
            <IconButton
              look="floating"
              icon="dots-horizontal"
              label={t('menu')}
              {...menu.trigger}
            />
          </>
        }
      />
      {menu.popover && <Menu label={t('menu')} groups={menuGroups} {...menu.popover} />}
    </>
  );
}
