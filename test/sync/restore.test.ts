import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { selectNotSaved, selectProjects, selectUnsent } from '@corkloom/app/src/store/selectors';
import { obstacleToRetry } from '@corkloom/app/src/sync/retries';
import {
  CLIENT_RECORDS,
  creation,
  newId,
  startingColumns,
  update,
  writableFields,
} from '@corkloom/core';
import { databaseUrl, dropDatabase, runSql } from '@corkloom/dev/server/databases';
import { chosenFile } from '../memory/MemoryFiles';
import { callerAt, until } from '../server/harness';
import { createAccount, PASSWORD } from '../support/accounts';
import { startServer } from '../support/startServer';
import { deviceAt } from './RealLink';

let backup, server, account, device, projectId, card, firm;
const mails = [];
const mailer = { send: async mail => void mails.push(mail) };
const note = (text, fields = {}) => creation('cards', newId(), { content: { text }, ...fields });
const retype = (id, text) => update('cards', id, { content: { text } });
const signIn = ({ email } = account) => deviceAt(server.url, email);
const reasons = ({ state }) => selectNotSaved(state).map(([{ refusal }]) => refusal);

const settle = client =>
  until(async () => {
    await client.sync();
    return client.state.status.connection === 'online' && selectUnsent(client.state).length === 0;
  });

/** A session that began after the backup is lost with it. */
async function signInAgain(client) {
  const { email } = client.state.session.user;
  await until(async () => (await client.setOnline(true)) ?? client.state.session.expired);
  await client.workspace.signIn('signin', { email, password: PASSWORD });
  await settle(client);
}

async function putBack(client) {
  for (const { groupId } of reasons(client).reverse()) client.workspace.retry(groupId);
  await settle(client);
}

/** All that a person entered, by record. */
const shownBy = client =>
  Object.fromEntries(
    Object.keys(client.state.records)
      .flatMap(scopeId => Object.entries(client.tables(scopeId)))
      .flatMap(([resource, table]) =>
        Object.values(table).map(record => [record.id, writableFields(resource, record)]),
      ),
  );

async function startFromBackup() {
  await server?.stop();
  const restore = async (url, filesDir) => {
    const [name, template] = [url, backup.databaseUrl].map(at => path.basename(at));
    await dropDatabase(name);
    await runSql(databaseUrl('postgres'), `create database ${name} template ${template}`);
    await cp(backup.filesDir, filesDir, { recursive: true });
  };
  server = { ...(await startServer({ mailer, restore }, new URL(backup.url).port)), mails };
}

beforeEach(async () => {
  backup = await startServer({ mailer });
  account = await createAccount({ ...backup, mails });
  device = await deviceAt(backup.url, account.email);
  [projectId, card] = [device.createProject('Plan'), note('Backed up')];
  firm = creation('firms', newId(), { name: 'Studio' });
  device.write(projectId, card);
  device.write(CLIENT_RECORDS, firm);
  await settle(device);
  await backup.app.close();
  server = undefined;
  await startFromBackup();
}, 60_000);

afterEach(async () => {
  await server.stop();
  await dropDatabase(path.basename(backup.databaseUrl));
  await rm(backup.filesDir, { recursive: true });
});

jest.setTimeout(60_000);

it('a restart that loses nothing offers nothing, whatever is changed afterwards', async () => {
  await device.close();
  await account.api('DELETE', `/projects/${projectId}`);
  await account.api('PATCH', `/firms/${firm.id}`, { name: 'Atelier' });
  await settle(await device.start());
  expect([shownBy(device), device.state.queue]).toEqual([{ [firm.id]: { name: 'Atelier' } }, []]);
});

