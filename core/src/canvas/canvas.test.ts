import fc from 'fast-check';
import {
  align,
  applyOperations,
  containsRect,
  creation,
  distribute,
  EMPTY_TABLES,
  freeSpotNear,
  HORIZONTAL,
  inArrowOrder,
  matchesQuery,
  newId,
  outlineMarkdown,
  outlineOf,
  overlaps,
  Scene,
  snap,
  summarise,
  tidy,
  TIDY_SHAPES,
  translate,
  update,
  withChanges,
} from '..';

const SEEDED = { seed: 20270108, numRuns: 100 };
const context = {
  userId: newId(),
  timestamp: 1,
  inherited: {},
  wasDeleted: () => false,
  forgiving: false,
};
const tablesOf = (operations, before = EMPTY_TABLES) =>
  withChanges(before, applyOperations(before, operations, context).changes);
const sceneOf = (operations, ...folded) =>
  new Scene(tablesOf(operations), new Set(folded.map(({ id }) => id)));

const card = (fields, section) => creation('cards', newId(), { ...fields, sectionId: section?.id });
const note = (text, x, y, section) => card({ content: { text }, x, y }, section);
const section = (title, fields = {}) => creation('sections', newId(), { title, ...fields });
const arrow = (from, to, more = {}) =>
  creation('arrows', newId(), { fromCardId: from.id, toCardId: to.id, ...more });
const placed = moves => [...moves].map(([node, by]) => translate(node.rect, by));

const place = fc.integer({ min: -800, max: 800 });
const rects = fc.array(
  fc.record({
    x: place,
    y: place,
    w: fc.integer({ min: 72, max: 400 }),
    h: fc.integer({ min: 40, max: 300 }),
  }),
  { minLength: 2, maxLength: 14 },
);
const pairs = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 16 });

describe('a scene', () => {
  it('draws a section round a member that a concurrent edit left outside', () => {
    const home = section('Home');
    const stray = note('Stray', 900, -300, home);
    const { nodes } = sceneOf([home, stray]);
    expect(containsRect(nodes.get(home.id).rect, nodes.get(stray.id).rect)).toBe(true);
    expect(nodes.get(home.id).record).toMatchObject({ x: 0, y: 0, w: 480, h: 320 });
  });

  it('gathers arrows on the outermost folded section, and hides those within it', () => {
    const outer = section('Outer');
    const inner = section('Inner', { parentId: outer.id });
    const [a, b, outside] = [
      note('A', 20, 60, inner),
      note('B', 20, 160, outer),
      note('Outside', 900, 0),
    ];
    const scene = sceneOf(
      [
        outer,
        inner,
        a,
        b,
        outside,
        arrow(outside, a),
        arrow(outside, b),
        arrow(b, outside),
        arrow(a, b),
      ],
      outer,
      inner,
    );
    expect(scene.shown.map(({ id }) => id)).toEqual([outer.id, outside.id]);
    expect([...scene.links.values()].map(({ arrows, heads }) => [arrows.length, heads])).toEqual([
      [3, 'both'],
    ]);
    expect(outlineOf(scene)).toHaveLength(5);
  });

  it('keeps the identity of what an edit did not touch', () => {
    const [a, b] = [note('A', 0, 0), note('B', 400, 0)];
    const joining = arrow(a, b);
    const before = sceneOf([a, b, joining]);
    const after = new Scene(
      tablesOf([update('cards', a.id, { x: 10 })], before.tables),
      undefined,
      before,
    );
    expect(after.nodes.get(b.id)).toBe(before.nodes.get(b.id));
    expect(after.links.get(joining.id)).toBe(before.links.get(joining.id));
    expect(after.nodes.get(a.id).record.content).toBe(before.nodes.get(a.id).record.content);
  });

  it('adds up cards, ticks and the next date at any depth, folded or not', () => {
    const outer = section('Outer');
    const inner = section('Inner', { parentId: outer.id });
    const checklist = card(
      {
        kind: 'checklist',
        content: {
          items: [
            { text: 'One', done: true },
            { text: 'Two', done: false },
          ],
        },
      },
      inner,
    );
    const dates = ['2027-01-07', '2027-03-01', '2027-01-08'].map(date =>
      card({ kind: 'date', content: { date } }, outer),
    );
    const scene = sceneOf([outer, inner, checklist, ...dates], inner);
    expect(summarise(scene, outer.id, '2027-01-08')).toEqual({
      cards: 4,
      done: 1,
      total: 2,
      nextDate: '2027-01-08',
    });
  });
});

