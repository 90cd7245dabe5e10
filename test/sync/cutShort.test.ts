import { CLIENT_RECORDS, creation, newId } from '@corkloom/core';
import { selectIsSignedIn, selectProjects } from '@corkloom/app/src/store/selectors';
import fc from 'fast-check';
import { Client } from '../memory/Client';
import { MemoryDevice } from '../memory/MemoryDevice';
import { MemoryLink } from '../memory/MemoryLink';
import { MemoryServer } from '../memory/MemoryServer';

/** Gives, for each write to the device, the device as it would be had the app been killed right after. */
function recordStates(device, delays) {
  const states = [];
  let writes = 0;
  for (const method of ['setMany', 'removeMany']) {
    const write = device.storage[method].bind(device.storage);
    device.storage[method] = async entries => {
      for (let wait = delays[writes++ % delays.length]; wait > 0; wait--)
        await new Promise(setImmediate);
      await write(entries);
      const copy = Object.assign(new MemoryDevice(), { tokens: device.tokens });
      for (const [key, value] of device.storage.values) copy.storage.values.set(key, value);
      states.push(copy);
    };
  }
  return states;
}

const DELAYS = fc.sample(fc.array(fc.nat(3), { minLength: 7 }), { seed: 11, numRuns: 6 });

it.each(DELAYS.map(delays => [delays]))(
  'starts whole if killed at any write of signing in, changing account and signing out (%#)',
  async delays => {
    const server = new MemoryServer();
    const robin = Object.assign(server.addUser(), { theme: 'dark' });
    const sam = Object.assign(server.addUser(), { theme: 'light' });
    const device = new MemoryDevice();
    const states = recordStates(device, delays);
    const client = await new Client(new MemoryLink(server), device).start();
    for (const { id, email, password } of [robin, sam]) {
      await client.workspace.signIn('signin', { email, password });
      client.createProject(id);
      client.write(CLIENT_RECORDS, creation('firms', newId(), { name: 'Private firm' }));
      await client.sync();
      await client.workspace.flush();
      if (id === sam.id) break;
      server.tokens.clear();
      server.refreshTokens.clear();
      await client.sync();
    }
    await client.workspace.signOut();

    const owners = new Set();
    for (const state of states) {
      const link = new MemoryLink(server);
      link.setOnline(false);
      const restarted = await new Client(link, state).start();
      const { session, preferences, records } = restarted.state;
      owners.add(session.user?.id);
      if (session.user) expect(preferences.theme).toBe(session.user.theme);
      else expect(JSON.stringify(records)).not.toContain('Private firm');
      for (const { name } of selectProjects(restarted.state)) expect(name).toBe(session.user?.id);
    }
    expect(owners).toEqual(new Set([robin.id, sam.id, undefined]));
  },
);

it('shows a sign-in only once it is stored', async () => {
  const server = new MemoryServer();
  const { email, password } = server.addUser();
  const device = new MemoryDevice();
  recordStates(device, [2]);
  const { workspace } = await new Client(new MemoryLink(server), device).start();
  const storedWhileShown = new Set();
  workspace.store.subscribe(() => {
    if (selectIsSignedIn(workspace.store.getState()))
      storedWhileShown.add(device.storage.values.has('session/user'));
  });
  await workspace.signIn('signin', { email, password });
  expect([...storedWhileShown]).toEqual([true]);
});
