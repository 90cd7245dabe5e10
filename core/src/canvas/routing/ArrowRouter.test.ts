import { centredOn, distance, distanceToLine, overlaps, translate } from '../geometry';
import { labelSize } from '../labels';
import { ArrowRouter } from './ArrowRouter';

const card = (id, x, y, w = 140, h = 70) => ({ id, rect: { x, y, w, h }, isObstacle: true });
const section = (...place) => ({ ...card(...place), isObstacle: false });
const sidesOf = ({ from, to }) => [from.side, to.side];
const nearest = (a, b) => Math.min(...a.points.map(point => distanceToLine(point, b.points)));

describe.each(['curved', 'elbow'])('%s arrows', route => {
  const link = (from, to, more) => ({
    id: from + to,
    from,
    to,
    fromSide: null,
    toSide: null,
    route,
    label: null,
    ...more,
  });
  const routesOf = (nodes, ...links) => [...new ArrowRouter().update(nodes, links).values()];

  test('nearly aligned cards get a dead straight line', () => {
    const [{ points }] = routesOf([card('a', 0, 0), card('b', 300, 10)], link('a', 'b'));
    expect(points).toEqual([
      { x: 140, y: 40 },
      { x: 300, y: 40 },
    ]);
  });

  test('the line arrives square to the side, with room for a head', () => {
    const [{ points, to }] = routesOf([card('a', 0, 0), card('b', 300, 140)], link('a', 'b'));
    expect(to).toEqual({ x: 300, y: 175, side: 'left', heading: { x: 1, y: 0 } });
    expect(distanceToLine({ x: 290, y: 175 }, points)).toBeCloseTo(0);
  });

  test('an arrow that skips a close neighbour arches over it', () => {
    const [arch] = routesOf(
      [card('a', 0, 0), card('m', 190, 5), card('b', 380, 0)],
      link('a', 'b'),
    );
    expect(sidesOf(arch)).toEqual(['top', 'top']);
  });

  test('a pinned side that is partly blocked uses its free part', () => {
    const nodes = [card('a', 0, 0, 140, 140), card('m', 144, 0, 100, 90), card('b', 400, 0)];
    const [{ from }] = routesOf(nodes, link('a', 'b', { fromSide: 'right' }));
    expect(from.x).toBe(140);
    expect(from.y).toBeGreaterThanOrEqual(100);
  });

  test('arrows into one side spread in order, and stay apart', () => {
    const sources = [0, 1, 2, 3].map(row => card(`s${row}`, 0, row * 90));
    const routes = routesOf(
      [card('hub', 600, 400, 140, 100), ...sources],
      ...sources.map(({ id }) => link(id, 'hub')),
    );
    routes.slice(1).forEach((lower, above) => {
      expect(lower.to.y - routes[above].to.y).toBe(20);
      expect(nearest(lower, routes[above])).toBeGreaterThanOrEqual(12);
    });
  });

  test('arrows between one pair run side by side, with their labels apart', () => {
    const label = 'needs a deposit';
    const routes = routesOf(
      [card('a', 0, 0), card('b', 0, 260)],
      link('a', 'b', { label }),
      link('b', 'a', { label }),
      link('a', 'b', { id: 'again', label }),
    );
    const boxes = routes.map(({ labelAt }) => centredOn(labelAt, labelSize(label)));
    expect(routes.map(({ bounds }) => bounds.w)).toEqual([0, 0, 0]);
    expect(new Set(routes.map(({ from }) => from.x)).size).toBe(3);
    expect(boxes.filter(box => boxes.some(other => other !== box && overlaps(box, other)))).toEqual(
      [],
    );
  });

  test('a label returns to the middle when the one that it avoided has gone', () => {
    const nodes = [card('a', 0, 0), card('b', 700, 0)];
    const label = 'a label of several lines '.repeat(4);
    const kept = link('b', 'a', { label });
    const router = new ArrowRouter();
    const over = link('a', 'b', { label, fromSide: 'top', toSide: 'top', route: 'elbow' });
    expect(router.update(nodes, [over, kept]).get('ba').labelAt.x).not.toBe(420);
    expect(router.update(nodes, [kept]).get('ba').labelAt.x).toBe(420);
  });

  test('the labels of crossing arrows part, and return when the crossing has gone', () => {
    const nodes = [card('a', 0, 300), card('b', 600, 300), card('c', 300, 0), card('d', 300, 600)];
    const links = [link('a', 'b', { label: 'approved' }), link('c', 'd', { label: 'sent back' })];
    const router = new ArrowRouter();
    const routes = router.update(nodes, links);
    const [first, second] = links.map(({ id, label }) =>
      centredOn(routes.get(id).labelAt, labelSize(label)),
    );
    expect(overlaps(first, second)).toBe(false);
    expect(routes.get('ab').labelAt).toEqual({ x: 370, y: 335 });
    expect(router.update(nodes, [links[1]]).get('cd').labelAt).toEqual({ x: 370, y: 335 });
  });

  test('a label moves off a card beside the line', () => {
    const beside = card('m', 300, 46, 60, 70);
    const [{ labelAt }] = routesOf(
      [card('a', 0, 0), beside, card('b', 520, 0)],
      link('a', 'b', { label: 'then' }),
    );
    expect(overlaps(centredOn(labelAt, labelSize('then')), beside.rect)).toBe(false);
  });

  test.each([
    ['a loop', 'a', card('b', 900, 0)],
    ['touching cards', 'b', card('b', 140, 0)],
    ['overlapping cards', 'b', card('b', 90, 40)],
  ])('there is a line to see for %s', (_, to, other) => {
    const nodes = [card('a', 0, 0), other];
    const [line] = routesOf(nodes, link('a', to));
    expect(
      nodes.filter(({ rect }) => overlaps(rect, centredOn(line.labelAt, { w: 24, h: 24 }))),
    ).toEqual([]);
    expect(distance(line.from, line.to)).toBeGreaterThan(24);
  });

  test('an open section is crossed, and is reached from inside by a card that it holds', () => {
    const nodes = [
      section('s', 0, 0, 400, 300),
      card('in', 200, 56),
      card('a', -300, 200),
      card('b', 600, 200),
    ];
    const [across, outward] = routesOf(nodes, link('a', 'b'), link('in', 's'));
    expect(across.points).toHaveLength(2);
    expect(outward.points).toEqual([
      { x: 340, y: 91 },
      { x: 400, y: 91 },
    ]);
    expect(outward.to.heading).toEqual({ x: 1, y: 0 });
  });

  test('a sketch ends at the pointer, on the side that a card there would be entered by', () => {
    const router = new ArrowRouter();
    router.update([card('a', 0, 0)], []);
    const endFor = to => router.sketch(link('a', to)).to;
    expect(endFor({ x: 400, y: 90 })).toMatchObject({ x: 400, y: 90, side: 'left' });
    expect(endFor({ x: 90, y: -200 })).toMatchObject({ x: 90, y: -200, side: 'bottom' });
  });

  test('a preview holds the arrows that a card blocks or frees, and the rest keep their identity', () => {
    const nodes = [card('a', 0, 0), card('b', 600, 0), card('c', 0, 400), card('d', 600, 400)];
    const links = [link('a', 'b'), link('c', 'd')];
    const [away, between] = [card('m', 300, 200), card('m', 300, 0)];
    const router = new ArrowRouter();
    const free = router.update([...nodes, away], links);
    expect(router.update([...nodes, away], links)).toBe(free);
    expect([...router.preview(new Map([['m', between.rect]])).keys()]).toEqual(['ab']);
    expect(router.update([...nodes, between], links).get('cd')).toBe(free.get('cd'));
    expect([...router.preview(new Map([['m', away.rect]]))]).toEqual([['ab', free.get('ab')]]);
  });

  test('a detour inside a moving group keeps its shape', () => {
    const nodes = [card('a', 0, 0), card('m', 300, 0), card('b', 600, 0)];
    const router = new ArrowRouter();
    const { bounds } = router.update(nodes, [link('a', 'b')]).get('ab');
    const moved = router.preview(
      new Map(nodes.map(({ id, rect }) => [id, translate(rect, { x: 33.3, y: 7.1 })])),
    );
    expect(moved.get('ab').bounds).toMatchObject({ x: bounds.x + 33.25, w: bounds.w, h: bounds.h });
  });

  test('a straight arrow avoids nothing, and its head follows the line', () => {
    const nodes = [card('a', 0, 0), card('m', 270, 150), card('b', 540, 300)];
    const [{ points, to }] = routesOf(nodes, link('a', 'b', { route: 'straight' }));
    expect([points.length, to.heading]).toEqual([2, { x: 0.8, y: 0.6 }]);
  });
});

test('elbows that swap rows do not run along each other', () => {
  const nodes = [card('a', 0, 0), card('b', 0, 120), card('c', 300, 0), card('d', 300, 120)];
  const links = ['ad', 'bc'].map(id => ({
    id,
    from: id[0],
    to: id[1],
    fromSide: null,
    toSide: null,
    route: 'elbow',
    label: null,
  }));
  const [down, up] = new ArrowRouter().update(nodes, links).values();
  const turnsFirst = down.labelAt.x < up.labelAt.x;
  expect(Math.abs(turnsFirst ? down.to.y - up.from.y : down.from.y - up.to.y)).toBe(12);
});