describe('snapping', () => {
  const box = (x, y) => ({ x, y, w: 100, h: 60 });

  it.each([
    ['an edge', box(3, 300), [box(0, 0)], { x: -3, y: 0 }, 'line'],
    ['a centre', { x: 28, y: 300, w: 40, h: 60 }, [box(0, 0)], { x: 2, y: 0 }, 'line'],
    [
      'the gap that its neighbours have',
      box(284, 20),
      [box(0, 0), box(140, 0)],
      { x: -4, y: 0 },
      'gap',
    ],
    ['the middle of two neighbours', box(197, 20), [box(0, 0), box(400, 0)], { x: 3, y: 0 }, 'gap'],
    ['nothing out of reach', box(20, 300), [box(0, 0)], { x: 0, y: 0 }, undefined],
  ])('finds %s', (_name, moving, others, nudge, kind) => {
    const snapped = snap(moving, others, 6);
    expect([snapped.nudge, snapped.guides[0]?.kind]).toEqual([nudge, kind]);
  });
});

it('aligns and distributes', () => {
  const { shown } = sceneOf(
    [
      [0, 100],
      [130, 200],
      [700, 100],
    ].map(([x, w], z) => card({ x, w, z })),
  );
  expect(placed(align(shown, 'right')).map(({ x }) => x)).toEqual([700, 600, 700]);
  expect(placed(distribute(shown, HORIZONTAL)).map(({ x }) => x)).toEqual([0, 300, 700]);
});

it('tidies any cards and arrows without overlaps, from the same corner', () =>
  fc.assert(
    fc.property(rects, pairs, fc.constantFrom(...TIDY_SHAPES), (places, joins, shape) => {
      const cards = places.map(rect => card(rect));
      const scene = sceneOf([
        ...cards,
        ...joins.map(([a, b]) =>
          arrow(cards[a % cards.length], cards[b % cards.length], { label: a % 2 ? 'then' : null }),
        ),
      ]);
      const tidied = placed(tidy(scene, scene.shown, shape));
      expect(
        tidied.filter(rect => tidied.some(other => other !== rect && overlaps(rect, other))),
      ).toEqual([]);
      expect([tidied.length, Math.min(...tidied.map(({ x }) => x))]).toEqual([
        places.length,
        Math.min(...places.map(({ x }) => x)),
      ]);
    }),
    SEEDED,
  ));

it('always finds free space', () =>
  fc.assert(
    fc.property(rects, ([wanted, ...taken]) => {
      const spot = freeSpotNear(sceneOf(taken.map(rect => card(rect))), wanted);
      expect(taken.filter(rect => overlaps(rect, spot))).toEqual([]);
    }),
    SEEDED,
  ));

describe('the outline', () => {
  it('puts every card after those that lead to it', () =>
    fc.assert(
      fc.property(rects, pairs, (places, joins) => {
        const cards = places.map(rect => card(rect));
        const steps = joins
          .map(([a, b]) => [a % cards.length, b % cards.length])
          .filter(([a, b]) => a < b);
        const scene = sceneOf([...cards, ...steps.map(([a, b]) => arrow(cards[a], cards[b]))]);
        const order = inArrowOrder(scene, scene.shown).map(({ id }) => id);
        expect(order).toHaveLength(cards.length);
        expect(
          steps.filter(([a, b]) => order.indexOf(cards[a].id) > order.indexOf(cards[b].id)),
        ).toEqual([]);
      }),
      SEEDED,
    ));

  it('becomes Markdown in which names stay plain words', () => {
    const venue = section('Venue <b>');
    const [sign, visit] = [note('Sign', 20, 60, venue), note('**Visit**', 20, 200, venue)];
    const scene = sceneOf([
      venue,
      sign,
      visit,
      note('Loose', 900, 900),
      arrow(visit, sign, { label: 'if dry' }),
    ]);
    expect(
      outlineMarkdown(outlineOf(scene), { title: 'Plan', untitled: 'Untitled' }).split('\n\n'),
    ).toEqual(['# Plan', 'Loose', '## Venue \\<b\\>', '**Visit**', '→ if dry: Sign', 'Sign']);
  });
});

it.each([
  ['Café rebrand', 'REBRAND cafe', true],
  ['إِدارة ٢٠٢٧', 'اداره 2027', true],
  ['Maya’s list', "maya's", true],
  ['Budget (draft)', '.*', false],
])('searching “%s” for “%s” gives %s', (text, query, expected) =>
  expect(matchesQuery(text, query)).toBe(expected),
);
