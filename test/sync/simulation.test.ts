import fc from 'fast-check';
import { Client } from '../memory/Client';
import { MemoryDevice } from '../memory/MemoryDevice';
import { MemoryServer } from '../memory/MemoryServer';
import { createAccount, PASSWORD } from '../support/accounts';
import { startServer } from '../support/startServer';
import { RealLink } from './RealLink';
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
      const signIn = async () => {
        const client = await new Client(new RealLink(server.url), new MemoryDevice()).start();
        await client.workspace.signIn('signin', { email, password: PASSWORD });
        return client;
      };
      await play(await three(signIn), steps);
    });
    await fc.assert(property, runs('REAL_SEEDS', 4)).finally(() => server.stop());
  },
  PATIENCE_MS,
);
