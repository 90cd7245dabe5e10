import fc from 'fast-check';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';
import { createAccount } from '../support/accounts';
import { startServer } from '../support/startServer';
import { deviceAt } from './RealLink';
import { play, script } from './simulation';

const runs = (variable, usual) => ({
  seed: 20270108,
  endOnFailure: true,
  numRuns: Number(process.env[variable] ?? usual),
});
const three = make => Promise.all([make(), make(), make()]);
const PATIENCE_MS = 900_000;

it(
  'three devices converge and lose nothing, on the in-memory server',
  () =>
    fc.assert(
      fc.asyncProperty(script, async steps => {
        const server = new MemoryServer();
        const user = server.addUser();
        await play(await three(() => Client.signIn(server, user)), steps);
      }),
      runs('SEEDS', 60),
    ),
  PATIENCE_MS,
);

it(
  'three devices converge and lose nothing, on the real server',
  async () => {
    const mails = [];
    const server = await startServer({ mailer: { send: async mail => mails.push(mail) } });
    const property = fc.asyncProperty(script, async steps => {
      const { email } = await createAccount({ ...server, mails });
      await play(await three(() => deviceAt(server.url, email)), steps);
    });
    await fc.assert(property, runs('REAL_SEEDS', 4)).finally(() => server.stop());
  },
  PATIENCE_MS,
);
