import type { Point } from '@corkloom/core';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '../../components/Menu';
import { usePrompts } from '../../components/Prompts';
import { useArrivedFiles } from '../cards/files/useArrivedFiles';
import { menuCommands } from '../chrome/selectionMenu';
import { useCommands } from '../chrome/useCommands';
import { useEditor, useSignal } from '../context';
import { ShareSheet } from '../exchange/ShareSheet';
import { ConnectionsSheet, ConnectSheet, MoveToSectionSheet, SearchSheet } from './NodeSheets';
import { ReplacedSheet } from './ReplacedSheet';
import { ShortcutsSheet } from './ShortcutsSheet';

/** Shows whatever the editor has asked for over the canvas: a sheet, a menu or a notice. */
export function Panels({ name }: { name: string }): ReactElement | null {
  const { t } = useTranslation('canvas');
  const editor = useEditor();
  const { toast } = usePrompts();
  const panel = useSignal(editor.panel);
  const onClose = useCallback(() => editor.panel.set(null), [editor]);
  useArrivedFiles();

  useEffect(
    () =>
      editor.notice.subscribe(() => {
        const notice = editor.notice.get();
        if (notice) toast(t(`notices.${notice.name}`));
      }),
    [editor, toast, t],
  );

  switch (panel?.name) {
    case 'menu':
      return <ContextMenu at={panel.at} onClose={onClose} />;
    case 'search':
      return <SearchSheet onClose={onClose} />;
    case 'connect':
      return <ConnectSheet onClose={onClose} />;
    case 'repoint':
      return <ConnectSheet end={panel.end} onClose={onClose} />;
    case 'connections':
      return <ConnectionsSheet onClose={onClose} />;
    case 'moveToSection':
      return <MoveToSectionSheet onClose={onClose} />;
    case 'replaced':
      return <ReplacedSheet cardId={panel.cardId} onClose={onClose} />;
    case 'share':
      return <ShareSheet projectName={name} sectionId={panel.sectionId} onClose={onClose} />;
    case 'shortcuts':
      return <ShortcutsSheet onClose={onClose} />;
    default:
      return null;
  }
}

function ContextMenu({ at, onClose }: { at: Point; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const { origin } = editor.camera;
  const { items } = useCommands(editor.camera.toWorld(at));
  const anchor = { x: origin.x + at.x, y: origin.y + at.y, w: 0, h: 0 };
  return (
    <Menu
      label={t('menu')}
      anchor={anchor}
      groups={menuCommands(editor).map(names => items(...names))}
      onClose={onClose}
    />
  );
}
