import fc from 'fast-check';
import {
  containsRect,
  distance,
  distanceToLine,
  inflate,
  overlaps,
  rectBetween,
  SIDES,
  translate,
} from '../geometry';
import { ArrowRouter } from './ArrowRouter';

const check = (numRuns, property) => fc.assert(property, { seed: 24, numRuns });
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const pin = fc.oneof(fc.constant(null), fc.constantFrom(...SIDES));
const rect = fc.record({
  x: between(0, 900),
  y: between(0, 700),
  w: between(40, 260),
  h: between(40, 160),
});
const scattered = fc.array(rect, { minLength: 2, maxLength: 24, size: 'max' });
/** Cards exactly 24 apart, some of which reach across the gap and close it. */
const maze = fc
  .array(fc.tuple(fc.boolean(), fc.boolean()), { minLength: 36, maxLength: 36 })
  .map(cells =>
    cells.map(([isWide, isTall], at) => ({
      x: (at % 6) * 124,
      y: Math.floor(at / 6) * 84,
      w: isWide ? 124 : 100,
      h: isTall && !isWide ? 84 : 60,
    })),
  );

function canvases(rects, routes, isObstacle = () => true) {
  const link = fc.record({
    from: between(0, 999),
    to: between(0, 999),
    fromSide: pin,
    toSide: pin,
    route: fc.constantFrom(...routes),
    label: fc.constantFrom(null, 'then book'),
  });
  return fc.tuple(rects, fc.array(link, { minLength: 1, maxLength: 12 })).map(([all, links]) => ({
    nodes: all.map((one, at) => ({ id: `n${at}`, rect: one, isObstacle: isObstacle(at) })),
    links: links.map((one, at) => ({
      ...one,
      id: `l${at}`,
      from: `n${one.from % all.length}`,
      to: `n${one.to % all.length}`,
    })),
  }));
}

const STYLES = ['curved', 'elbow', 'straight'];
const anyCanvas = canvases(scattered, STYLES, at => at % 5 > 0);
const routesOf = ({ nodes, links }) => new ArrowRouter().update(nodes, links);
const isInside = ({ x, y, w, h }, px, py) => px > x && px < x + w && py > y && py < y + h;

function crosses({ points }, card) {
  const inner = inflate(card, -0.5);
  return points.slice(1).some((b, at) => {
    const a = points[at];
    if (!overlaps(card, rectBetween(a, b))) return false;
    for (let share = 0; share < 1; share += 2 / distance(a, b)) {
      if (isInside(inner, a.x + (b.x - a.x) * share, a.y + (b.y - a.y) * share)) return true;
    }
    return false;
  });
}

/** Flood-fills the cells that lie 12 from every card, to tell which sides a gap of 24 joins. */
function wayOracle(cards) {
  const walls = cards.map(card => inflate(card, 11.75));
  const edges = (at, size) =>
    [...new Set([-999, 9999, ...walls.flatMap(wall => [wall[at], wall[at] + wall[size]])])].sort(
      (a, b) => a - b,
    );
  const [xs, ys] = [edges('x', 'w'), edges('y', 'h')];
  const regions = new Map();
  const regionAt = (x, y) => {
    const start = [xs.findLastIndex(edge => edge <= x), ys.findLastIndex(edge => edge <= y)];
    const cells = [start];
    for (const [i, j] of cells) {
      const [cx, cy] = [(xs[i] + xs[i + 1]) / 2, (ys[j] + ys[j + 1]) / 2];
      if (
        regions.has(i * 1000 + j) ||
        Number.isNaN(cx + cy) ||
        walls.some(wall => isInside(wall, cx, cy))
      )
        continue;
      regions.set(i * 1000 + j, start);
      cells.push([i - 1, j], [i + 1, j], [i, j - 1], [i, j + 1]);
    }
    return regions.get(start[0] * 1000 + start[1]);
  };
  const regionsBy = ({ x, y, w, h }, pinned) =>
    [0, 0.25, 0.5, 0.75, 1].flatMap(share => {
      const [cx, cy] = [x + w * share, y + h * share];
      const outside = {
        top: [cx, y - 12],
        bottom: [cx, y + h + 12],
        left: [x - 12, cy],
        right: [x + w + 12, cy],
      };
      return (pinned ? [pinned] : SIDES).map(side => regionAt(...outside[side]));
    });
  return (from, to, { fromSide, toSide }) => {
    const reached = regionsBy(from, fromSide);
    return regionsBy(to, toSide).some(region => region && reached.includes(region));
  };
}

test.each([
  ['scattered cards', scattered],
  ['a maze', maze],
])('no arrow crosses a card where a gap of 24 allows a way: %s', (_, rects) => {
  let checked = 0;
  check(
    50,
    fc.property(canvases(rects, ['curved', 'elbow']), canvas => {
      const routes = routesOf(canvas);
      const cards = new Map(canvas.nodes.map(node => [node.id, node.rect]));
      const hasWay = wayOracle([...cards.values()]);
      for (const link of canvas.links) {
        if (!hasWay(cards.get(link.from), cards.get(link.to), link)) continue;
        checked++;
        const liesUnderEnd = card =>
          [link.from, link.to].some(
            id => card !== cards.get(id) && containsRect(card, cards.get(id)),
          );
        expect(
          [...cards.values()].filter(
            card => !liesUnderEnd(card) && crosses(routes.get(link.id), card),
          ),
        ).toEqual([]);
      }
    }),
  );
  expect(checked).toBeGreaterThan(120);
});

