import fc from 'fast-check';
import { CAPS } from '../caps';
import { EMPTY_TABLES, PROJECT_CONTENTS, RESOURCES, withChanges, writableFields } from '../records';
import { applyOperations, composeWrites, creation, deletion, invertChanges, update } from '.';

fc.configureGlobal({ seed: 7, numRuns: 300 });

const idOf = number => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const [SECTIONS, CARDS, ARROWS] = [10, 20, 30].map(first => [0, 1, 2, 3].map(n => idOf(first + n)));
const [CARD] = CARDS;

let clock = 0;
const outcome = (tables, operations) =>
  applyOperations(tables, operations, {
    userId: idOf(1),
    timestamp: ++clock,
    inherited: { projectId: idOf(2) },
    wasDeleted: () => true,
    forgiving: true,
  });
const after = (tables, operations) => withChanges(tables, outcome(tables, operations).changes);
const visible = tables =>
  PROJECT_CONTENTS.map(resource =>
    Object.fromEntries(
      Object.values(tables[resource]).map(record => [record.id, writableFields(resource, record)]),
    ),
  );

const START = after(EMPTY_TABLES, [
  ...SECTIONS.map((id, n) => creation('sections', id, { parentId: SECTIONS[n - 1] })),
  ...CARDS.map((id, n) => creation('cards', id, { sectionId: SECTIONS[n] })),
  ...ARROWS.map((id, n) =>
    creation('arrows', id, { fromCardId: CARDS[n], toSectionId: SECTIONS[3 - n] }),
  ),
]);

const [section, card, arrow] = [SECTIONS, CARDS, ARROWS].map(ids => fc.constantFrom(...ids));
const made = (parts, make) => fc.tuple(...parts).map(values => make(...values));
const anyUpdate = fc.oneof(
  {
    weight: 3,
    arbitrary: made([section, fc.option(section, { freq: 3 })], (id, parentId) =>
      update('sections', id, { parentId }),
    ),
  },
  made([card, fc.option(section), fc.nat(9)], (id, sectionId, x) =>
    update('cards', id, { sectionId, x }),
  ),
  made([card, fc.string()], (id, text) => update('cards', id, { content: { text } })),
  made([arrow, card], (id, fromCardId) => update('arrows', id, { fromCardId })),
);
const anyOperation = fc.oneof(
  { weight: 8, arbitrary: anyUpdate },
  section.map(id => deletion('sections', id)),
  card.map(id => deletion('cards', id)),
  made([card, card], (fromCardId, toCardId) =>
    creation('arrows', idOf(100 + ++clock), { fromCardId, toCardId }),
  ),
);
const anyWrite = fc.array(anyOperation, { minLength: 1, maxLength: 8 });

describe('any writes', () => {
  test('leave no reference dangling and no section inside itself', () => {
    fc.assert(
      fc.property(fc.array(anyWrite, { maxLength: 4 }), writes => {
        const tables = writes.reduce(after, START);
        for (const resource of PROJECT_CONTENTS) {
          for (const { field, to } of RESOURCES[resource].references) {
            const targets = Object.values(tables[resource]).flatMap(record => record[field] ?? []);
            expect(targets.filter(id => !tables[to][id])).toEqual([]);
          }
        }
        for (const start of SECTIONS)
          expect(SECTIONS.reduce(id => tables.sections[id]?.parentId, start)).toBeFalsy();
      }),
    );
  });

  test('are taken back by their inverse', () => {
    fc.assert(
      fc.property(anyWrite, anyWrite, (earlier, write) => {
        const before = after(START, earlier);
        const { changes } = outcome(before, write);
        const undone = after(withChanges(before, changes), invertChanges(before, changes));
        expect(visible(undone)).toEqual(visible(before));
      }),
    );
  });
});

test('two sections swap places in one write, in either order', () => {
  const [outer, inner] = SECTIONS;
  const swap = [
    update('sections', outer, { parentId: inner }),
    update('sections', inner, { parentId: null }),
  ];
  for (const write of [swap, [...swap].reverse()])
    expect(after(START, write).sections).toMatchObject({
      [outer]: { parentId: inner },
      [inner]: { parentId: null },
    });
});

const holding = (kind, content) =>
  after(EMPTY_TABLES, [creation('cards', CARD, { kind, content })]);
const typing = (content, base) => [
  { ...update('cards', CARD, { content }), base: base && { content: base } },
];
const link = made([fc.constantFrom(...'abc'), fc.constantFrom(...'xyz')], (url, title) => ({
  url,
  title,
}));

describe('composing', () => {
  test('has the effect of both writes, with a base or without', () => {
    fc.assert(
      fc.property(link, link, link, fc.boolean(), (start, first, second, hasBase) => {
        const writes = [
          typing(first, hasBase ? start : undefined),
          [update('cards', CARD, { x: 7 })],
          typing(second, first),
        ];
        const tables = holding('link', start);
        const composed = after(tables, writes.reduce(composeWrites));
        expect(visible(composed)).toEqual(visible(writes.reduce(after, tables)));
        expect(composed.cards[CARD].replaced).toEqual([]);
      }),
    );
  });

  test('keeps apart a deletion, another record, and a base with someone else’s change', () => {
    const earlier = typing({ text: 'b' }, { text: 'a' });
    for (const later of [
      [deletion('cards', CARD)],
      [update('cards', CARDS[1], {})],
      typing({ text: 'd' }, { text: 'c' }),
    ])
      expect(composeWrites(earlier, later)).toBeUndefined();
  });
});

describe('words that the writer had not seen', () => {
  test('stand, or are kept on the record', () => {
    fc.assert(
      fc.property(link, link, link, fc.boolean(), (start, theirs, mine, hasBase) => {
        const tables = holding('link', start);
        const late = { ...typing(mine, hasBase ? start : undefined)[0], basedOn: clock };
        const { content, replaced } = [typing(theirs), [late]].reduce(after, tables).cards[CARD];
        for (const key of ['url', 'title']) {
          if (mine[key] !== start[key]) expect(content[key]).toBe(mine[key]);
          if (theirs[key] !== start[key])
            expect([content[key], replaced[0]?.value[key]]).toContain(theirs[key]);
        }
      }),
    );
  });

  test('are let go by restoring or dismissing them', () => {
    const writes = ['theirs', 'mine'].map(text => typing({ text }, { text: '' }));
    const tables = writes.reduce(after, holding('note', {}));
    const [{ value, replacedAt }] = tables.cards[CARD].replaced;
    expect(after(tables, typing(value)).cards[CARD]).toMatchObject({
      content: { text: 'theirs' },
      replaced: [],
    });
    const dismissal = { ...update('cards', CARD, {}), dismiss: replacedAt };
    expect(after(tables, [dismissal]).cards[CARD]).toMatchObject({
      content: { text: 'mine' },
      replaced: [],
    });
  });

  test('are kept when the merged value would be too large', () => {
    const length = Math.floor((0.6 * CAPS.textLength) / CAPS.lineLength);
    const [theirs, mine] = ['t', 'm'].map(letter => ({
      items: Array.from({ length }, (_, n) => ({
        id: letter + n,
        text: letter.repeat(CAPS.lineLength),
      })),
    }));
    const writes = [theirs, mine].map(content => typing(content, { items: [] }));
    expect(writes.reduce(after, holding('checklist', { items: [] })).cards[CARD]).toMatchObject({
      content: mine,
      replaced: [{ value: theirs }],
    });
  });
});
