import fc from 'fast-check';
import { mergeValues } from '../writes/merge';
import {
  CARD_KINDS,
  cardFromText,
  cellsTyped,
  columnLooks,
  gridOf,
  withCellsPasted,
  withLineAdded,
  withLineMoved,
  withLineRemoved,
} from '.';

const tableOf = text => cardFromText(text).content;
const shown = table =>
  gridOf(table)
    .map(cells => cells.join())
    .join(' / ');
const merged = (...versions) => CARD_KINDS.table.schema.parse(mergeValues(...versions).value);
const typedIn = (table, rows, columns, text) => withCellsPasted(table, { rows, columns }, [[text]]);

test('rows and columns are added, moved and removed with their cells', () => {
  const table = tableOf('a\tb\nc\td');
  expect(shown(withLineAdded(table, 'columns', 1))).toBe('a,,b / c,,d');
  expect(shown(withLineMoved(table, 'columns', 0, 1))).toBe('b,a / d,c');
  expect(shown(withLineMoved(table, 'rows', 0, -1))).toBe('a,b / c,d');
  expect(shown(CARD_KINDS.table.schema.parse(withLineRemoved(table, 'columns', 0)))).toBe('b / d');
});

test('a paste grows the table, but never past its caps', () => {
  const [table, at] = [tableOf('a\tb'), { rows: 0, columns: 1 }];
  expect(shown(withCellsPasted(table, at, cellsTyped('b', '1\t2\n3\t4\n')))).toBe('a,1,2 / ,3,4');
  expect(withCellsPasted(table, at, [Array(20).fill('x')])).toBeUndefined();
});

test('typing is told from pasting, and words round the caret are kept', () => {
  expect(cellsTyped('ab', 'a\nb')).toEqual([['a\nb']]);
  expect(cellsTyped('a\nb', 'a\nbc')).toEqual([['a\nbc']]);
  expect(cellsTyped('a\nz', 'a\n1\t2z')).toEqual([['a\n1', '2z']]);
});

test('edits made at the same time all stand', () => {
  const base = tableOf('a\tb\nc\t');
  const typed = typedIn(base, 1, 1, 'new');
  expect(shown(merged(base, typedIn(withLineMoved(base, 'columns', 0, 1), 1, 1, 'C'), typed))).toBe(
    'b,a / new,C',
  );
  expect(shown(merged(base, withLineRemoved(base, 'columns', 1), typed))).toBe('a, / c,new');
  expect(
    merged(base, withLineRemoved(base, 'rows', 0), withLineRemoved(base, 'rows', 1)).rows,
  ).toHaveLength(1);
});

test('columns of figures are known', () => {
  expect(
    columnLooks(tableOf('Who\tCost\tShare\n2 cooks\t£1,250.50\t٥٠٪')).map(
      ({ isFigures }) => isFigures,
    ),
  ).toEqual([false, true, true]);
});

describe('pasted text', () => {
  test.each([
    [' https://example.com/a?b=c\n', 'link'],
    ['example.com', 'link'],
    ['report.pdf', 'note'],
    ['see https://example.com', 'note'],
    ['javascript:alert(1)', 'note'],
    ['a\tb\r\n1\t2\r\n', 'table'],
    ['\tMay\nRent\t900', 'table'],
    ['Plan\n\tindented', 'note'],
    ['\tone\n\ttwo', 'note'],
  ])('%j becomes a %s', (text, kind) => expect(cardFromText(text).kind).toBe(kind));

  test.each(['a\tb\n'.repeat(201), `a\t${'b'.repeat(2001)}`])(
    'cells that no table holds stay whole (%#)',
    text => {
      expect(cardFromText(text)).toMatchObject({ kind: 'note', content: { text } });
    },
  );

  test('no word is ever dropped', () => {
    const pieces = fc.array(fc.constantFrom('a', 'b', 'ج', '\t', '\t', '\n', '\r\n', '"', ' '), {
      maxLength: 12,
      size: 'max',
    });
    const letters = text => text.replace(/\P{L}/gu, '');
    fc.assert(
      fc.property(pieces, typed => {
        const { kind, content } = cardFromText(typed.join(''));
        expect(CARD_KINDS[kind].schema.parse(content)).toEqual(content);
        expect(letters(kind === 'table' ? shown(content) : content.text)).toBe(
          letters(typed.join('')),
        );
      }),
      { seed: 4, numRuns: 2000 },
    );
  });
});
