import {
  creation,
  deletion,
  EMPTY_TABLES,
  invertChanges,
  newId,
  update,
  withChanges,
} from '@corkloom/core';
import { selectNotSaved, selectUnsent } from '@corkloom/app/src/store/selectors';
import fc from 'fast-check';
import { CLIENT_ACTIONS, ClientWork } from './ClientWork';

const ACTIONS = [
  'add',
  'type',
  'type',
  'type',
  'count',
  'count',
  'tick',
  'move',
  'join',
  'delete',
  'undo',
  'offline',
  'online',
  'online',
  'restart',
  'loseRequest',
  'loseAnswer',
  'repeatRequest',
  'muddleEvents',
  ...CLIENT_ACTIONS,
];
const ROWS = 40;

export const script = fc.array(
  fc.record({
    device: fc.nat(2),
    action: fc.constantFrom(...ACTIONS),
    pick: fc.nat(),
    pauses: fc.nat(3),
  }),
  { minLength: 60, maxLength: 110, size: 'max' },
);

const FAULTS = {
  loseRequest: async () => Promise.reject(new Error('Lost on the way there')),
  loseAnswer: async (_request, handle) =>
    Promise.resolve(handle()).then(() => Promise.reject(new Error('Lost on the way back'))),
  repeatRequest: async (_request, handle) => Promise.resolve(handle()).then(handle),
};

/** Loses one event, holds one back until after the next, and repeats that one. */
function muddleEvents({ realtime }) {
  const { carry } = realtime;
  const held = [];
  realtime.carry = deliver => {
    if (held.push(deliver) < 3) return;
    realtime.carry = carry;
    for (const position of [2, 1, 2]) carry(held[position]);
  };
}

/** Plays a script on three devices of one account, then checks that they agree and that nothing was lost. */
export async function play(clients, steps) {
  const projectId = clients[0].createProject();
  const [counterId, listId] = [newId(), newId()];
  const items = Array.from({ length: ROWS }, (_, row) => ({
    id: `row-${row}`,
    text: 'Task',
    done: false,
  }));
  clients[0].write(
    projectId,
    creation('cards', counterId, { kind: 'counter' }),
    creation('cards', listId, { kind: 'checklist', content: { items } }),
  );
  const clientWork = new ClientWork(clients[0]);
  await settle(clients);

  const expected = { count: 0, ticked: new Set(), words: [], deletedIds: new Set() };
  const undoable = clients.map(() => []);

  for (const [turn, { device, action, pick, pauses }] of steps.entries()) {
    const client = clients[device];
    const { cards } = client.tables(projectId);
    const notes = Object.values(cards)
      .filter(({ kind }) => kind === 'note')
      .sort((a, b) => a.z - b.z);
    const [note, other] = [notes[pick % notes.length], notes[(pick >> 8) % notes.length]];
    // Each device's clock is wrong in its own way.
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + (device - 1) * 86_400_000);
    const write = (...operations) => client.write(projectId, ...operations);
    const retype = (id, change) =>
      write(update('cards', id, { content: { ...cards[id].content, ...change } }));

    if (CLIENT_ACTIONS.includes(action)) {
      clientWork.act(client, action, pick, turn);
    } else if (action === 'add') {
      const id = newId();
      if (write(creation('cards', id, { z: turn, content: { text: `<${turn}>` } })).ok)
        expected.words.push({ id, word: `<${turn}>` });
    } else if (action === 'count') {
      retype(counterId, { count: cards[counterId].content.count + 1 });
      expected.count += 1;
    } else if (action === 'tick') {
      const rowId = `row-${pick % ROWS}`;
      retype(listId, {
        items: cards[listId].content.items.map(item =>
          item.id === rowId ? { ...item, done: true } : item,
        ),
      });
      expected.ticked.add(rowId);
    } else if (action === 'type' && note) {
      retype(note.id, { text: `${note.content.text}<${turn}>` });
      expected.words.push({ id: note.id, word: `<${turn}>` });
    } else if (action === 'undo' && undoable[device].length > 0) {
      write(...undoable[device].pop());
    } else if (['move', 'join', 'delete'].includes(action) && note) {
      const { before, changes = [] } = write(
        {
          move: update('cards', note.id, { x: turn }),
          join: creation('arrows', newId(), { fromCardId: note.id, toCardId: other.id }),
          delete: deletion('cards', note.id),
        }[action],
      );
      undoable[device].push(invertChanges(before, changes));
      if (action === 'delete') expected.deletedIds.add(note.id);
    }
    clock.mockRestore();

    if (action === 'offline' || action === 'online') client.link.setOnline(action === 'online');
    if (action === 'restart') await client.restart();
    if (action === 'muddleEvents') muddleEvents(client.link);
    if (action in FAULTS) client.link.onNextWrite(FAULTS[action]);
    for (let pause = 0; pause < pauses; pause += 1) await new Promise(setImmediate);
  }

  await settle(clients);
  const { changes } = await clients[0].workspace.api.request({
    url: `/projects/${projectId}/changes`,
  });
  const truth = withChanges(EMPTY_TABLES, changes);
  for (const client of clients) expect(client.tables(projectId)).toEqual(truth);

  expect(truth.cards[counterId].content.count).toBe(expected.count);
  expect(
    new Set(truth.cards[listId].content.items.filter(({ done }) => done).map(({ id }) => id)),
  ).toEqual(expected.ticked);
  expect(
    Object.values(truth.arrows).filter(
      ({ fromCardId, toCardId }) => !truth.cards[fromCardId] || !truth.cards[toCardId],
    ),
  ).toEqual([]);
  // A word is on its card, kept there as replaced, or in Not saved, unless someone deleted the card.
  const recoverable = JSON.stringify([
    truth.cards,
    clients.map(client => selectNotSaved(client.state)),
  ]);
  expect(
    expected.words.filter(
      ({ id, word }) => !expected.deletedIds.has(id) && !recoverable.includes(word),
    ),
  ).toEqual([]);
  await clientWork.check(clients);
  await Promise.all(clients.map(client => client.close()));
}

async function settle(clients) {
  do {
    for (const client of clients) await client.setOnline(true);
  } while (clients.some(client => selectUnsent(client.state).length > 0));
  for (const client of clients) await client.sync();
}