it('a device goes back with the server, and Retry puts back all that was lost', async () => {
  const backedUp = shownBy(device);
  const [outerId, innerId, boardId, workId, newFirmId, clientId] = Array.from({ length: 6 }, newId);
  const added = note('Added', { sectionId: innerId });
  device.write(
    projectId,
    retype(card.id, 'Changed'),
    creation('sections', innerId, { parentId: outerId }),
    creation('sections', outerId, {}),
    added,
    creation('arrows', newId(), { fromCardId: card.id, toCardId: added.id }),
  );
  let filePath;
  await device.workspace.files.add({ projectId }, chosenFile('Table plan'), named => {
    filePath = named;
    const content = { path: named, name: 'Plan.pdf' };
    return device.write(projectId, creation('cards', newId(), { kind: 'file', content })).ok;
  });
  const columns = startingColumns('en');
  device.write(
    boardId,
    creation('projects', boardId, { name: 'Jobs', kind: 'board', blank: true }),
  );
  device.write(
    boardId,
    ...columns,
    creation('work-cards', workId, { title: 'Proof', columnId: columns[2].id }),
    creation('updates', newId(), { workCardId: workId, text: 'Sent' }),
  );
  device.write(
    CLIENT_RECORDS,
    creation('firms', newFirmId, { name: 'Annex' }),
    creation('clients', clientId, { firmId: newFirmId, name: 'Ada' }),
    creation('payments', newId(), { clientId, amount: 950, currency: 'EUR', dueAt: '2027-03-01' }),
  );
  await settle(device);
  const latest = shownBy(device);
  await device.close();

  await startFromBackup();
  // This takes the project's timestamp past the device's.
  const since = await account.api('POST', '/cards', { projectId, content: { text: 'Since' } });
  const writtenSince = { [since.id]: writableFields('cards', since) };
  await settle(await device.start());
  expect(shownBy(device)).toEqual({ ...backedUp, ...writtenSince });
  expect(Object.fromEntries(device.notSavedWords)).toEqual({
    Plan: 'Changed\n\nAdded',
    Jobs: expect.stringMatching(/Proof\n\nSent$/),
    Annex: 'Annex',
    Ada: 'Ada\n\n€9.50\ndueAt 2027-03-01',
  });

  await device.restart();
  expect(reasons(device).filter(reason => obstacleToRetry(device.state, reason))).toEqual([]);
  await putBack(device);
  expect(device.state.queue).toEqual([]);
  expect(shownBy(await signIn())).toEqual({ ...latest, ...writtenSince });
  expect(device.tables(projectId).cards[card.id].replaced).toEqual([]);
  const file = await callerAt(server.url, account.token)('GET', `/files/${filePath}`);
  expect(String(file.body)).toBe('Table plan');
});

it('devices that put back the same records keep each other’s words, and those written since', async () => {
  const added = note('Early');
  device.write(projectId, added, retype(card.id, 'Lost'));
  await settle(device);
  const behind = await signIn();
  await behind.close();
  device.write(projectId, retype(added.id, 'Late'));
  await settle(device);
  const level = await signIn();

  await startFromBackup();
  await account.api('PATCH', `/cards/${card.id}`, { content: { text: 'Since' } });
  await Promise.all([settle(device), signInAgain(level)]);
  await putBack(device);
  await settle(level);
  expect(reasons(level).map(reason => obstacleToRetry(level.state, reason))).toEqual([
    'already_exists',
  ]);

  await signInAgain(await behind.start());
  await putBack(behind);
  const versionsOf = ({ id }) => {
    const { content, replaced } = behind.tables(projectId).cards[id];
    return [content, ...replaced.map(({ value }) => value)].map(({ text }) => text);
  };
  expect([card, added].map(versionsOf)).toEqual([
    ['Lost', 'Since'],
    ['Early', 'Late'],
  ]);
});

it('someone who signed up after the backup signs up again, and has it all', async () => {
  const { email } = await createAccount(server);
  const newcomer = await signIn({ email });
  const id = newcomer.createProject('First plan');
  newcomer.write(id, note('Synced'));
  await settle(newcomer);
  await newcomer.setOnline(false);
  newcomer.write(id, note('Unsent'));
  const latest = shownBy(newcomer);

  await startFromBackup();
  mails.length = 0;
  await createAccount(server, { email });
  await signInAgain(newcomer);
  expect(selectProjects(newcomer.state)).toEqual([]);
  await putBack(newcomer);
  expect([shownBy(await signIn({ email })), newcomer.state.queue]).toEqual([latest, []]);
});
