import { CLIENT_RECORDS, creation, deletion, newId, signing, update } from '@corkloom/core';
import {
  selectIsLoaded,
  selectNotSaved,
  selectPendingIds,
  selectUnsent,
} from '@corkloom/app/src/store/selectors';
import { Client } from '../memory/Client';
import { chosenFile, MemoryFileServer } from '../memory/MemoryFiles';

let server, user, device, firm, ada;
const write = (...operations) => device.write(CLIENT_RECORDS, ...operations);
const elsewhere = (...operations) => server.commit(user.id, null, operations);
const onServer = () => server.accounts.get(user.id).tables;
const client = (name, firmId = firm.id) => creation('clients', newId(), { firmId, name });
const many = (count, make) => Array.from({ length: count }, make);
const withFile = (clientId, naming) =>
  device.workspace.files.add({ clientId }, chosenFile(), path => write(naming(path)).ok);
const photograph = clientId =>
  withFile(clientId, beforePath => creation('photo-pairs', newId(), { clientId, beforePath }));

async function reconnect() {
  do await device.setOnline(true).then(() => new Promise(setImmediate));
  while (selectUnsent(device.state).length > 0);
}

beforeEach(async () => {
  server = new MemoryFileServer();
  user = server.addUser();
  firm = creation('firms', newId(), { name: 'Vale Joinery' });
  ada = client('Ada');
  elsewhere(firm, ada);
  device = await Client.signIn(server, user);
  device.device.folders.link = device.link;
  await device.setOnline(false);
});

it('count as loaded only once fetched, even when there are none', async () => {
  const { state } = await Client.signIn(server);
  expect(selectIsLoaded(state, CLIENT_RECORDS)).toBe(true);
  expect(selectIsLoaded({ ...state, records: {} }, CLIENT_RECORDS)).toBe(false);
});

it('arrive live, without a request', async () => {
  await reconnect();
  device.link.requests = [];
  elsewhere(update('clients', ada.id, { name: 'Ada King' }));
  await new Promise(setImmediate);
  expect([device.tables(CLIENT_RECORDS), device.link.requests]).toEqual([onServer(), []]);
});

it('stay on the device while it catches up, which asks only for what is new', async () => {
  const seen = new Set();
  const { cursor } = device.state.records[CLIENT_RECORDS];
  device.workspace.store.subscribe(() => seen.add(device.tables(CLIENT_RECORDS).clients));
  await reconnect();
  expect([...seen]).toEqual([onServer().clients]);
  expect(device.link.requests.findLast(({ path }) => path === '/changes').query).toEqual({
    since: cursor,
  });
});

it('send a photo of a client made offline after that client, across a restart', async () => {
  const bo = client('Bo');
  write(bo);
  await photograph(bo.id);
  await device.restart();
  await reconnect();
  expect(Object.values(onServer()['photo-pairs'])).toMatchObject([{ clientId: bo.id }]);
  expect(device.state.queue).toEqual([]);
});

it('keep a firm’s deletion behind the uploads of its clients', async () => {
  await photograph(ada.id);
  write(deletion('firms', firm.id));
  await reconnect();
  expect([onServer().clients, device.state.queue]).toEqual([{}, []]);
});

it('mark a client and its firm Pending for any of its records', async () => {
  const visit = creation('visits', newId(), { clientId: ada.id });
  write(visit, client('Bo'));
  await reconnect();
  await device.setOnline(false);
  write(deletion('visits', visit.id));
  expect(selectPendingIds(device.state)).toEqual(new Set([visit.id, ada.id, firm.id]));
});

it('are held to the limits on the device, queued ones included', () => {
  const [second, third, fourth] = many(3, () => creation('firms', newId(), { name: 'More' }));
  const outsider = client('Cy', second.id);
  expect(write(second, third, outsider, ...many(9, () => client('Bo'))).ok).toBe(true);
  const refused = [fourth, client('Bo'), update('clients', outsider.id, { firmId: firm.id })];
  expect(refused.map(operation => write(operation).refusal.body.limit)).toEqual([
    'firms',
    'clients',
    'clients',
  ]);
  expect(device.state.status.limitHit).toMatchObject({ limit: 'clients', projectId: undefined });
});

