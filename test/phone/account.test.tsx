import { phoneProviderSignIn } from '@corkloom/app/src/auth/providers/phoneProviderSignIn';
import { sessionExpired } from '@corkloom/app/src/store/sessionSlice';
import { createLocalBilling } from '@corkloom/dev/app/localBilling';
import { fireEvent, screen } from '@testing-library/react-native';
import { authorize } from 'react-native-app-auth';
import { Client } from '../memory/Client';
import { MemoryDevice } from '../memory/MemoryDevice';
import { MemoryLink } from '../memory/MemoryLink';
import { MemoryServer } from '../memory/MemoryServer';
import { renderApp, settle } from './renderApp';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

/** The in-memory server, with some routes answered by the test. Each gets the body and the usual answer. */
function serverWith(routes) {
  const server = new MemoryServer();
  const usual = server.route.bind(server);
  server.route = request =>
    routes[request.path]?.(request.body, (path, body) => usual({ ...request, path, body })) ??
    usual(request);
  return server;
}

async function tap(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await settle(500);
}

async function customer() {
  const asked = [];
  const grant = (body, usual) => {
    asked.push(body?.receipt ?? 'trial');
    const planEndsAt = Number(body?.receipt.split(':')[2] ?? Date.now() + 1e9);
    return usual('/me', { plan: 'pro', planEndsAt, trialUsed: true });
  };
  const client = await Client.signIn(serverWith({ '/me/trial': grant, '/me/receipts': grant }));
  const billing = (client.services.billing = createLocalBilling(client.services.device.storage));
  return { client, billing, asked };
}

test('with a store, Upgrade shows its price, starts the trial and sells Pro', async () => {
  const { client, billing, asked } = await customer();
  await renderApp(client, 'upgrade');
  await tap('Restore purchases');
  expect(screen.getByText('The store shows no running subscription.')).toBeOnTheScreen();
  await tap('Start a free trial of 14 days');
  expect(screen.getByText('You are on Pro')).toBeOnTheScreen();
  await tap(/Subscribe for .£9\.00. a month/);
  expect(asked).toEqual(['trial', (await billing.entitlement()).receipt]);
  expect(await screen.findByText(/change or cancel your subscription/)).toBeOnTheScreen();
});

test('Retry after a purchase that did not reach the server buys nothing more', async () => {
  const { client, billing } = await customer();
  const purchase = jest.spyOn(billing, 'purchase');
  await renderApp(client, 'upgrade');
  client.link.setOnline(false);
  await tap(/Subscribe for/);
  client.link.setOnline(true);
  await tap('Retry');
  expect([purchase.mock.calls.length, client.state.session.user.plan]).toEqual([1, 'pro']);
});

test('a purchase that the server never heard of is passed on at the next start', async () => {
  const { client, billing, asked } = await customer();
  const { receipt } = await billing.purchase('pro-monthly');
  await renderApp(client);
  await settle(500);
  expect([asked, client.state.session.user.plan]).toEqual([[receipt], 'pro']);
});

test('a refused project is saved by itself once the operator raises the plan', async () => {
  const server = new MemoryServer();
  const user = server.addUser({ plan: 'pro' });
  const client = await Client.signIn(server, user);
  user.plan = 'free';
  for (const name of ['One', 'Two', 'Three', 'Four']) client.createProject(name);
  await client.sync();
  await renderApp(client);
  expect(await screen.findByText('Your plan has no room for another project.')).toBeOnTheScreen();
  await settle(500);
  expect(server.projects.size).toBe(3);
  user.plan = 'pro';
  await settle(31_000);
  await settle(500);
  expect([server.projects.size, client.state.queue]).toEqual([4, []]);
});

test('a provider’s button sends the code to the server, and backing out says nothing', async () => {
  const sent = [];
  const server = serverWith({
    '/config': () => ({ providers: [{ id: 'studio', name: 'Studio' }] }),
    '/auth/attempts': body => sent.push(body) && { ticket: 'ticket', nonce: 'nonce' },
    '/auth/signin': (body, usual) => sent.push(body) && usual('/auth/signin', server.addUser()),
  });
  const client = await new Client(new MemoryLink(server), new MemoryDevice()).start();
  client.services.providerSignIn = phoneProviderSignIn;
  await renderApp(client);
  for (const [message, isTold] of [
    ['No browser', true],
    ['User cancelled flow', false],
    ['The operation couldn’t be completed. (org.openid.appauth.general error -3.)', false],
  ]) {
    authorize.mockRejectedValueOnce(new Error(message));
    await tap('Continue with Studio');
    expect(screen.queryByText(/Something went wrong/) !== null).toBe(isTold);
  }

  authorize.mockResolvedValueOnce({ authorizationCode: 'code', codeVerifier: 'verifier' });
  await tap('Continue with Studio');
  expect(authorize.mock.lastCall).toMatchObject([
    { skipCodeExchange: true, additionalParameters: { nonce: 'nonce' } },
  ]);
  expect(sent.slice(-2)).toEqual([
    { provider: 'studio', platform: 'phone' },
    { ticket: 'ticket', providerToken: 'code', codeVerifier: 'verifier', locale: 'en' },
  ]);
  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});

test('a device whose session has ended can be cleared, after a word about what is unsent', async () => {
  const server = new MemoryServer();
  const client = await Client.signIn(server);
  await client.setOnline(false);
  client.createProject();
  client.workspace.store.dispatch(sessionExpired());
  await client.restart();
  await renderApp(client);
  await tap('Sign out');
  expect(screen.getByText(/^1 change/)).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await settle(1000);
  const keys = await client.services.device.storage.getAllKeys();
  expect(keys.filter(key => /^(records|queue)\//.test(key))).toEqual([]);
});
