import fc from 'fast-check';
import { mergeValues } from './merge';

fc.configureGlobal({ seed: 11, numRuns: 400 });

const rows = fc.uniqueArray(
  fc
    .tuple(fc.constantFrom(...'abcdef'), fc.constantFrom('tea', 'cake', 'jam'), fc.boolean())
    .map(([id, text, done]) => ({ id, text, done })),
  { selector: ({ id }) => id },
);
const find = (list, id) => list.find(row => row.id === id);

test('a side that changed nothing gives way', () => {
  fc.assert(
    fc.property(rows, rows, (base, changed) => {
      expect(mergeValues(base, changed, base)).toEqual({ value: changed, overwrote: false });
      expect(mergeValues(base, base, changed)).toEqual({ value: changed, overwrote: false });
      expect(mergeValues(base, changed, changed)).toEqual({ value: changed, overwrote: false });
    }),
  );
});

test('my changes always stand, and theirs do unless the merge says otherwise', () => {
  fc.assert(
    fc.property(rows, rows, rows, (base, mine, theirs) => {
      const { value, overwrote } = mergeValues(base, mine, theirs);
      expect(new Set(value.map(({ id }) => id)).size).toBe(value.length);
      for (const row of overwrote ? mine : [...mine, ...theirs]) {
        for (const key of ['text', 'done'].filter(name => row[name] !== find(base, row.id)?.[name]))
          expect(find(value, row.id)[key]).toBe(row[key]);
      }
      for (const { id } of base.filter(row => !find(mine, row.id)))
        expect(find(value, id)).toBeUndefined();
    }),
  );
});

test('counts made at the same time add up as on paper', () => {
  const tenths = fc.integer({ min: -100_000, max: 100_000 });
  const counter = count => ({ count: count / 10 });
  fc.assert(
    fc.property(tenths, tenths, tenths, (start, mine, theirs) => {
      expect(mergeValues(counter(start), counter(start + mine), counter(start + theirs))).toEqual({
        value: counter(start + mine + theirs),
        overwrote: false,
      });
    }),
    { examples: [[3, -1, -2]] },
  );
});

test.each([
  [
    'a later reset stops a timer that was paused',
    { startedAt: 9, elapsedMs: 0 },
    { startedAt: null, elapsedMs: 0 },
    { startedAt: null, elapsedMs: 5000 },
  ],
  [
    'a later file keeps its name',
    { path: null, name: 'plan.pdf' },
    { path: 'b', name: 'plan.pdf' },
    { path: 'a', name: 'a.docx' },
  ],
])('%s', (_name, base, mine, theirs) => {
  expect(mergeValues(base, mine, theirs)).toEqual({ value: mine, overwrote: true });
});