it('wait in Not saved under the client’s name, with all that was entered', async () => {
  const bo = client('Bo');
  const clientId = bo.id;
  const contacts = [{ id: 'a', name: 'Di', role: 'Site', phone: '+441632960123' }];
  write(bo);
  write(update('clients', clientId, { notes: 'Gate code 12', contacts }));
  write(
    creation('payments', newId(), {
      clientId,
      amount: 123450,
      currency: 'USD',
      dueAt: '2027-03-01',
    }),
  );
  write(creation('visits', newId(), { clientId, summary: 'Measured' }));
  write(creation('agreements', newId(), { clientId, title: 'Kitchen', terms: 'Oak' }));
  elsewhere(...many(9, () => client('Rival')));
  await reconnect();

  const [group, ...others] = selectNotSaved(device.state);
  expect([group[0].title, others]).toEqual(['Bo', []]);
  expect(device.notSavedWords[0][1].split('\n\n')).toEqual([
    'Bo\nGate code 12\nDi · Site · +441632960123',
    '$1,234.50\ndueAt 2027-03-01',
    'Measured',
    'Kitchen\nOak',
  ]);
  user.plan = 'pro';
  device.workspace.retry(group[0].refusal.groupId);
  await reconnect();
  expect([onServer().clients[clientId].notes, device.state.queue]).toEqual(['Gate code 12', []]);
});

it('sign the title and terms that were on the screen, and keep the other device’s', async () => {
  const shown = { clientId: ada.id, title: 'Kitchen', terms: 'Oak' };
  const { id } = elsewhere(creation('agreements', newId(), shown)).changes[0];
  await reconnect();
  await device.setOnline(false);
  const signedAt = '2027-03-01T09:00:00.000Z';
  await withFile(ada.id, signaturePath => ({
    ...update('agreements', id, { ...shown, signaturePath, signedAt }),
    base: { terms: null },
  }));
  elsewhere(update('agreements', id, { title: 'Loft', terms: 'Pine' }));
  await reconnect();
  expect(onServer().agreements[id]).toMatchObject({
    ...shown,
    signedAt,
    state: 'signed',
    replaced: [{ value: 'Pine' }],
  });
});

it('keep a signature as an agreement of its own, when another device signed first', async () => {
  const shown = { clientId: ada.id, title: 'Kitchen', terms: 'Oak' };
  const { id } = elsewhere(creation('agreements', newId(), shown)).changes[0];
  await reconnect();
  await device.setOnline(false);
  await withFile(ada.id, path => signing({ id, ...shown }, path, '2027-03-01T09:00:00.000Z'));
  const signaturePath = newId();
  server.files.set(signaturePath, 'Ink');
  elsewhere(update('agreements', id, { terms: 'Pine', signaturePath }));
  await reconnect();

  device.workspace.retry(selectNotSaved(device.state)[0][0].refusal.groupId);
  await reconnect();
  expect(Object.values(onServer().agreements)).toMatchObject([
    { terms: 'Pine', signaturePath },
    { ...shown, state: 'signed', signedAt: '2027-03-01T09:00:00.000Z' },
  ]);
  expect(device.state.queue).toEqual([]);
});

it('keep the other version of the notes when that of the contacts is dismissed', async () => {
  const edit = words =>
    update('clients', ada.id, { notes: words, contacts: [{ id: 'a', name: words }] });
  write(edit('Mine'));
  elsewhere(edit('Theirs'));
  await reconnect();
  const kept = () => onServer().clients[ada.id].replaced;
  const dismiss = kept().find(({ field }) => field === 'contacts').replacedAt;
  write({ ...update('clients', ada.id, {}), dismiss });
  await reconnect();
  expect(kept()).toMatchObject([{ field: 'notes', value: 'Theirs' }]);
});
