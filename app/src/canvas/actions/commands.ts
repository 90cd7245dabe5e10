import {
  align,
  distribute,
  fitToContents,
  HORIZONTAL,
  rearrange,
  restack,
  reverseArrow,
  VERTICAL,
  type Alignment,
  type Axis,
  type Point,
  type SectionNode,
  type TidyShape,
} from '@corkloom/core';
import type { IconName } from '../../components/Icon';
import { preferred } from '../../store/preferencesSlice';
import type { Editor, Panel, Tool } from '../editor/Editor';
import { deleteSelection, editSliding, nodesToTidy, setLocked, travel } from './arranging';
import { chooseTool } from './choosingTool';
import { copyToClipboard, duplicateSelection, pasteFromClipboard } from './clipboard';
import { addCard, wrapSelection } from './creating';
import { tidySelection } from './lateTidying';
import { editInPlace, fitAll, fitSelection, goToEnd, zoomTo } from './navigating';

export interface Command {
  icon: IconName;
  /** Its shortcuts. The first is the one shown. */
  keys?: string[];
  destructive?: boolean;
  isAvailable?: (editor: Editor) => unknown;
  /** `at` is where on the canvas a menu was opened. */
  run: (editor: Editor, at?: Point) => unknown;
}

const ZOOM_STEP = 1.5;

const hasSelection = (editor: Editor): boolean => editor.selection.get().size > 0;
const hasNodes = (editor: Editor): boolean => editor.selectedNodes.length > 0;
const hasMovable =
  (least: number) =>
  (editor: Editor): boolean =>
    editor.movableNodes.length >= least;
const sectionsOf = (editor: Editor): SectionNode[] =>
  editor.selectedNodes.filter(node => node.resource === 'sections');
const filledSectionsOf = (editor: Editor): SectionNode[] =>
  sectionsOf(editor).filter(
    ({ id, record }) => !record.locked && editor.scene.childrenOf(id).length > 0,
  );

function opens(panel: Panel): Command['run'] {
  return editor => editor.panel.set(panel);
}

function tool(name: Tool, icon: IconName, key: string): Command {
  return { icon, keys: [key], run: editor => chooseTool(editor, name) };
}

function aligning(alignment: Alignment, icon: IconName): Command {
  return {
    icon,
    isAvailable: hasMovable(2),
    run: editor =>
      editSliding(editor, edit => rearrange(edit, align(editor.movableNodes, alignment))),
  };
}

function distributing(axis: Axis, icon: IconName): Command {
  return {
    icon,
    isAvailable: hasMovable(3),
    run: editor =>
      editSliding(editor, edit => rearrange(edit, distribute(editor.movableNodes, axis))),
  };
}

function tidying(shape: TidyShape, icon: IconName, keys?: string[]): Command {
  return {
    icon,
    keys,
    isAvailable: editor => nodesToTidy(editor).length > 1,
    run: editor => tidySelection(editor, shape),
  };
}

function stacking(place: 'front' | 'back', icon: IconName, key: string): Command {
  return {
    icon,
    keys: [key],
    isAvailable: hasNodes,
    run: editor => editor.edit(edit => restack(edit, editor.selectedNodes, place)),
  };
}

function locking(locked: boolean, icon: IconName): Command {
  return {
    icon,
    keys: ['shift+l'],
    isAvailable: editor => editor.selectedNodes.some(({ record }) => record.locked !== locked),
    run: editor => setLocked(editor, locked),
  };
}

function folding(isFolded: boolean, icon: IconName): Command {
  return {
    icon,
    keys: ['f'],
    isAvailable: editor => sectionsOf(editor).some(section => section.isFolded !== isFolded),
    run: editor =>
      editor.setFolded(
        sectionsOf(editor).map(({ id }) => id),
        isFolded,
      ),
  };
}

function toggleMinimap({ host }: Editor): void {
  const { store } = host.workspace;
  store.dispatch(preferred({ minimapOpen: !store.getState().preferences.minimapOpen }));
}

