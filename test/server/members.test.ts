import { newId } from '@corkloom/core';
import { Logger } from '@nestjs/common';
import { MembersService } from '../../server/src/members/members.service';
import {
  DAY,
  INVALID,
  NOT_FOUND,
  overLimit,
  refusal,
  tally,
  together,
  until,
  useServer,
} from './harness';
import { withSecondProcess } from './secondProcess';
import { connect } from './sockets';

const server = useServer({ free: { elements: 1 }, pro: { elements: 2, projects: 40 } });
let owner, ines;
beforeEach(async () => {
  owner = await server.person({ plan: 'pro', displayName: 'Maya Okafor' });
  ines = await server.person({ displayName: 'Ines Duarte' });
});

const newAddress = () => `${newId()}@example.test`;
const route = (rest = '') => `/projects/${owner.projectId}${rest}`;
const invite = (email, projectId = owner.projectId) =>
  owner.call('POST', `/projects/${projectId}/members`, { email });
const invitesTo = email =>
  server.mails.filter(({ to, text }) => to === email && text.includes('/projects/'));
const personOf = ({ user: { id, displayName, email } }) => ({ id, displayName, email });

test('an account joins at once, however its address is typed, and is mailed in its language', async () => {
  await ines.api('PATCH', '/me', { locale: 'ar' });
  const before = await owner.project();
  const sockets = await Promise.all([owner, ines].map(({ token }) => connect(server.url, token)));

  const { status, body } = await invite(` \u200f${ines.email.toUpperCase()} `);
  expect([status, body.memberIds]).toEqual([201, [ines.user.id]]);
  expect(invitesTo(ines.email)).toMatchObject([
    { subject: 'دعوة من Maya Okafor إلى «Launch»', text: expect.stringContaining(route()) },
  ]);
  await until(() => sockets.every(({ heard }) => heard.length > 0));
  const stamps = { previous: before.updatedAt, timestamp: body.updatedAt };
  for (const { heard } of sockets) expect(heard).toMatchObject([['member:change', stamps]]);
  expect(body.updatedAt).toBeGreaterThan(before.updatedAt);
});

test('people and invites come with the project wherever it is sent', async () => {
  const email = newAddress();
  await invite(ines.email);
  await invite(email);
  const { heard } = await connect(server.url, ines.token);
  const rename = () => owner.call('PATCH', route(), { name: 'New' }, { 'Idempotency-Key': 'a' });
  const copies = [
    (await rename()).body,
    (await rename()).body,
    await ines.api('GET', route()),
    await ines.api('GET', route('/members')),
    (await ines.api('GET', '/projects')).find(({ id }) => id === owner.projectId),
  ];
  await until(() => heard.length > 0);
  for (const copy of [...copies, heard[0][1].changes[0].record]) {
    expect(copy.people).toEqual([owner, ines].map(personOf));
    expect(copy.invites).toEqual([{ id: expect.any(String), email }]);
  }
});

test('an invite waits for its sign-up, unless it is cancelled', async () => {
  const email = newAddress();
  const cancelledId = await owner.newProject();
  await invite(email);
  const [cancelled] = (await invite(email, cancelledId)).body.invites;
  expect(await owner.call('DELETE', route(`/invites/${cancelled.id}`))).toMatchObject(NOT_FOUND);
  await owner.api('DELETE', `/projects/${cancelledId}/invites/${cancelled.id}`);

  const newcomer = await server.person({ email });
  const joined = { memberIds: [newcomer.user.id], invites: [] };
  expect(await newcomer.api('GET', route())).toMatchObject(joined);
  expect(await newcomer.call('GET', `/projects/${cancelledId}`)).toMatchObject(NOT_FOUND);
});

test('a sign-up that overtakes its invite still joins', async () => {
  const email = newAddress();
  let release;
  const holding = server.app
    .get(MembersService)
    .change(owner.user.id, owner.projectId, () => new Promise(resolve => (release = resolve)));
  await until(() => release);
  const waits = jest.spyOn(server.app.get(MembersService), 'change');
  const inviting = invite(email);
  await until(() => waits.mock.calls.length > 0);
  const newcomer = await server.person({ email });
  release([]);
  await holding;
  expect((await inviting).body).toMatchObject({ memberIds: [newcomer.user.id], invites: [] });
});

test('an invite that a stopped process left behind is admitted at the next start', async () => {
  await server.sql('insert into invites (project_id, email, created_at) values ($1, $2, 0)', [
    owner.projectId,
    ines.email,
  ]);
  await withSecondProcess(server, async () => {
    expect(await owner.project()).toMatchObject({ memberIds: [ines.user.id], invites: [] });
  });
});

