import fc from 'fast-check';
import {
  applyOperations,
  composeWrites,
  creation,
  EMPTY_TABLES,
  newId,
  update,
  withChanges,
} from '..';
import { isSignature, newPinSchema, pinWaitMs, postponed, signing } from '.';

fc.configureGlobal({ seed: 6, numRuns: 200 });

const point = fc.record({ x: fc.nat(590), y: fc.nat(270) });
const [firmId, clientId, id, path] = Array.from({ length: 4 }, newId);
const SIGNED_AT = '2027-03-01T10:00:00.000Z';

function after(...writes) {
  return writes.reduce((tables, operations, timestamp) => {
    const context = {
      userId: firmId,
      timestamp,
      inherited: {},
      wasDeleted: () => false,
      forgiving: true,
    };
    return withChanges(tables, applyOperations(tables, operations, context).changes);
  }, EMPTY_TABLES);
}

const drafting = ({ title, terms }) => [
  creation('firms', firmId, { name: 'Northlight' }),
  creation('clients', clientId, { firmId, name: 'Harbour Café' }),
  creation('agreements', id, { clientId, title, terms }),
];

test('no number of dots or trembling touches is a signature, and one real stroke is', () => {
  const tremble = fc.array(fc.tuple(fc.nat(10), fc.nat(10)), { minLength: 1, maxLength: 80 });
  const dot = fc
    .tuple(point, tremble)
    .map(([{ x, y }, moves]) => moves.map(([dx, dy]) => ({ x: x + dx, y: y + dy })));
  fc.assert(
    fc.property(fc.array(dot), point, (dots, start) => {
      expect(isSignature(dots)).toBe(false);
      expect(isSignature([...dots, [start, { ...start, x: start.x + 90 }]])).toBe(true);
    }),
  );
});

test('signing binds the words on screen, whatever this device or another did to the draft', () => {
  const terms = fc
    .array(fc.constantFrom('Pay half.', 'Two proofs.', 'No refunds.', ''))
    .map(lines => lines.join('\n'));
  fc.assert(
    fc.property(terms, terms, terms, (first, mine, theirs) => {
      const edit = (title, text) => [
        { ...update('agreements', id, { title, terms: text }), base: { terms: first } },
      ];
      const unsent = [
        edit('Shop sign', mine),
        [signing({ id, title: 'Shop sign', terms: mine }, path, SIGNED_AT)],
      ];
      const composed = composeWrites(...unsent);
      const tables = after(
        drafting({ title: 'Sign', terms: first }),
        edit('Other', theirs),
        ...(composed ? [composed] : unsent),
      );
      expect(tables.agreements[id]).toMatchObject({
        title: 'Shop sign',
        terms: mine,
        state: 'signed',
        signedAt: SIGNED_AT,
      });
    }),
  );
});

test('an edit that signing overrode is kept beside it, and a later one is refused', () => {
  const seen = { id, title: 'Sign', terms: 'Pay half.' };
  const theirs = [update('agreements', id, { terms: 'Pay half.\nNo refunds.' })];
  const history = [drafting(seen), theirs, [signing(seen, path, SIGNED_AT)]];
  expect(after(...history).agreements[id]).toMatchObject({
    terms: 'Pay half.',
    replaced: [{ value: 'Pay half.\nNo refunds.' }],
  });
  expect(() => after(...history, theirs)).toThrow(/signed/);
});

test('a postponed follow-up keeps its time on the clock, on the day after it or today', () => {
  const daytime = fc
    .tuple(fc.nat(700), fc.integer({ min: 5, max: 23 }), fc.nat(59))
    .map(([day, hour, minute]) => new Date(2027, 0, day, hour, minute));
  fc.assert(
    fc.property(daytime, daytime, (due, now) => {
      const next = new Date(postponed(due.toISOString(), now.getTime()));
      expect([next.getHours(), next.getMinutes()]).toEqual([due.getHours(), due.getMinutes()]);
      next.setDate(next.getDate() - 1);
      expect(next.toDateString()).toBe((due > now ? due : now).toDateString());
    }),
  );
});

test('a PIN is the same in any digits, and wrong tries bring a wait that grows but ends', () => {
  expect(newPinSchema.parse({ pin: '٢٤٦٨', repeated: ' ２４ 68' }).pin).toBe('2468');
  expect(newPinSchema.safeParse({ pin: '2468', repeated: '2469' }).success).toBe(false);
  expect(newPinSchema.safeParse({ pin: '246', repeated: '246' }).success).toBe(false);
  expect([4, 5, 6, 9, 5_000].map(tries => pinWaitMs(tries) / 60_000)).toEqual([0, 5, 10, 60, 60]);
});