test('a preview shows what the drop gives, and both are what a fresh start gives', () => {
  const drag = fc.record({
    ids: fc.array(between(0, 23), { minLength: 1 }),
    x: between(-150, 150),
    y: between(-150, 150),
  });
  check(
    50,
    fc.property(anyCanvas, fc.array(drag, { maxLength: 4 }), ({ nodes, links }, drags) => {
      const router = new ArrowRouter();
      let routes = router.update(nodes, links);
      for (const { ids, ...by } of drags) {
        const carried = nodes.filter((_, at) => ids.includes(at));
        const moved = new Map(carried.map(node => [node.id, translate(node.rect, by)]));
        const preview = router.preview(moved);
        nodes = nodes.map(node => ({ ...node, rect: moved.get(node.id) ?? node.rect }));
        const dropped = router.update(nodes, links);
        expect(new Map([...dropped].filter(([id, route]) => route !== routes.get(id)))).toEqual(
          preview,
        );
        expect(dropped).toEqual(routesOf({ nodes, links }));
        routes = dropped;
      }
    }),
  );
});

test('routes depend neither on the order of the input nor on what came and went before', () => {
  const absences = fc.array(fc.tuple(between(0, 23), between(0, 11)), { maxLength: 4 });
  check(
    50,
    fc.property(anyCanvas, anyCanvas, absences, (earlier, canvas, steps) => {
      const router = new ArrowRouter();
      router.update(earlier.nodes, earlier.links);
      for (const [node, link] of steps) {
        const [nodes, links] = [canvas.nodes.toSpliced(node, 1), canvas.links.toSpliced(link, 1)];
        expect(router.update(nodes, links)).toEqual(
          routesOf({ nodes: nodes.toReversed(), links: links.toReversed() }),
        );
      }
    }),
  );
});

test('ends lie on their pinned sides, and the label on the line', () => {
  check(
    50,
    fc.property(anyCanvas, canvas => {
      const routes = routesOf(canvas);
      for (const link of canvas.links) {
        const route = routes.get(link.id);
        expect(distanceToLine(route.labelAt, route.points)).toBeLessThan(0.2);
        for (const end of ['from', 'to']) {
          const { x, y, side } = route[end];
          const card = canvas.nodes.find(({ id }) => id === link[end]).rect;
          const off = {
            top: y - card.y,
            bottom: y - card.y - card.h,
            left: x - card.x,
            right: x - card.x - card.w,
          };
          expect([side, off[side], isInside(inflate(card, 0.1), x, y)]).toEqual([
            link[`${end}Side`] ?? side,
            0,
            true,
          ]);
        }
      }
    }),
  );
});

test('in a drag, routes seldom jump, and hardly ever jump straight back', () => {
  const apart = (a, b) => Math.max(...a.points.map(point => distanceToLine(point, b.points)));
  const separate = scattered.map(all =>
    all.filter((one, at) => !all.slice(0, at).some(other => overlaps(inflate(one, 24), other))),
  );
  const count = { changes: 0, jumps: 0, returns: 0 };
  for (const { nodes, links } of fc.sample(canvases(separate, ['curved', 'elbow']), {
    seed: 24,
    numRuns: 25,
  })) {
    const router = new ArrowRouter();
    const resting = router.update(nodes, links);
    const frames = Array.from({ length: 60 }, (_, x) =>
      router.preview(new Map([['n0', translate(nodes[0].rect, { x, y: x / 2 })]])),
    );
    for (const { id } of links) {
      const seen = frames.map(frame => frame.get(id) ?? resting.get(id));
      seen.slice(1).forEach((route, before) => {
        if (route.path === seen[before].path) return;
        count.changes++;
        if (apart(route, seen[before]) < 24) return;
        count.jumps++;
        if (seen.slice(before + 2, before + 6).some(later => apart(later, seen[before]) < 8))
          count.returns++;
      });
    }
  }
  expect(count.jumps / count.changes).toBeLessThan(0.02);
  expect(count.returns / count.changes).toBeLessThan(0.001);
});

test('any input gives finite routes', () => {
  const number = fc.oneof(
    fc.double(),
    between(-2, 2),
    between(-300, 300),
    fc.constantFrom(NaN, Infinity),
  );
  const wild = fc.record({ x: number, y: number, w: number, h: number });
  check(
    50,
    fc.property(
      canvases(fc.array(wild, { minLength: 1 }), STYLES),
      wild,
      ({ nodes, links }, place) => {
        const router = new ArrowRouter();
        const routes = [
          ...router.update(nodes, links).values(),
          ...router
            .preview(
              new Map([
                ['n0', place],
                ['gone', place],
              ]),
            )
            .values(),
          router.sketch({ ...links[0], to: place }),
          router.sketch({ ...links[0], from: 'gone' }),
          router.sketch({ ...links[0], from: 'gone', to: 'gone too' }),
        ];
        expect(JSON.stringify(routes)).not.toMatch(/null|NaN|Infinity/);
      },
    ),
  );
});
