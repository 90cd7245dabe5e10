import { Presence } from '@corkloom/app/src/api/Presence';
import { NO_ACTIVITY } from '@corkloom/core';
import fc from 'fast-check';

const peer = (id, projectId = 'plan') => ({ id, projectId, userId: id, ...NO_ACTIVITY });
const pointingAt = x => ({ cursor: { x, y: 0 }, editingId: null });

function attending() {
  const [presence, sent] = [new Presence(), []];
  const join = () =>
    presence.joined('plan', (event, body) => sent.push({ event, body, at: Date.now() }));
  const leave = presence.attend('plan');
  join();
  return { presence, sent, join, leave, events: () => sent.map(({ event }) => event) };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('alone it sends no activity and keeps no timer', () => {
  const { presence, events } = attending();
  presence.heard(peer('ines', 'another project'));
  presence.act(pointingAt(1));
  expect([events(), jest.getTimerCount()]).toEqual([['presence:enter'], 0]);
  presence.heard(peer('ines'));
  expect(events()).toEqual(['presence:enter', 'presence:act']);
});

test('however a pointer moves, messages are 50 ms apart and the last position is sent', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(120), { minLength: 1, maxLength: 60 }), pauses => {
      const { presence, sent, leave } = attending();
      presence.heard(peer('ines'));
      pauses.forEach((pause, x) => {
        presence.act(pointingAt(x));
        jest.advanceTimersByTime(pause);
      });
      jest.advanceTimersByTime(50);
      const acts = sent.slice(1);
      leave();
      expect(acts.at(-1).body).toEqual(pointingAt(pauses.length - 1));
      expect(acts.slice(1).filter(({ at }, before) => at - acts[before].at < 50)).toEqual([]);
    }),
    { seed: 5 },
  );
});

test('a lost connection empties the list, and the next one enters again', () => {
  const { presence, events, join, leave } = attending();
  presence.heard(peer('ines'));
  presence.disconnected();
  expect(presence.getPeers()).toEqual([]);
  join();
  leave();
  expect(events()).toEqual(['presence:enter', 'presence:enter', 'presence:leave']);
});

test('someone who misses a roll call is gone', () => {
  const { presence } = attending();
  for (const id of ['ines', 'omar']) presence.heard(peer(id));
  jest.advanceTimersByTime(30_000);
  presence.heard(peer('omar'));
  jest.advanceTimersByTime(30_000);
  expect(presence.getPeers()).toEqual([peer('omar')]);
});