test('three places hold under a race, and pending invites take them', async () => {
  await invite(ines.email);
  expect(tally(await together(6, () => invite(newAddress())))).toEqual({ 201: 2, 402: 4 });
  expect(await invite(newAddress())).toMatchObject(overLimit('collaborators'));
});

test('nobody is in a project twice, and a bad address is refused', async () => {
  const email = newAddress();
  expect(tally(await together(2, () => invite(ines.email)))).toEqual({ 201: 1, 409: 1 });
  await invite(email);
  for (const again of [email, owner.email])
    expect(await invite(again)).toMatchObject(refusal(409, 'already_member'));
  for (const bad of ['', 'ines', `${email}, ${email}`, `${email}\nBcc: ${email}`, 7, undefined])
    expect(await invite(bad)).toMatchObject(INVALID);
  expect(invitesTo(ines.email)).toHaveLength(1);
});

test('after a downgrade members keep their access, and nobody more is invited', async () => {
  await invite(ines.email);
  const card = await owner.add('cards');
  await owner.setPlan('free');
  const email = newAddress();
  for (let tries = 0; tries < 4; tries++)
    expect(await invite(email)).toMatchObject(overLimit('collaborators'));
  expect(await ines.api('PATCH', `/cards/${card.id}`, { x: 5 })).toMatchObject({ x: 5 });
  await owner.setPlan('pro');
  expect((await invite(email)).status).toBe(201);
});

test('a collaborator works under the owner’s limits, and keeps their own projects', async () => {
  await invite(ines.email);
  const add = () => ines.call('POST', '/cards', { projectId: owner.projectId });
  expect(tally(await together(3, add))).toEqual({ 201: 2, 402: 1 });
  await together(2, () => ines.newProject());
  expect(await ines.api('GET', '/projects')).toHaveLength(4);
});

test('a member leaves, one project or all, and the owner cannot', async () => {
  const more = await together(2, () => owner.newProject());
  for (const id of [owner.projectId, ...more]) await invite(ines.email, id);
  expect(await owner.call('DELETE', route(`/members/${owner.user.id}`))).toMatchObject(INVALID);
  await ines.api('DELETE', route(`/members/${ines.user.id}`));
  expect(await owner.call('DELETE', route(`/members/${ines.user.id}`))).toMatchObject(NOT_FOUND);
  expect(await ines.api('GET', '/projects')).toHaveLength(3);
  await server.app.get(MembersService).leaveAll(ines.user.id);
  expect(await ines.api('GET', '/projects')).toMatchObject([{ id: ines.projectId }]);
});

test('inviting and cancelling cannot flood an inbox, from one project or from many', async () => {
  const email = newAddress();
  const answers = [];
  for (const projectId of await together(11, () => owner.newProject())) {
    for (let round = 0; round < 4; round++) {
      answers.push(await invite(email, projectId));
      for (const { id } of answers.at(-1).body.invites ?? [])
        await owner.api('DELETE', `/projects/${projectId}/invites/${id}`);
    }
  }
  expect(answers.slice(0, 4).map(({ status }) => status)).toEqual([201, 201, 201, 429]);
  expect(answers[3].body.details.seconds).toBeGreaterThan(DAY / 1000 - 600);
  expect(invitesTo(email)).toHaveLength(30);
  expect((await invite(ines.email)).status).toBe(201);
});

test('an invite that cannot be mailed is taken back, and can be sent later', async () => {
  jest.spyOn(Logger, 'error').mockImplementation();
  const send = jest.spyOn(server.mailer, 'send').mockRejectedValue(new Error('No SMTP'));
  for (const email of [ines.email, ines.email, ines.email, newAddress()])
    expect(await invite(email)).toMatchObject(refusal(503, 'mail_unavailable'));
  expect(await owner.project()).toMatchObject({ memberIds: [], invites: [] });
  send.mockRestore();
  expect((await invite(ines.email)).status).toBe(201);
});

test('names stay text in the mail', async () => {
  await owner.api('PATCH', route(), { name: '<b>Plan</b>\r\nBcc: x@example.test\u202e' });
  await invite(ines.email);
  expect(invitesTo(ines.email)).toEqual([
    {
      to: ines.email,
      subject: 'Maya Okafor shared “<b>Plan</b> Bcc: x@example.test” with you',
      text: expect.stringContaining('“<b>Plan</b> Bcc: x@example.test”'),
    },
  ]);
});
