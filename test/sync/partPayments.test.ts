import { CLIENT_RECORDS, creation, newId, partPayment, update } from '@corkloom/core';
import { selectNotSaved } from '@corkloom/app/src/store/selectors';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';

/** Two offline devices that each show a payment of 1000. Each step gives one device's writes. */
async function afterOfflineEdits(...steps) {
  const server = new MemoryServer();
  const user = server.addUser();
  const devices = [await Client.signIn(server, user), await Client.signIn(server, user)];
  const [firmId, clientId, id] = [newId(), newId(), newId()];
  devices[0].write(
    CLIENT_RECORDS,
    creation('firms', firmId, { name: 'Studio' }),
    creation('clients', clientId, { firmId, name: 'Café' }),
    creation('payments', id, { clientId, amount: 1000, currency: 'GBP', dueAt: '2027-06-01' }),
  );
  for (const device of devices) await device.sync();

  for (const [position, device] of devices.entries()) {
    await device.setOnline(false);
    for (const edit of steps[position])
      device.write(CLIENT_RECORDS, ...edit(device.tables(CLIENT_RECORDS).payments[id]));
  }
  for (const device of devices) await device.setOnline(true);

  return {
    payments: Object.values(devices[1].tables(CLIENT_RECORDS).payments)
      .map(({ amount, currency, paidAt }) => `${amount} ${currency} ${paidAt ? 'paid' : 'owed'}`)
      .sort(),
    notSaved: selectNotSaved(devices[1].state).map(([{ refusal }]) => refusal.code),
  };
}

const pay = part => payment => partPayment(payment, part, '2027-06-02');
const correct = fields => payment => [update('payments', payment.id, fields)];

test.each([
  [
    'two parts add up',
    [pay(300)],
    [pay(200)],
    ['200 GBP paid', '300 GBP paid', '500 GBP owed'],
    [],
  ],
  [
    'a part that no longer fits waits',
    [pay(700)],
    [pay(600)],
    ['300 GBP owed', '700 GBP paid'],
    ['changed'],
  ],
  [
    'a part comes off a raised amount',
    [correct({ amount: 1500 })],
    [pay(300)],
    ['1200 GBP owed', '300 GBP paid'],
    [],
  ],
  [
    'pounds do not come off yen',
    [correct({ amount: 20000, currency: 'JPY' })],
    [pay(300)],
    ['20000 JPY owed'],
    ['changed'],
  ],
  [
    'the old amount does not settle a raised one',
    [correct({ amount: 1500 })],
    [pay(1000)],
    ['1500 GBP owed'],
    ['changed'],
  ],
  [
    'nor does it in two parts',
    [correct({ amount: 1500 })],
    [pay(300), pay(700)],
    ['1200 GBP owed', '300 GBP paid'],
    ['changed'],
  ],
  [
    'with no other change, parts settle it',
    [],
    [pay(300), pay(700)],
    ['300 GBP paid', '700 GBP paid'],
    [],
  ],
])('from two offline devices, %s', async (_name, first, second, payments, notSaved) => {
  expect(await afterOfflineEdits(first, second)).toEqual({ payments, notSaved });
});
