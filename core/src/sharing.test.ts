import fc from 'fast-check';
import { personColor } from './sharing';

test('people in a project differ in colour, and nobody’s changes when another joins', () => {
  const ids = fc.uniqueArray(fc.uuid(), { minLength: 1, maxLength: 5 });
  const colorsOf = people => people.map(({ id }) => personColor(people, id));
  fc.assert(
    fc.property(ids, all => {
      const people = all.map(id => ({ id }));
      expect(new Set(colorsOf(people)).size).toBe(people.length);
      expect(colorsOf(people.slice(0, -1))).toEqual(colorsOf(people).slice(0, -1));
    }),
    { seed: 5 },
  );
});
