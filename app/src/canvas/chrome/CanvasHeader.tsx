import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Capsule } from '../../components/Capsule';
import { Header } from '../../components/Header';
import type { MenuGroup } from '../../components/Menu';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { ShareButton } from '../../sharing/ShareButton';
import type { CanvasViewProps } from '../CanvasView';
import { useEditor, useSignal } from '../context';
import { useCanvasFiles } from '../exchange/useCanvasFiles';
import { CommandButton, HistoryButton, MenuButton } from './buttons';
import { Counter } from './Counter';
import { HAS_KEYBOARD, useCommands } from './useCommands';

export function CanvasHeader({ projectId, name, projectItems }: CanvasViewProps): ReactElement {
  const { t } = useTranslation('canvas');
  const { isWide, hasSidebar } = useLayoutClass();
  const isCrowded = useSignal(useEditor().isOutlineOpen) && !hasSidebar;
  const { items } = useCommands();
  const files = useCanvasFiles();

  const groups = (): MenuGroup[] => [
    isWide
      ? items('selectAll', HAS_KEYBOARD && 'shortcuts')
      : items('redo', 'search', 'fitAll', 'minimap', 'selectMore', 'selectAll', 'paste'),
    [
      ...items('share'),
      { icon: 'tray-arrow-down', label: t('import.action'), onPress: files.pickAndImport },
      { icon: 'tray-arrow-up', label: t('export.action'), onPress: () => files.exportAs(name) },
    ],
    projectItems,
  ];
  const menu = (
    <MenuButton
      look={isWide ? 'bare' : 'floating'}
      icon="dots-horizontal"
      label={t('menu')}
      tooltipSide="below"
      groups={groups}
    />
  );

  if (!isWide) return <Header title={name} subtitle={<Counter small />} end={menu} />;
  return (
    <Header
      title={name}
      start={
        <Capsule>
          <HistoryButton name="undo" tooltipSide="below" />
          <HistoryButton name="redo" tooltipSide="below" />
        </Capsule>
      }
      end={
        <>
          {!isCrowded && <ShareButton projectId={projectId} />}
          <Capsule>
            <CommandButton name="search" tooltipSide="below" />
            <CommandButton name="outline" tooltipSide="below" />
            {menu}
          </Capsule>
        </>
      }
    />
  );
}
