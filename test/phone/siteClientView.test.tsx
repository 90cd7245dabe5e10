import { newId } from '@corkloom/core';
import { system } from '@notifee/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { isPasscodeAuthAvailable, phone } from 'react-native-keychain';
import { settle } from './renderApp';
import { MINUTE, press, SitePhone, type } from './sitePhone';

let site;

async function openClient(user = {}) {
  site = await SitePhone.create(user);
  system.allows = true;
  await site.open('notes');
  await site.writeElsewhere(
    site.creation('payments', { amount: 65_000, currency: 'GBP', dueAt: '2020-01-01' }),
  );
  expectUnlocked();
}

function expectUnlocked() {
  expect(screen.getByText('£650.00')).toBeOnTheScreen();
}

function expectLocked() {
  const everywhere = { includeHiddenElements: true };
  expect(screen.getByText('Hold to leave', everywhere)).toBeOnTheScreen();
  expect(screen.queryAllByText(/650|Slow to pay|Haggled/, everywhere)).toHaveLength(0);
  expect(screen.queryAllByDisplayValue('Slow to pay', everywhere)).toHaveLength(0);
}

async function leave(event = 'longPress') {
  fireEvent(screen.getByRole('button', { name: 'Hold to leave' }), event);
  await settle(6_000);
  await settle();
}

async function enterWithPin() {
  await press('Client view');
  type('Exit PIN', '2468');
  type('Repeat the PIN', '2468');
  await press('Open Client view');
  await screen.findByText('Hold to leave');
}

async function tryPin(pin) {
  type('Exit PIN', pin);
  await press('Unlock');
}

test('it holds against Back, a reminder, a restart and a link, until the device knows its owner', async () => {
  await openClient();
  const id = newId();
  const followUpAt = new Date(Date.now() + 5 * MINUTE).toISOString();
  await site.writeElsewhere(site.creation('visits', { summary: 'Haggled', followUpAt }, id));
  const listenForBack = jest.spyOn(BackHandler, 'addEventListener');
  await press('Client view');
  expectLocked();

  // At once, while Android would still give the secret out unasked.
  phone.heldByOwner = false;
  await leave();
  expectLocked();
  await press('Close');
  expect(listenForBack.mock.calls.some(([, handle]) => handle())).toBe(true);

  await settle(5 * MINUTE);
  expect(system.tray.get(id)).toMatchObject({ title: 'A follow-up is due', body: '' });
  await act(async () => system.tap(id));
  expectLocked();
  await site.restart({ tab: 'payments' });
  expectLocked();

  phone.heldByOwner = true;
  await leave('accessibilityAction');
  expectUnlocked();
  await site.restart({ tab: 'notes' });
  expectUnlocked();
});

test('a phone with no passcode takes a PIN, whose tries are counted across restarts', async () => {
  await openClient();
  phone.hasPasscode = false;
  // Android's unguarded cipher must be caught even if this first question misleads.
  isPasscodeAuthAvailable.mockResolvedValueOnce(true);
  await enterWithPin();
  expect(site.device.storage.values.get('client-view/lock')).not.toContain('"2468"');
  await leave();
  for (let tries = 0; tries < 5; tries += 1) await tryPin('1111');

  await site.restart();
  await leave();
  await tryPin('2468');
  expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
  await settle(6 * MINUTE);
  await tryPin('2468');
  expectUnlocked();
});

test('an account with no password gets a PIN as well, for when the passcode has gone', async () => {
  await openClient({ hasPassword: false });
  await enterWithPin();
  phone.entries.clear();
  await leave();
  expectLocked();
  await tryPin('2468');
  expectUnlocked();
});

test('with notifications denied, a follow-up that falls due says so and no more', async () => {
  await openClient();
  system.allows = false;
  const followUpAt = new Date(Date.now() + MINUTE / 2).toISOString();
  await site.writeElsewhere(site.creation('visits', { summary: 'Haggled', followUpAt }));
  await press('Client view');
  await settle(MINUTE / 2);
  expect(screen.getByText('A follow-up is due')).toBeOnTheScreen();
  expectLocked();
});

test('a lock that cannot be stored does not open, and one that cannot be read holds', async () => {
  await openClient();
  site.device.storage.isFull = true;
  await press('Client view');
  expect(screen.getByText('Client view did not open')).toBeOnTheScreen();
  await press('OK');
  site.device.storage.isFull = false;
  await press('Client view');

  site.device.storage.unreadable = /client-view/;
  site.server.tokens.clear();
  site.server.refreshTokens.clear();
  await site.restart({ tab: 'notes' });
  expect(site.app.state.session.expired).toBe(true);
  expectLocked();
  await leave();
  expect(screen.queryByLabelText('Email')).toBeNull();
  type('Password', site.user.password);
  await press('Sign in');
  await settle();
  expectUnlocked();
});

test('a later sign-in does not open on the client whose view was left', async () => {
  await openClient();
  await press('Client view');
  phone.heldByOwner = true;
  await leave();
  expectUnlocked();
  Linking.getInitialURL.mockResolvedValue(null);
  const { workspace } = site.app;
  await act(() => workspace.signOut());
  await act(() =>
    workspace.signIn('signin', { email: site.user.email, password: site.user.password }),
  );
  await settle(500);
  expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
});