/** Everything that a toolbar, a menu or a shortcut can do. Each is named by `canvas:commands`. */
const commands = {
  select: tool('select', 'cursor-default-outline', 'v'),
  hand: tool('hand', 'hand-back-right-outline', 'h'),
  arrow: tool('arrow', 'arrow-top-right', 'a'),
  section: tool('section', 'select-group', 's'),
  pen: tool('pen', 'draw', 'p'),
  eraser: tool('eraser', 'eraser', 'e'),
  addNote: {
    icon: 'note-outline',
    keys: ['n'],
    run: (editor, at) => addCard(editor, { kind: 'note', at }),
  },
  addCard: {
    icon: 'plus',
    keys: ['c'],
    run: editor => editor.panel.set(editor.panel.get() ? null : { name: 'picker' }),
  },

  undo: {
    icon: 'undo',
    keys: ['mod+z'],
    isAvailable: editor => editor.history.canUndo.get(),
    run: editor => travel(editor, 'undo'),
  },
  redo: {
    icon: 'redo',
    keys: ['mod+shift+z', 'mod+y'],
    isAvailable: editor => editor.history.canRedo.get(),
    run: editor => travel(editor, 'redo'),
  },
  edit: {
    icon: 'pencil-outline',
    keys: ['enter', 'f2'],
    isAvailable: ({ soleNode, soleLink }) => soleLink ?? (soleNode && !soleNode.record.locked),
    run: editor => editor.selection.get().forEach(id => editInPlace(editor, id)),
  },
  copy: {
    icon: 'content-copy',
    keys: ['mod+c'],
    isAvailable: hasNodes,
    run: editor => copyToClipboard(editor, 'copy'),
  },
  cut: {
    icon: 'content-cut',
    keys: ['mod+x'],
    isAvailable: hasMovable(1),
    run: editor => copyToClipboard(editor, 'cut'),
  },
  paste: { icon: 'content-paste', keys: ['mod+v'], run: pasteFromClipboard },
  duplicate: {
    icon: 'plus-box-multiple-outline',
    keys: ['mod+d'],
    isAvailable: hasNodes,
    run: duplicateSelection,
  },
  delete: {
    icon: 'trash-can-outline',
    keys: ['delete', 'backspace'],
    destructive: true,
    isAvailable: editor => editor.movableNodes.length + editor.selectedLinks.length,
    run: editor => deleteSelection(editor),
  },
  deleteWithContents: {
    icon: 'delete-sweep-outline',
    keys: ['shift+delete', 'shift+backspace'],
    destructive: true,
    isAvailable: editor => filledSectionsOf(editor).length,
    run: editor => deleteSelection(editor, { withContents: true }),
  },
  selectAll: {
    icon: 'select-all',
    keys: ['mod+a'],
    isAvailable: ({ scene }) => scene.nodes.size,
    run: editor => editor.select(editor.scene.shown.map(({ id }) => id)),
  },
  selectMore: {
    icon: 'select-multiple',
    isAvailable: editor => editor.tool.get() !== 'selectMore',
    run: editor => chooseTool(editor, 'selectMore'),
  },

  connect: {
    icon: 'ray-start-arrow',
    keys: ['l'],
    isAvailable: ({ soleNode }) => soleNode,
    run: opens({ name: 'connect' }),
  },
  connections: {
    icon: 'source-branch',
    keys: ['j'],
    isAvailable: ({ soleNode, scene }) => soleNode && scene.arrowsOf(soleNode.id).length,
    run: opens({ name: 'connections' }),
  },
  reverse: {
    icon: 'swap-horizontal',
    keys: ['r'],
    isAvailable: editor => editor.selectedLinks.length,
    run: editor =>
      editor.edit(edit =>
        editor.selectedLinks
          .flatMap(({ arrows }) => arrows)
          .forEach(arrow => reverseArrow(edit, arrow)),
      ),
  },
  goToStart: {
    icon: 'ray-start',
    keys: [','],
    isAvailable: ({ soleLink }) => soleLink,
    run: editor => goToEnd(editor, 'from'),
  },
  goToEnd: {
    icon: 'ray-end',
    keys: ['.'],
    isAvailable: ({ soleLink }) => soleLink,
    run: editor => goToEnd(editor, 'to'),
  },
  changeStart: {
    icon: 'source-commit-start',
    isAvailable: ({ soleLink }) => soleLink,
    run: opens({ name: 'repoint', end: 'from' }),
  },
  changeEnd: {
    icon: 'source-commit-end',
    isAvailable: ({ soleLink }) => soleLink,
    run: opens({ name: 'repoint', end: 'to' }),
  },

  wrap: { icon: 'select-group', keys: ['mod+g'], isAvailable: hasNodes, run: wrapSelection },
  moveToSection: {
    icon: 'folder-move-outline',
    keys: ['m'],
    isAvailable: editor =>
      hasMovable(1)(editor) &&
      Object.keys(editor.scene.tables.sections).some(id => !editor.selection.get().has(id)),
    run: opens({ name: 'moveToSection' }),
  },
  fold: folding(true, 'unfold-less-horizontal'),
  unfold: folding(false, 'unfold-more-horizontal'),
  fitToContents: {
    icon: 'arrow-collapse-all',
    keys: ['shift+f'],
    isAvailable: editor => filledSectionsOf(editor).length,
    run: editor =>
      editSliding(editor, edit =>
        filledSectionsOf(editor).forEach(section => fitToContents(edit, section)),
      ),
  },
  shareSection: {
    icon: 'export-variant',
    isAvailable: ({ soleNode }) => soleNode?.resource === 'sections',
    run: editor => editor.panel.set({ name: 'share', sectionId: editor.soleNode?.id ?? null }),
  },

  flowAcross: tidying('flowAcross', 'file-tree-outline', ['t']),
  flowDown: tidying('flowDown', 'sitemap-outline', ['shift+t']),
  row: tidying('row', 'view-column-outline'),
  column: tidying('column', 'view-agenda-outline'),
  grid: tidying('grid', 'view-grid-outline', ['g']),
  alignLeft: aligning('left', 'align-horizontal-left'),
  alignCentre: aligning('centre', 'align-horizontal-center'),
  alignRight: aligning('right', 'align-horizontal-right'),
  alignTop: aligning('top', 'align-vertical-top'),
  alignMiddle: aligning('middle', 'align-vertical-center'),
  alignBottom: aligning('bottom', 'align-vertical-bottom'),
  distributeAcross: distributing(HORIZONTAL, 'align-horizontal-distribute'),
  distributeDown: distributing(VERTICAL, 'align-vertical-distribute'),
  toFront: stacking('front', 'flip-to-front', ']'),
  toBack: stacking('back', 'flip-to-back', '['),
  lock: locking(true, 'lock-outline'),
  unlock: locking(false, 'lock-open-variant-outline'),

  zoomIn: {
    icon: 'plus',
    keys: ['+', '=', 'mod+=', 'mod++'],
    run: editor => zoomTo(editor, editor.camera.heading.zoom * ZOOM_STEP),
  },
  zoomOut: {
    icon: 'minus',
    keys: ['-', 'mod+-'],
    run: editor => zoomTo(editor, editor.camera.heading.zoom / ZOOM_STEP),
  },
  actualSize: { icon: 'magnify-scan', keys: ['0', 'mod+0'], run: editor => zoomTo(editor, 1) },
  fitAll: { icon: 'fit-to-screen-outline', keys: ['1', 'shift+1'], run: fitAll },
  fitSelection: {
    icon: 'image-filter-center-focus',
    keys: ['2', 'shift+2'],
    isAvailable: hasSelection,
    run: fitSelection,
  },
  search: { icon: 'magnify', keys: ['mod+f', '/'], run: opens({ name: 'search' }) },
  outline: {
    icon: 'format-list-bulleted',
    keys: ['o'],
    run: ({ isOutlineOpen }) => isOutlineOpen.set(!isOutlineOpen.get()),
  },
  minimap: { icon: 'map-outline', keys: ['shift+m'], run: toggleMinimap },
  share: {
    icon: 'export-variant',
    isAvailable: ({ scene }) => scene.bounds(),
    run: opens({ name: 'share', sectionId: null }),
  },
  shortcuts: { icon: 'keyboard-outline', keys: ['?'], run: opens({ name: 'shortcuts' }) },
} satisfies Record<string, Command>;

export type CommandName = keyof typeof commands;
export const COMMANDS: Record<CommandName, Command> = commands;

export function isAvailable(editor: Editor, name: CommandName): boolean {
  const { isAvailable: test } = COMMANDS[name];
  return !test || Boolean(test(editor));
}

export function runCommand(editor: Editor, name: CommandName, at?: Point): void {
  editor.typing.stop();
  if (isAvailable(editor, name)) COMMANDS[name].run(editor, at);
}
