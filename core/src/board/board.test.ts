import fc from 'fast-check';
import {
  applyOperations,
  boardLabels,
  columnsInOrder,
  copyContents,
  creation,
  deletion,
  dissolveColumn,
  edgePull,
  EMPTY_TABLES,
  filterBoard,
  lateWork,
  moveColumn,
  moveWorkCard,
  nearestGap,
  newId,
  NO_FILTER,
  replaceLabel,
  startingColumns,
  update,
  withChanges,
} from '..';

fc.configureGlobal({ seed: 5, numRuns: 150 });

const [USER, PROJECT] = [newId(), newId()];
const NOW = Date.UTC(2027, 0, 8);
let clock = NOW;
const after = (tables, operations) => {
  const context = {
    userId: USER,
    timestamp: ++clock,
    inherited: { projectId: PROJECT },
    wasDeleted: () => true,
    forgiving: true,
  };
  return withChanges(tables, applyOperations(tables, operations, context).changes);
};
const titles = (tables, filter = {}) =>
  filterBoard(tables, { ...NO_FILTER, ...filter }, NOW).map(({ cards }) =>
    cards.map(({ title }) => title).join(''),
  );

const EMPTY = after(EMPTY_TABLES, startingColumns('en'));
const COLUMNS = columnsInOrder(EMPTY).map(({ id }) => id);
const [TO_DO, DOING, DONE] = COLUMNS;
const ID = Object.fromEntries([...'abcdef'].map(title => [title, newId()]));
const START = after(
  EMPTY,
  Object.entries(ID).map(([title, id], at) =>
    creation('work-cards', id, { title, columnId: COLUMNS[at >> 1] }),
  ),
);
const move = (tables, title, columnId, above = '') =>
  moveWorkCard(tables, ID[title], { columnId, aboveIds: [...above].map(other => ID[other]) }, NOW);
const anyCard = fc.constantFrom(...Object.keys(ID));

test('any run of moves leaves the order that moving them in plain lists does, a card a write', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(anyCard, fc.nat(2), fc.nat(6)), { maxLength: 30 }), moves => {
      let [tables, lists] = [START, titles(START)];
      for (const [title, column, at] of moves) {
        lists = lists.map(list => list.replace(title, ''));
        const operations = move(tables, title, COLUMNS[column], lists[column].slice(at));
        lists[column] = lists[column].slice(0, at) + title + lists[column].slice(at);
        tables = after(tables, operations);
        expect(operations.length).toBeLessThan(2);
        expect(titles(tables)).toEqual(lists);
      }
    }),
  );
});

test('a column is renumbered only when a gap runs out', () => {
  let tables = after(START, move(START, 'c', TO_DO));
  const sizes = Array.from({ length: 80 }, (_, turn) => {
    const [moved, passed] = turn % 2 ? 'bc' : 'cb';
    const operations = move(tables, moved, TO_DO, passed);
    tables = after(tables, operations);
    expect(titles(tables)[0]).toBe(`a${moved}${passed}`);
    return operations.length;
  });
  expect(sizes.filter(size => size > 1)).toEqual([3]);
});

test('writes made without seeing each other lose no card, and keep Done last and done', () => {
  const anyColumn = fc.constantFrom(...COLUMNS);
  const anyWrite = fc.oneof(
    fc.tuple(anyCard, anyColumn, anyCard).map(chosen => move(START, ...chosen)),
    fc.tuple(anyColumn, fc.constantFrom(-1, 1)).map(chosen => moveColumn(START, ...chosen)),
    fc.tuple(anyColumn, fc.nat(9)).map(([id, order]) => [update('columns', id, { order })]),
    fc.constantFrom(TO_DO, DONE).map(into => dissolveColumn(START, DOING, into, NOW)),
    fc.constant([deletion('columns', TO_DO)]),
    fc
      .option(fc.nat(9), { nil: undefined })
      .map(order => [creation('columns', newId(), { title: 'More', order })]),
    anyColumn.map(columnId => [creation('work-cards', newId(), { title: '+', columnId })]),
  );
  fc.assert(
    fc.property(fc.array(anyWrite), writes => {
      const tables = writes.reduce(after, START);
      const added = writes.flat().filter(({ fields }) => fields?.title === '+');
      expect(titles(tables).join('')).toHaveLength(6 + added.length);
      expect(columnsInOrder(tables).at(-1).id).toBe(DONE);
      for (const { columnId, doneAt } of Object.values(tables['work-cards']))
        expect(doneAt !== null).toBe(columnId === DONE);
    }),
  );
});

