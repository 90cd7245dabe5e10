import type { SceneNode } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Menu } from '../../components/Menu';
import { useAnchored, type Anchored } from '../../components/Popover';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { goTo } from '../actions/navigating';
import { useCommands } from '../chrome/useCommands';
import { useEditor } from '../context';
import { useNodeWording } from '../parts/useNodeWording';
import { addNoteAfter } from './addNote';

export function OutlineMenu({ node }: { node: SceneNode }): ReactElement {
  const { t } = useTranslation('projects');
  const editor = useEditor();
  const { trigger, popover } = useAnchored();
  const label = t('actionsFor', { name: useNodeWording().name(node) });
  const open = (): void => {
    editor.select([node.id]);
    trigger.onPress();
  };
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color="greyText"
        label={label}
        tooltipSide="none"
        {...trigger}
        onPress={open}
      />
      {popover && <NodeMenu node={node} label={label} popover={popover} />}
    </>
  );
}

function NodeMenu({
  node,
  label,
  popover,
}: {
  node: SceneNode;
  label: string;
  popover: NonNullable<Anchored['popover']>;
}): ReactElement {
  const { t } = useTranslation('canvas');
  const editor = useEditor();
  const { isWide } = useLayoutClass();
  const { items } = useCommands();
  const hasEarlierVersion = node.resource === 'cards' && node.record.replaced.length > 0;
  const showOnCanvas = (): void => {
    editor.isOutlineOpen.set(isWide);
    goTo(editor, node.id);
  };
  return (
    <Menu
      label={label}
      {...popover}
      groups={[
        [
          {
            icon: 'pencil-outline',
            label: t('commands.edit'),
            onPress: () => editor.typing.start(node.id, { place: 'outline' }),
          },
          {
            icon: 'subdirectory-arrow-right',
            label: t('outline.addNext'),
            onPress: () => addNoteAfter(editor, node),
          },
          hasEarlierVersion && {
            icon: 'history',
            label: t('replaced.chip'),
            onPress: () => editor.panel.set({ name: 'replaced', cardId: node.id }),
          },
          ...items('connect', 'moveToSection', 'duplicate', 'unlock'),
          {
            icon: 'image-filter-center-focus',
            label: t('outline.showOnCanvas'),
            onPress: showOnCanvas,
          },
        ],
        items('delete', 'deleteWithContents'),
      ]}
    />
  );
}
