import { Driver } from './Driver';

let canvas, a, b;
beforeEach(async () => {
  canvas = await Driver.open({ isTouch: true, plan: 'free', reducedMotion: false });
  a = canvas.note(100, 100);
  b = canvas.note(500, 400);
});

function pinchOut(first) {
  const second = { x: first.x + 100, y: first.y };
  canvas.sendOnScreen('press', { x: first.x - 30, y: first.y });
  canvas.sendOnScreen('move', first);
  canvas.sendOnScreen('press', second, { id: 2 });
  const between = { x: first.x + 50, y: first.y };
  const world = canvas.editor.camera.toWorld(between);
  for (const action of ['move', 'release']) {
    canvas.sendOnScreen(action, { x: first.x - 50, y: first.y });
    canvas.sendOnScreen(action, { x: second.x + 50, y: second.y }, { id: 2 });
  }
  expect(canvas.view.zoom).toBe(2);
  expect(canvas.editor.camera.toWorld(between)).toEqual(world);
}

it('makes a note on a double tap, ready to type in', () => {
  canvas.doubleTap({ x: 1000, y: 900 });
  expect(canvas.middle(canvas.typedId)).toEqual({ x: 1000, y: 900 });
});

it('pans across a card without moving or selecting it', () => {
  canvas.dragBy(canvas.middle(a), 120, 40);
  expect([canvas.view, canvas.record(a).x, canvas.selection]).toEqual([
    { x: 120, y: 40, zoom: 1 },
    100,
    [],
  ]);
});

it('moves a card that is selected, or held', () => {
  canvas.tap(canvas.middle(a));
  canvas.dragBy(canvas.middle(a), 120, 0);
  canvas.dragBy(canvas.middle(b), 120, 0, { holdMs: 300 });
  expect([canvas.record(a).x, canvas.record(b).x, canvas.view.x]).toEqual([220, 620, 0]);
  expect(canvas.client.device.hapticCues).toContain('lift');
});

it('opens the menu after a long hold', () => {
  canvas.drag(canvas.middle(a), canvas.middle(a), { holdMs: 700 });
  expect([canvas.editor.panel.get().name, canvas.selection]).toEqual(['menu', [a]]);
});

it('selects several by holding and sweeping, or by tapping each', () => {
  canvas.drag({ x: 800, y: 600 }, { x: 200, y: 150 }, { holdMs: 300 });
  expect(new Set(canvas.selection)).toEqual(new Set([a, b]));
  canvas.run('selectMore');
  canvas.tap(canvas.middle(a));
  expect(canvas.selection).toEqual([b]);
});

it.each(['select', 'arrow', 'section', 'pen', 'selectMore'])(
  'changes only the view in a pinch that starts on a card, with %s',
  tool => {
    canvas.select(b);
    canvas.run(tool);
    const { tables, selection } = canvas;
    pinchOut(canvas.middle(b));
    expect(canvas.tables).toBe(tables);
    expect([canvas.selection, canvas.hints]).toEqual([selection, {}]);
  },
);

it('glides after a flick, and stops under the next finger', () => {
  canvas.sendOnScreen('press', { x: 1000, y: 900 });
  for (const x of [1020, 1040, 1060]) {
    canvas.wait(16);
    canvas.sendOnScreen('move', { x, y: 900 });
  }
  canvas.sendOnScreen('release', { x: 1060, y: 900 });
  canvas.wait(200);
  const { x } = canvas.view;
  expect(x).toBeGreaterThan(200);
  canvas.sendOnScreen('press', { x: 1500, y: 1200 });
  canvas.wait(200);
  expect(canvas.view.x).toBe(x);
});

it('leaves out handles whose targets would overlap', () => {
  canvas.select(a);
  for (const zoom of [1, 0.7, 0.4, 0.2, 0.1]) {
    canvas.editor.camera.jumpTo({ x: 0, y: 0, zoom });
    const points = canvas.handles().map(({ at }) => at);
    const gaps = points.flatMap((p, position) =>
      points.slice(position + 1).map(q => Math.hypot(p.x - q.x, p.y - q.y) * zoom),
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(44);
    expect(points.length === 8).toBe(zoom === 1);
  }
});

it('keeps the caret above the keyboard', () => {
  const { camera, typing } = canvas.editor;
  const line = { x: 500, y: 1200, w: 200, h: 24 };
  typing.start(b);
  typing.keepInView(line);
  camera.covered = { top: 76, bottom: 700 };
  typing.keepInView();
  canvas.wait(500);
  expect(camera.toScreen(line).y + line.h).toBe(800);
});

describe('drawing', () => {
  it('simplifies a stroke, undoes it, and erases it whole with one fast swipe', () => {
    canvas.run('pen');
    canvas.drag({ x: 100, y: 800 }, { x: 900, y: 800 });
    expect(canvas.all('strokes')).toMatchObject([
      {
        points: [
          [100, 800],
          [900, 800],
        ],
        color: null,
        width: 3,
      },
    ]);
    canvas.run('eraser');
    canvas.drag({ x: 300, y: 700 }, { x: 300, y: 1100 });
    expect(canvas.all('strokes')).toEqual([]);
    canvas.run('undo');
    expect(canvas.all('strokes')).toHaveLength(1);
    canvas.run('undo');
    expect(canvas.all('strokes')).toEqual([]);
  });

  it('says that the project is full before any ink is drawn', () => {
    while (canvas.all('cards').length < 49) canvas.note(5000, 5000);
    canvas.run('pen');
    canvas.tap({ x: 100, y: 800 });
    expect(canvas.client.state.status.limitHit).toBeNull();
    canvas.send('press', { x: 200, y: 800 });
    expect([canvas.client.state.status.limitHit.limit, canvas.hints.ink]).toEqual([
      'elements',
      undefined,
    ]);
  });
});
