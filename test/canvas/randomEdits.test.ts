import { arrowEndId, containsRect, PROJECT_CONTENTS, writableFields } from '@corkloom/core';
import { fileInSection } from '@corkloom/app/src/canvas/actions/arranging';
import { paste } from '@corkloom/app/src/canvas/actions/clipboard';
import { selectElementCount } from '@corkloom/app/src/store/selectors';
import fc from 'fast-check';
import { Driver } from './Driver';

const COMMANDS = [
  'delete',
  'deleteWithContents',
  'duplicate',
  'wrap',
  'cut',
  'copy',
  'fold',
  'unfold',
  'fitToContents',
  'flowAcross',
  'grid',
  'alignTop',
  'distributeAcross',
  'toBack',
  'lock',
  'unlock',
  'reverse',
];

const point = fc.record({
  x: fc.integer({ min: 100, max: 1400 }),
  y: fc.integer({ min: 100, max: 1000 }),
});
const step = fc.record({
  action: fc.constantFrom(
    'note',
    'note',
    'section',
    'link',
    'link',
    'move',
    'resize',
    'command',
    'command',
    'command',
    'paste',
    'file',
    'ink',
    'undo',
    'redo',
  ),
  command: fc.constantFrom(...COMMANDS),
  picks: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
  other: fc.nat(),
  from: point,
  to: point,
});

function perform(canvas, { action, command, picks, other, from, to }) {
  const { editor } = canvas;
  const { shown, links } = editor.scene;
  const ids = [...shown.map(({ id }) => id), ...links.keys()];
  const [node, target] = [shown[picks[0] % shown.length], shown[other % shown.length]];
  editor.camera.jumpTo({ x: 0, y: 0, zoom: 1 });
  canvas.run({ section: 'section', link: 'arrow', ink: 'pen' }[action] ?? 'select');
  canvas.select(...picks.flatMap(pick => ids[pick % ids.length] ?? []));

  if (action === 'note') canvas.doubleTap(from);
  else if (action === 'section' || action === 'ink') canvas.drag(from, to);
  else if (action === 'undo' || action === 'redo') canvas.run(action);
  else if (action === 'command') canvas.run(command);
  else if (action === 'paste') paste(editor, { text: canvas.client.device.clipboardText }, to);
  else if (action === 'file')
    fileInSection(editor, editor.movableNodes, target?.resource === 'sections' ? target.id : null);
  else if (node) {
    canvas.select(node.id);
    const grip = node.resource === 'cards' ? canvas.middle(node.id) : canvas.title(node.id);
    if (action === 'resize') canvas.drag({ x: node.rect.x, y: node.rect.y }, to);
    else canvas.drag(grip, action === 'link' ? canvas.middle(target.id) : to);
  }
}

function contentsOf(tables) {
  const records = PROJECT_CONTENTS.flatMap(resource =>
    Object.values(tables[resource]).map(record => [record.id, writableFields(resource, record)]),
  );
  return JSON.parse(JSON.stringify(Object.fromEntries(records)));
}

function expectSound(canvas) {
  const { scene } = canvas.editor;
  const { sections, cards } = canvas.tables;
  const exists = id => id in cards || id in sections;
  expect(
    canvas
      .all('arrows')
      .filter(arrow => !exists(arrowEndId(arrow, 'from')) || !exists(arrowEndId(arrow, 'to'))),
  ).toEqual([]);
  // A section on a cycle cannot be reached from the canvas, so the scene would lack it.
  expect(scene.descendantsOf(null)).toHaveLength(
    canvas.all('cards').length + canvas.all('sections').length,
  );
  const strays = [...scene.nodes.values()].filter(({ record, extent }) => {
    const parentId = record.sectionId ?? record.parentId;
    const room = scene.nodes.get(parentId)?.extent;
    return (
      parentId && !(room && containsRect({ ...room, w: room.w + 0.01, h: room.h + 0.01 }, extent))
    );
  });
  expect(strays).toEqual([]);
  expect(selectElementCount(canvas.client.state, canvas.projectId)).toBe(
    Object.keys(contentsOf(canvas.tables)).length,
  );
}

it('never leaves a dangling arrow, a cycle or a wrong count, and undoes and redoes exactly', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 60, size: 'max' }), async steps => {
      const canvas = await Driver.open({ plan: 'free' });
      for (const next of steps) {
        perform(canvas, next);
        expectSound(canvas);
      }
      const reached = contentsOf(canvas.tables);
      let undone = 0;
      for (; canvas.editor.history.canUndo.get(); undone += 1) {
        canvas.run('undo');
        expectSound(canvas);
      }
      expect(contentsOf(canvas.tables)).toEqual({});
      for (; undone > 0; undone -= 1) canvas.run('redo');
      expect(contentsOf(canvas.tables)).toEqual(reached);

      await canvas.client.sync();
      const held = canvas.client.link.server.projects.get(canvas.projectId);
      expect([
        contentsOf(held.tables),
        held.record.elementCount,
        canvas.client.state.queue,
      ]).toEqual([reached, Object.keys(reached).length, []]);
    }),
    { seed: 20270108, numRuns: Number(process.env.SEEDS ?? 40), endOnFailure: true },
  ));
