import { UNREADABLE_DETAIL } from '@corkloom/app/src/canvas/editor/mounting';
import { containsRect, Scene, update } from '@corkloom/core';
import fc from 'fast-check';
import { Driver } from './Driver';

const SEEDED = { seed: 20270108, numRuns: 30 };
const TEXT_SIZE = 14;
const EVERYWHERE = { x: -5000, y: -5000, w: 10_000, h: 10_000 };

const drawn = scene => ({
  nodes: scene.nodes,
  links: scene.links,
  shown: scene.within(EVERYWHERE),
  tree: scene.descendantsOf(null),
  bounds: scene.bounds(),
});

async function openJoined() {
  const canvas = await Driver.open();
  const sectionId = canvas.section(0, 0, 700, 300);
  const ids = [
    canvas.note(40, 80, { sectionId }),
    canvas.note(400, 80, { sectionId }),
    canvas.note(900, 80),
  ];
  canvas.arrow(ids[0], ids[2]);
  return { canvas, editor: canvas.editor, sectionId, ids };
}

it('neither lays out nor routes again for a keystroke', async () => {
  const { editor, ids } = await openJoined();
  const { scene, routes } = editor;
  editor.typing.changeContent(ids[0], { text: 'Hello' });
  expect(editor.scene.nodes.get(ids[0]).record.content).toEqual({ text: 'Hello' });
  expect(editor.scene.isLaidOutAs(scene)).toBe(true);
  expect(editor.routes).toBe(routes);
});

it('draws the same from the scene before as from nothing, and leaves that scene as it was', () => {
  const change = fc.oneof(
    fc.record({ content: fc.record({ text: fc.lorem() }) }),
    fc.record({ color: fc.constantFrom('mint', null) }),
    fc.record({ x: fc.nat(900) }),
    fc.record({ z: fc.nat(3) }),
    fc.constantFrom({ sectionId: null }, 'fold', 'unfold', 'add'),
  );
  const steps = fc.array(fc.tuple(fc.nat(2), change), { minLength: 12, maxLength: 20 });
  return fc.assert(
    fc.asyncProperty(steps, async changes => {
      const { canvas, editor, sectionId, ids } = await openJoined();
      for (const [pick, next] of changes) {
        const before = editor.scene;
        if (next === 'add') canvas.note(pick * 300, 600);
        else if (typeof next === 'string') editor.setFolded([sectionId], next === 'fold');
        else
          expect(
            editor.commit([update('cards', ids[pick], JSON.parse(JSON.stringify(next)))]),
          ).toBe(true);
        for (const scene of [before, editor.scene])
          expect(drawn(scene)).toEqual(drawn(new Scene(scene.tables, scene.foldedIds)));
      }
    }),
    SEEDED,
  );
});

it('mounts all that is on screen, never in too little detail, and at rest in just enough', async () => {
  const { camera } = (await Driver.open()).editor;
  const offset = fc.integer({ min: -900, max: 900 });
  fc.assert(
    fc.property(
      offset,
      offset,
      fc.integer({ min: 5, max: 150 }),
      fc.boolean(),
      (x, y, percent, rests) => {
        camera.jumpTo({ x, y, zoom: percent / 100 });
        if (rests) camera.settle();
        const { area, detail, scale } = camera.mounted.get();
        expect(containsRect(area, camera.visible())).toBe(true);
        expect(detail * Math.SQRT2).toBeGreaterThan(Math.min(1, scale));
        expect(camera.zoom / scale).toBeLessThanOrEqual(1.7);
        if (camera.zoom * TEXT_SIZE >= 7) expect(detail).toBeGreaterThan(UNREADABLE_DETAIL);
        if (!rests) return;
        expect(scale).toBe(camera.zoom);
        expect(detail).toBeLessThanOrEqual(camera.zoom);
      },
    ),
    { ...SEEDED, numRuns: 2000 },
  );
});

it('mounts nothing again for a pinch that wavers round 100%', async () => {
  const { camera } = (await Driver.open()).editor;
  const mounted = camera.mounted.get();
  for (const zoom of [0.97, 1.02, 0.95, 1.01]) camera.jumpTo({ x: 0, y: 0, zoom });
  expect(camera.mounted.get()).toBe(mounted);
});
