import fc from 'fast-check';
import { countToward, EMPTY_TABLES, withChanges } from './tables';

const change = fc.record({
  resource: fc.constant('cards'),
  id: fc.constantFrom(...'abcde'),
  record: fc.option(fc.record({ x: fc.nat() })),
});

test('changes to any earlier tables give what a map would hold, and leave those as they were', () => {
  const steps = fc.array(fc.tuple(fc.nat(), fc.array(change, { maxLength: 3 })));
  const property = fc.property(steps, writes => {
    const versions = [{ tables: EMPTY_TABLES, map: new Map() }];
    for (const [pick, changes] of writes) {
      const earlier = versions[pick % versions.length];
      const map = new Map([...earlier.map, ...changes.map(({ id, record }) => [id, record])]);
      versions.push({ tables: withChanges(earlier.tables, changes), map });
    }
    for (const { tables, map } of versions) {
      const living = [...map].filter(([, record]) => record);
      expect(tables.cards).toStrictEqual(Object.fromEntries(living));
      expect(countToward('elements', tables)).toBe(living.length);
    }
  });
  fc.assert(property, { seed: 20270108 });
});
