import { CLIENT_RECORDS } from '@corkloom/app/src/store/recordsSlice';
import { LIGHT_COLORS } from '@corkloom/app/src/theme/colors';
import { creation, DAY_MS, deletion, localDay, newId, update } from '@corkloom/core';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';
import { renderApp, settle } from './renderApp';

const [firmId, clientId] = [newId(), newId()];
const payment = (description, amount, days) =>
  creation('payments', newId(), {
    clientId,
    description,
    amount,
    currency: 'GBP',
    dueAt: localDay(Date.now() + days * DAY_MS),
  });
const total = () => within(screen.getByLabelText('Total owed'));

async function tap(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle(500);
}

async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await settle();
  }
}

async function openClient(tab, ...operations) {
  const owner = await Client.signIn(new MemoryServer());
  owner.write(
    CLIENT_RECORDS,
    creation('firms', firmId, { name: 'Studio' }),
    creation('clients', clientId, { firmId, name: 'Harbour Café' }),
    ...operations,
  );
  await owner.sync();
  await renderApp(owner, `clients/${clientId}?tab=${tab}`);
  return owner;
}

test('acceptance 4: a payment due last week is red, and is in the total owed', async () => {
  await openClient('payments', payment('Menu design', 65000, -7), payment('Shop sign', 150000, 21));
  expect(screen.getByText('£650.00')).toHaveStyle({ color: LIGHT_COLORS.red });
  expect(screen.getByText(/^Overdue by \d days$/)).toBeOnTheScreen();
  expect(screen.getByText('£1,500.00')).toHaveStyle({ color: LIGHT_COLORS.text });
  expect(total().getByText('£2,150.00')).toBeOnTheScreen();

  await tap('checkbox', 'Paid: Menu design');
  expect(total().getByText('£1,500.00')).toBeOnTheScreen();
  await tap('button', 'Undo');
  expect(total().getByText('£2,150.00')).toBeOnTheScreen();
});

test('an unclear amount is not saved until its question is answered', async () => {
  const owner = await openClient('payments', payment('Shop sign', 100, 21));
  const amounts = () =>
    Object.values(owner.tables(CLIENT_RECORDS).payments).map(({ amount }) => amount);
  await tap('button', 'Add a payment');
  await fill({ Amount: '1.500' });
  await tap('button', 'Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/thousands or decimals/);
  expect(amounts()).toEqual([100]);

  await tap('button', '£1,500.00');
  await tap('button', 'Save');
  expect(amounts()).toEqual([100, 150000]);
});

test('a form keeps what another device did meanwhile, and says if its record has gone', async () => {
  const sign = payment('Shop sign', 100, 21);
  const owner = await openClient('payments', sign);
  await tap('button', /^Shop sign/);
  act(
    () => void owner.write(CLIENT_RECORDS, update('payments', sign.id, { paidAt: '2027-01-02' })),
  );
  await fill({ Description: 'Door sign' });
  await tap('button', 'Save');
  expect(owner.tables(CLIENT_RECORDS).payments[sign.id]).toMatchObject({
    description: 'Door sign',
    paidAt: '2027-01-02',
  });

  await tap('button', /^Door sign/);
  act(() => void owner.write(CLIENT_RECORDS, deletion('payments', sign.id)));
  await fill({ Description: 'Gate sign' });
  await tap('button', 'Save');
  expect(screen.getByText('It has been deleted.')).toBeOnTheScreen();
});

const elsewhere = ({ link, state }, operation) =>
  link.server.commit(state.session.user.id, null, [operation]);

test('a form’s words go to Not saved if its client is deleted, but not if it is saved or discarded', async () => {
  const owner = await openClient('payments', payment('Shop sign', 100, 21));
  await tap('button', 'Add a payment');
  await fill({ Description: 'Saved', Amount: '12' });
  await tap('button', 'Save');
  await tap('button', 'Add a payment');
  await fill({ Description: 'Discarded' });
  await tap('button', 'Close');
  await tap('button', 'Discard');
  await tap('button', 'Add a payment');
  await fill({ Description: 'Awning', Amount: '80.5' });
  expect(owner.notSavedWords).toEqual([]);

  elsewhere(owner, deletion('clients', clientId));
  await tap('button', '1 change not saved');
  expect(screen.getByText('Harbour Café · New payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await tap('button', 'Copy');
  expect(owner.device.clipboardText).toBe('Awning\n80.5');
});

test('a form’s words outlast a session that expires under it', async () => {
  const owner = await openClient('contacts');
  await tap('button', 'Add a contact');
  await fill({ Name: 'Priya' });
  const { tokens, refreshTokens, users } = owner.link.server;
  for (const known of [tokens, refreshTokens]) known.clear();
  await act(() => owner.sync());
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  await act(() => owner.workspace.signIn('signin', [...users.values()][0]));
  await settle();
  expect(owner.notSavedWords).toEqual([['Harbour Café · New contact', 'Priya']]);
});

test('a record of a deleted client offers Retry only once that client is back', async () => {
  const owner = await openClient('payments');
  await act(async () => {
    await owner.setOnline(false);
    owner.write(CLIENT_RECORDS, payment('Shop sign', 100, 21));
    elsewhere(owner, deletion('clients', clientId));
    await owner.setOnline(true);
  });
  await tap('button', '1 change not saved');
  expect(screen.getByText(/^What it belongs to was deleted/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

  elsewhere(owner, creation('clients', clientId, { firmId, name: 'Harbour Café' }));
  await tap('button', 'Retry');
  expect(Object.values(owner.tables(CLIENT_RECORDS).payments)).toMatchObject([
    { description: 'Shop sign' },
  ]);
  expect(owner.state.queue).toEqual([]);
});

test('a promise is missed by itself when its time passes', async () => {
  const dueAt = new Date(Date.now() + 5 * 60_000).toISOString();
  await openClient('promises', creation('promises', newId(), { clientId, text: 'Proof', dueAt }));
  expect(screen.getByText(/^Due ·/)).toBeOnTheScreen();
  await settle(6 * 60_000);
  expect(screen.getByText(/^Missed ·/)).toHaveStyle({ color: LIGHT_COLORS.red });
});

test('a local number in Arabic digits is stored with its country, and can be called', async () => {
  await openClient('contacts');
  Linking.openURL.mockResolvedValue();
  await tap('button', 'Add a contact');
  await fill({ Name: 'Priya', Phone: '(٢٠٢) ٥٥٥-٠١٤٧' });
  await tap('button', 'Save');
  fireEvent.press(screen.getAllByRole('button', { name: 'Call Priya' })[0]);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550147');
});
