import fc from 'fast-check';
import { newId } from '../ids';
import { clientSchema } from '../records/client';
import { agendaOf } from './agenda';
import { DAY_MS, localDay } from './days';
import { searchClients } from './directory';
import {
  balanceOf,
  partPayment,
  paymentsInOrder,
  paymentState,
  recentCurrencies,
} from './payments';
import { parsePhone } from './phones';
import { promiseState } from './promises';

const holds = (values, check) =>
  fc.assert(
    fc.property(values, value => void check(value)),
    { seed: 6, numRuns: 500 },
  );
const NOW = Date.parse('2027-06-12T12:00:00Z');
const inDays = days => new Date(NOW + days * DAY_MS).toISOString();
const table = rows =>
  Object.fromEntries(Object.entries(rows).map(([id, row]) => [id, { id, ...row }]));
const ids = records => records.map(({ id }) => id);

test('a payment turns overdue when its local day ends, from UTC−11 to UTC+14', () => {
  const quarterHours = fc.integer({ min: -11 * 4, max: 14 * 4 });
  holds(fc.tuple(fc.integer({ min: -4000, max: 4000 }), quarterHours), ([days, quarters]) => {
    const payment = { dueAt: inDays(days).slice(0, 10), paidAt: null };
    const midnight = Date.parse(payment.dueAt) + DAY_MS - quarters * 15 * 60_000;
    expect(paymentState(payment, localDay(midnight - 1, quarters * 15))).toBe('due');
    expect(paymentState(payment, localDay(midnight, quarters * 15))).toBe('overdue');
    expect(paymentState({ ...payment, paidAt: payment.dueAt }, '2999-01-01')).toBe('paid');
  });
});

test('a part payment moves exactly that part from owed to paid', () => {
  const amounts = fc.tuple(fc.integer({ min: 1, max: 1e14 }), fc.integer({ min: 0, max: 1e14 }));
  holds(amounts, ([part, rest]) => {
    const records = table({
      whole: { amount: part + rest, currency: 'GBP', dueAt: '2027-06-01', paidAt: null },
    });
    for (const { id, fields } of partPayment(records.whole, part, '2027-06-12'))
      records[id] = { ...records[id], ...fields };
    const after = Object.values(records);
    expect(after.filter(({ paidAt }) => paidAt)).toMatchObject([{ amount: part, currency: 'GBP' }]);
    expect(balanceOf(after, '2027-06-12').overdue).toEqual(
      rest ? [{ amount: BigInt(rest), currency: 'GBP' }] : [],
    );
  });
});

test('what is owed comes first, and the newest payment gives the next its currency', () => {
  const payments = Object.values(
    table({
      old: { dueAt: '2027-01-01', paidAt: '2027-01-02', currency: 'GBP', createdAt: 1 },
      later: { dueAt: '2027-08-01', paidAt: null, currency: 'EUR', createdAt: 4 },
      recent: { dueAt: '2026-01-01', paidAt: '2027-05-02', currency: 'USD', createdAt: 2 },
      soon: { dueAt: '2027-07-01', paidAt: null, currency: 'GBP', createdAt: 3 },
    }),
  );
  expect(ids(paymentsInOrder(payments))).toEqual(['soon', 'later', 'recent', 'old']);
  expect(recentCurrencies(payments)).toEqual(['EUR', 'GBP', 'USD']);
});

test('only an open promise is missed, and only after its deadline', () => {
  holds(fc.integer(), sinceDeadline => {
    const stateOf = state => promiseState({ state, dueAt: inDays(0) }, NOW + sinceDeadline);
    expect(stateOf('open')).toBe(sinceDeadline > 0 ? 'missed' : 'open');
    expect(stateOf('kept')).toBe('kept');
  });
});