test('a card sent to a deleted column stays put, and a place outlives its nearest neighbour', () => {
  const dissolved = after(START, dissolveColumn(START, DOING, TO_DO, NOW));
  const kept = after(dissolved, move(START, 'e', DOING));
  expect(titles(kept)).toEqual(['abcd', 'ef']);
  expect(kept['work-cards'][ID.e].doneAt).toBe(START['work-cards'][ID.e].doneAt);
  expect(titles(after(START, move(START, 'a', DOING, 'ed')))).toEqual(['b', 'cad', 'ef']);
});

test('filters combine, and a label is one however it is spelt', () => {
  const dueAt = NOW - 1;
  const tables = after(START, [
    update('work-cards', ID.a, { labels: ['Print', ' PRINT '], ownerIds: [USER], dueAt }),
    update('work-cards', ID.b, { labels: ['print'], dueAt: NOW }),
    update('work-cards', ID.c, { labels: ['Site'], dueAt }),
    update('work-cards', ID.e, { ownerIds: [USER], dueAt }),
  ]);
  expect(lateWork(tables, NOW).map(({ title }) => title)).toEqual(['a', 'c']);
  expect(titles(tables, { labels: ['Print', 'Site'] })).toEqual(['ab', 'c', '']);
  expect(titles(tables, { lateOnly: true, ownerIds: [USER] })).toEqual(['a', '', '']);

  const renamed = after(tables, replaceLabel(tables, 'PRINT', { name: 'Press', color: 'rose' }));
  expect(boardLabels(renamed)).toMatchObject([{ name: 'Press', color: 'rose' }, { name: 'Site' }]);
  expect(renamed['work-cards'][ID.a].labels).toEqual(['Press']);
  expect(boardLabels(after(renamed, replaceLabel(renamed, 'Press', null)))).toHaveLength(1);
});

test('a copy has its source’s contents under new ids, without other people', () => {
  const board = after(START, [
    update('work-cards', ID.a, { ownerIds: [newId(), USER], order: 2048 }),
    creation('updates', newId(), { workCardId: ID.a, text: 'Sent' }),
  ]);
  const copy = after(EMPTY_TABLES, copyContents(board, USER));
  expect(titles(copy)).toEqual(titles(board));
  expect(Object.values(copy['work-cards']).flatMap(({ ownerIds }) => ownerIds)).toEqual([USER]);
  expect([copy.updates, copy['work-cards'][ID.a]]).toEqual([{}, undefined]);

  const canvas = after(EMPTY_TABLES, [
    creation('sections', ID.a, {}),
    creation('cards', ID.b, { sectionId: ID.a }),
    creation('sections', ID.c, { title: 'Far' }),
    creation('arrows', ID.d, { fromCardId: ID.b, toSectionId: ID.c }),
    creation('strokes', ID.e, { points: [[1, 2]] }),
  ]);
  const { sections, cards, arrows, strokes } = after(EMPTY_TABLES, copyContents(canvas, USER));
  const [{ fromCardId, toSectionId }] = Object.values(arrows);
  expect([sections[cards[fromCardId].sectionId].title, sections[toSectionId].title]).toEqual([
    '',
    'Far',
  ]);
  expect(Object.values(strokes)).toMatchObject([{ points: [[1, 2]] }]);
});

test('no gap is nearer than the one chosen, and only the edges pull', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 200 })),
      fc.integer({ min: -99, max: 999 }),
      (heights, offset) => {
        const distances = [...heights, 0].map((_, gap) =>
          Math.abs(heights.slice(0, gap).reduce((sum, height) => sum + height, -offset)),
        );
        expect(distances[nearestGap(heights, offset)]).toBe(Math.min(...distances));
      },
    ),
  );
  expect([-9, 25, 200, 375, 999].map(at => edgePull(at, 0, 400, 50))).toEqual([
    -1, -0.5, 0, 0.5, 1,
  ]);
});
