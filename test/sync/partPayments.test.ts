import { CLIENT_RECORDS, creation, newId, partPayment } from '@corkloom/core';
import { selectNotSaved } from '@corkloom/app/src/store/selectors';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';

test.each([
  { parts: [300, 200], amounts: [200, 300, 500], notSaved: 0 },
  { parts: [700, 600], amounts: [300, 700], notSaved: 1 },
])(
  'parts of $parts from two offline devices never change the total of 1000',
  async ({ parts, amounts, notSaved }) => {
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
      const payment = device.tables(CLIENT_RECORDS).payments[id];
      device.write(CLIENT_RECORDS, ...partPayment(payment, parts[position], '2027-06-02'));
    }
    for (const device of devices) await device.setOnline(true);

    const payments = Object.values(devices[1].tables(CLIENT_RECORDS).payments);
    expect(payments.map(({ amount }) => amount).sort()).toEqual(amounts);
    expect(selectNotSaved(devices[1].state)).toHaveLength(notSaved);
  },
);
