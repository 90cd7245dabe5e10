import { isEqual, type Arrow } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Capsule, CapsuleDivider } from '../../components/Capsule';
import { restyle } from '../actions/arranging';
import { isAvailable, type CommandName } from '../actions/commands';
import { useEditor, useSignal } from '../context';
import type { Editor } from '../editor/Editor';
import { ArrowStyleChoices } from './ArrowStyleChoices';
import { CommandButton, MenuButton, PopoverButton } from './buttons';
import { ColorButton } from './ColorButton';
import { menuCommands } from './selectionMenu';
import { useCommands } from './useCommands';

const ARRANGEMENTS: CommandName[][] = [
  ['flowAcross', 'flowDown', 'row', 'column', 'grid'],
  ['alignLeft', 'alignCentre', 'alignRight', 'alignTop', 'alignMiddle', 'alignBottom'],
  ['distributeAcross', 'distributeDown'],
];

function quickCommands(editor: Editor): CommandName[] {
  const { selectedNodes, soleNode } = editor;
  if (selectedNodes.length === 0) return ['edit', 'reverse', 'delete'];
  if (editor.movableNodes.length === 0) return ['unlock', 'connect', 'duplicate'];
  if (soleNode?.resource === 'sections') return ['edit', 'connect', 'delete'];
  return soleNode ? ['connect', 'wrap', 'duplicate', 'delete'] : ['wrap', 'duplicate', 'delete'];
}

interface Offer {
  color: string | null;
  /** Given when only arrows are selected. */
  arrow?: Arrow;
  canArrange: boolean;
  quick: CommandName[];
}

function offerFor(editor: Editor): Offer {
  const [node] = editor.selectedNodes;
  const arrow = node ? undefined : editor.selectedLinks[0]?.arrows[0];
  return {
    color: (node?.record ?? arrow)?.color ?? null,
    arrow,
    canArrange: isAvailable(editor, 'grid'),
    quick: quickCommands(editor).filter(name => isAvailable(editor, name)),
  };
}

export function SelectionToolbar(): ReactElement {
  const editor = useEditor();
  useSignal(editor.picture);
  useSignal(editor.selection);
  return <Buttons {...offerFor(editor)} />;
}

/** Apart, so that a keystroke or a move, which changes none of them, does not draw them again. */
const Buttons = memo(function OfferedButtons({
  color,
  arrow,
  canArrange,
  quick,
}: Offer): ReactElement {
  const { t } = useTranslation(['canvas', 'common']);
  const editor = useEditor();
  const { items } = useCommands();

  return (
    <Capsule role="toolbar" aria-label={t('selection')}>
      <ColorButton
        color={color}
        isLine={!!arrow}
        onChange={chosen => restyle(editor, { color: chosen })}
      />
      {arrow && (
        <PopoverButton
          icon="vector-curve"
          label={t('arrow.style')}
          content={() => <ArrowStyleChoices arrow={arrow} />}
        />
      )}
      {canArrange && (
        <MenuButton
          icon="auto-fix"
          label={t('tidy')}
          groups={() => ARRANGEMENTS.map(names => items(...names))}
        />
      )}
      {quick.map(name => (
        <CommandButton key={name} name={name} />
      ))}
      <CapsuleDivider />
      <MenuButton
        icon="dots-horizontal"
        label={t('common:more')}
        groups={() =>
          menuCommands(editor).map(names => items(...names.filter(name => !quick.includes(name))))
        }
      />
    </Capsule>
  );
}, isEqual);
