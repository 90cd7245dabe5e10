import {
  CLIENT_RECORDS,
  creation,
  deletion,
  EMPTY_TABLES,
  newId,
  PLAN_LIMITS,
  update,
  withChanges,
} from '@corkloom/core';
import { selectNotSaved } from '@corkloom/app/src/store/selectors';

export const CLIENT_ACTIONS = [
  'addClient',
  'note',
  'note',
  'bill',
  'visit',
  'changeFirm',
  'dropClient',
];

/** The simulation's work on client records. One firm starts a client short of its limit. */
export class ClientWork {
  private readonly firmIds = [newId(), newId()];
  private readonly words = [];
  private readonly droppedIds = new Set();

  constructor(device) {
    device.write(
      CLIENT_RECORDS,
      ...this.firmIds.map(id => creation('firms', id, { name: 'Firm' })),
      ...Array.from({ length: PLAN_LIMITS.free.clients - 1 }, (_, n) =>
        creation('clients', newId(), { firmId: this.firmIds[0], name: `Client ${n}` }),
      ),
    );
  }

  act(device, action, pick, turn) {
    const word = `<${turn}>`;
    const firmId = this.firmIds[turn % 2];
    // Few clients get all the work, new ones first, so that devices collide.
    const { id, notes } =
      Object.values(device.tables(CLIENT_RECORDS).clients).sort((a, b) =>
        a.name < b.name ? -1 : 1,
      )[pick % 3] ?? {};
    if (!id) return;
    const operation = {
      addClient: creation('clients', newId(), { firmId, name: word }),
      note: update('clients', id, { notes: notes + word }),
      bill: creation('payments', newId(), {
        clientId: id,
        description: word,
        amount: 100,
        currency: 'EUR',
        dueAt: '2027-03-01',
      }),
      visit: creation('visits', newId(), { clientId: id, summary: word }),
      changeFirm: update('clients', id, { firmId }),
      dropClient: deletion('clients', id),
    }[action];
    const { ok } = device.write(CLIENT_RECORDS, operation);
    if (action === 'dropClient') this.droppedIds.add(id);
    else if (ok && action !== 'changeFirm')
      this.words.push({ id: action === 'addClient' ? operation.id : id, word });
  }

  async check(devices) {
    const { changes } = await devices[0].workspace.api.request({ url: '/changes' });
    const truth = withChanges(EMPTY_TABLES, changes);
    for (const device of devices) expect(device.tables(CLIENT_RECORDS)).toEqual(truth);

    expect(
      changes.filter(({ record }) => record.clientId && !truth.clients[record.clientId]),
    ).toEqual([]);
    for (const id of this.firmIds) {
      const inFirm = changes.filter(({ record }) => record.firmId === id);
      expect(inFirm.length).toBeLessThanOrEqual(PLAN_LIMITS.free.clients);
    }
    const recoverable = JSON.stringify([truth, devices.map(({ state }) => selectNotSaved(state))]);
    expect(
      this.words.filter(({ id, word }) => !this.droppedIds.has(id) && !recoverable.includes(word)),
    ).toEqual([]);
  }
}