test('the agenda lists what needs attention, and counts what is late', () => {
  const records = {
    visits: table({
      soon: { followUpAt: inDays(0.001), followedUp: false },
      tomorrow: { followUpAt: inDays(1), followedUp: false },
      past: { followUpAt: inDays(-1), followedUp: false },
      done: { followUpAt: inDays(-1), followedUp: true },
      none: { followUpAt: null, followedUp: false },
    }),
    payments: table({
      overdue: { dueAt: '2027-06-05', paidAt: null },
      due: { dueAt: '2027-06-20', paidAt: null },
      paid: { dueAt: '2027-06-05', paidAt: '2027-06-06' },
    }),
    promises: table({
      near: { dueAt: inDays(2), state: 'open' },
      missed: { dueAt: inDays(-2), state: 'open' },
      far: { dueAt: inDays(9), state: 'open' },
      kept: { dueAt: inDays(1), state: 'kept' },
    }),
  };
  const board = {
    columns: table({ doing: { order: 0 }, done: { order: 1 } }),
    'work-cards': table({
      late: { columnId: 'doing', dueAt: inDays(-1), doneAt: null },
      finished: { columnId: 'done', dueAt: inDays(-1), doneAt: null },
    }),
  };
  const { lateCount, ...lists } = agendaOf(records, [board], NOW);
  expect(Object.values(lists).map(ids)).toEqual([
    ['past', 'soon'],
    ['overdue'],
    ['missed', 'near'],
    ['late'],
  ]);
  expect(lateCount).toBe(4);
});

test.each([
  ['020 7946 0018', 'GB', '+442079460018'],
  ['٠٢٠ ٧٩٤٦ ٠٠١٨', 'GB', '+442079460018'],
  ['+44 (0)20 7946 0018', 'US', '+442079460018'],
  ['(+44) 20-7946-0018', 'DE', '+442079460018'],
  ['0044 20 7946 0018', 'US', '+442079460018'],
  ['011 44 20 7946 0018', 'US', '+442079460018'],
  ['0011 44 20 7946 0018', 'AU', '+442079460018'],
  ['\u202a+44\u00a07700\u2011900123\u202c', 'FR', '+447700900123'],
  ['(202) 555.0147', 'US', '+12025550147'],
  ['  ', 'GB', ''],
  ['020 7946 0018', 'US', 'needsCountryCode'],
  ['06 39 98 12 34', 'US', 'needsCountryCode'],
  ['020 7946 0018', undefined, 'needsCountryCode'],
  ['+44 20 79', 'GB', 'notPhone'],
  ['020 7946 0018 ext 4', 'GB', 'notPhone'],
])('the number “%s” in %s gives “%s”', (typed, region, expected) => {
  const read = parsePhone(typed, region);
  expect(read.problem ?? read.value).toBe(expected);
});

test('the API takes a spaced international number, and contacts without ids', () => {
  const client = { firmId: newId(), name: 'Harbour Café', phone: '+44 20 7946 0018' };
  const { phone, contacts } = clientSchema.parse({
    ...client,
    contacts: [{ name: 'Ada' }, { name: 'Bo', email: ' ' }],
  });
  expect(phone).toBe('+442079460018');
  expect(new Set(ids(contacts)).size).toBe(2);
  expect(clientSchema.safeParse({ ...client, phone: '020 7946 0018' }).success).toBe(false);
});

test.each([
  ['cafe', ['cafe']],
  ['priya', ['cafe']],
  ['020 7946', ['cafe']],
  ['events', ['hall']],
  ['zzz', []],
])('a search for “%s” finds %j', (query, expected) => {
  const nobody = { phone: '', email: '' };
  const tables = {
    firms: table({ studio: { name: 'Studio' }, events: { name: 'Events' } }),
    clients: table({
      cafe: {
        ...nobody,
        firmId: 'studio',
        name: 'Harbour Café',
        contacts: [{ ...nobody, name: 'Priya', phone: '+442079460018' }],
      },
      hall: { ...nobody, firmId: 'events', name: 'Mill Hall', contacts: [] },
    }),
  };
  expect(ids(searchClients(tables, query))).toEqual(expected);
});

test.each(['138 0013 8000', '11 91234 5678', '532 123 45 67', '9876543210'])(
  '“%s” is not made into a number that the device’s country cannot have',
  typed => expect(parsePhone(typed, 'US')).toEqual({ problem: 'needsCountryCode' }),
);
