import { setTimeout as sleep } from 'node:timers/promises';
import { localVerifier } from '@corkloom/dev/server/localVerifier';
import { RealtimeGateway } from '@corkloom/server/src/realtime/realtime.gateway';
import { Client } from 'pg';
import { startProvider } from '../support/startProvider';
import { routesLeftOut, Tour } from '../support/Tour';
import { useServer } from './harness';

const FEW = { projects: 3, elements: 12, firms: 2, clients: 3 };
const MANY = { projects: 9, elements: 300, firms: 5, clients: 30 };
/** Longer than commits wait for the other processes. */
const SETTLING_MS = 25;

let provider;
const providers = [];
beforeAll(async () =>
  providers.push((provider = await startProvider('http://localhost')).settings),
);
afterAll(() => provider.stop());
const server = useServer({}, { providers, receiptVerifier: localVerifier });

async function countsAt(size) {
  const statements = jest.spyOn(Client.prototype, 'query');
  // Counted apart, since one takes a second statement when it is too long for a NOTIFY.
  const messages = jest.spyOn(server.app.get(RealtimeGateway).server.sockets.adapter, 'doPublish');
  const counts = {};
  await new Tour(server, size, async (stop, call) => {
    await sleep(SETTLING_MS);
    jest.clearAllMocks();
    const answer = await call();
    await sleep(SETTLING_MS);
    counts[stop] = {
      statements: statements.mock.calls.filter(
        ([query]) => !/pg_notify|socket_io/.test(query.text ?? query),
      ).length,
      // A heartbeat has no data.
      messages: messages.mock.calls.filter(([{ data }]) => data).length,
    };
    return answer;
  }).run(1);
  return counts;
}

test('no route or socket event runs more statements for many rows than for few', async () => {
  const few = await countsAt(FEW);
  expect(routesLeftOut(Object.keys(few))).toEqual([]);
  expect(few['POST /projects/{id}/batch, changing one']).toEqual({ statements: 6, messages: 1 });
  expect(await countsAt(MANY)).toEqual(few);
}, 180_000);
