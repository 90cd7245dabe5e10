import fc from 'fast-check';
import { PLAN_NAMES, planInForce, withProUntil } from './plans';

const time = fc.nat(50);
const holders = fc.record({ plan: fc.constantFrom(...PLAN_NAMES), planEndsAt: fc.option(time) });

test('a grant gives Pro for exactly the time that it or the former plan covers', () => {
  fc.assert(
    fc.property(holders, time, time, (holder, endsAt, now) => {
      const isCovered = now < endsAt || planInForce(holder, now) === 'pro';
      expect(planInForce(withProUntil(holder, endsAt), now)).toBe(isCovered ? 'pro' : 'free');
    }),
    { seed: 7, numRuns: 500 },
  );
});
