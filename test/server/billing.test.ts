import { newId, PLAN_LIMITS } from '@corkloom/core';
import { createLocalBilling } from '@corkloom/dev/app/localBilling';
import { localVerifier } from '@corkloom/dev/server/localVerifier';
import { MemoryDevice } from '../memory/MemoryDevice';
import { DAY, INVALID, moveClock, overLimit, refusal, tally, together, useServer } from './harness';

const server = useServer({}, { receiptVerifier: localVerifier });
const NO_TRIAL = refusal(409, 'trial_unavailable');
const receiptUntil = (endsAt, id = newId()) => `local:${id}:${endsAt}`;
const redeem = (person, receipt) => person.call('POST', '/me/receipts', { receipt });
const endPlan = ({ user }) =>
  server.sql('update users set plan_ends_at = $1 where id = $2', [Date.now(), user.id]);

test('the trial is granted once, however many ask at a time', async () => {
  const robin = await server.person();
  moveClock(0);
  expect(tally(await together(8, () => robin.call('POST', '/me/trial')))).toEqual({
    200: 1,
    409: 7,
  });
  expect(await robin.api('GET', '/me')).toMatchObject({
    plan: 'pro',
    planEndsAt: Date.now() + 14 * DAY,
    trialUsed: true,
    limits: PLAN_LIMITS.pro,
  });
  await endPlan(robin);
  expect(await robin.call('POST', '/me/trial')).toMatchObject(NO_TRIAL);
});

test('neither a trial nor a receipt shortens a plan', async () => {
  const robin = await server.person({ plan: 'pro' });
  expect(await robin.call('POST', '/me/trial')).toMatchObject(NO_TRIAL);
  expect((await redeem(robin, receiptUntil(Date.now() + DAY))).body).toMatchObject({
    planEndsAt: null,
    trialUsed: false,
  });

  const sam = await server.person();
  const [id, first, renewed] = [newId(), Date.now() + 30 * DAY, Date.now() + 60 * DAY];
  expect((await redeem(sam, receiptUntil(first, id))).body.planEndsAt).toBe(first);
  expect((await redeem(sam, receiptUntil(renewed, id))).body.planEndsAt).toBe(renewed);
  expect((await redeem(sam, receiptUntil(first, id))).body.planEndsAt).toBe(renewed);
});

test('a purchase from the local store pays for one account', async () => {
  const billing = createLocalBilling(new MemoryDevice().openTab().storage);
  const [{ id }] = await billing.getPlans();
  const { receipt, endsAt } = await billing.purchase(id);
  expect(await billing.restore()).toEqual({ plan: 'pro', receipt, endsAt });
  const people = await together(3, () => server.person());
  const answers = await Promise.all(people.map(person => redeem(person, receipt)));
  expect(answers.map(({ body }) => body.code ?? body.planEndsAt).sort()).toEqual([
    endsAt,
    'receipt_taken',
    'receipt_taken',
  ]);
});

test('a receipt that is unknown or has run out changes nothing', async () => {
  const robin = await server.person();
  for (const receipt of ['made up', receiptUntil(Date.now() - 1)])
    expect(await redeem(robin, receipt)).toMatchObject(refusal(400, 'receipt_refused'));
  expect(await redeem(robin, { plan: 'pro' })).toMatchObject(INVALID);
  expect((await robin.api('GET', '/me')).plan).toBe('free');
});

test('when a plan ends, work and collaborators stay, and only growth stops', async () => {
  const [robin, ines] = await together(2, () => server.person());
  await robin.api('POST', '/me/trial');
  await together(3, () => robin.newProject());
  await robin.shareWith(ines);
  const card = await robin.add('cards', { x: 0, y: 0 });
  await endPlan(robin);
  expect(await robin.api('GET', '/projects')).toHaveLength(4);
  expect((await ines.api('PATCH', `/cards/${card.id}`, { x: 40 })).x).toBe(40);
  expect(await robin.call('POST', '/projects', { name: 'Fifth' })).toMatchObject(
    overLimit('projects'),
  );
});
