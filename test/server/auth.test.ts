import { newId, PLAN_LIMITS } from '@corkloom/core';
import { Logger } from '@nestjs/common';
import { lastCodeFor, PASSWORD } from '../support/accounts';
import {
  callerAt,
  DAY,
  INVALID,
  MINUTE,
  moveClock,
  refusal,
  tally,
  together,
  until,
  useServer,
} from './harness';
import { connect } from './sockets';

const server = useServer();
const WRONG_CODE = refusal(400, 'wrong_code');
const UNAUTHORIZED = refusal(401, 'unauthorized');

const auth = (route, body) => server.call('POST', `/auth/${route}`, body);
const me = ({ token }) => callerAt(server.url, token)('GET', '/me');
const signUp = fields => auth('signup', { password: PASSWORD, displayName: 'Noor', ...fields });

async function mailedCode(email = `${newId()}@example.test`) {
  expect((await auth('code', { email })).status).toBe(204);
  return { email, code: lastCodeFor(server, email) };
}

test('sign-up takes an address and a code as people type them', async () => {
  const { email, code } = await mailedCode();
  const inArabic = code.replace(/\d/g, digit => `${'٠١٢٣٤٥٦٧٨٩'[digit]} `);
  const { status, body } = await signUp({
    email: ` \u200f${email.toUpperCase()} `,
    code: inArabic,
    plan: 'pro',
  });
  expect(status).toBe(201);
  expect(body.user).toMatchObject({ email, plan: 'free', limits: PLAN_LIMITS.free });
  expect((await me(body)).body).toEqual(body.user);

  const stored = JSON.stringify(
    await server.sql('select * from users join sessions on user_id = users.id'),
  );
  for (const secret of [PASSWORD, body.token, body.refreshToken])
    expect(stored).not.toContain(secret);
});

test('a code works once, for its own address, for ten minutes', async () => {
  const [proof, other] = [await mailedCode(), await mailedCode()];
  expect(await signUp({ ...proof, email: 'else@example.test' })).toMatchObject(WRONG_CODE);
  expect(tally(await together(3, () => signUp(proof)))).toEqual({ 201: 1, 400: 2 });
  moveClock(11 * MINUTE);
  expect(await signUp(other)).toMatchObject(WRONG_CODE);
});

test('five wrong guesses spend a code', async () => {
  const proof = await mailedCode();
  await together(5, () =>
    signUp({ ...proof, code: proof.code === '000000' ? '111111' : '000000' }),
  );
  expect(await signUp(proof)).toMatchObject(WRONG_CODE);
});

test('only someone with the code learns whether an address has an account', async () => {
  const { email } = await server.person();
  const [known, unknown] = [await mailedCode(email), await mailedCode()];
  const tries = await Promise.all(
    [known, unknown].map(proof => auth('signin', { ...proof, password: 'no' })),
  );
  expect(tries[0]).toMatchObject(refusal(401, 'wrong_credentials'));
  expect(tries[1].body).toEqual(tries[0].body);
  expect(await signUp(known)).toMatchObject(refusal(409, 'email_taken'));
  expect(await auth('reset', { ...unknown, password: PASSWORD })).toMatchObject(
    refusal(404, 'no_account'),
  );
  expect((await signUp(unknown)).status).toBe(201);
});

test('a refresh may be repeated until its answer has been used', async () => {
  const robin = await server.person();
  const refresh = ({ refreshToken }) => auth('refresh', { refreshToken });
  moveClock(61 * MINUTE);
  expect(await me(robin)).toMatchObject(UNAUTHORIZED);
  const [lost, received] = [await refresh(robin), await refresh(robin)];
  expect(await me(lost.body)).toMatchObject(UNAUTHORIZED);
  expect((await me(received.body)).status).toBe(200);
  expect(await refresh(robin)).toMatchObject(UNAUTHORIZED);
  moveClock(91 * DAY);
  expect(await refresh(received.body)).toMatchObject(UNAUTHORIZED);
});

test('a reset ends every earlier session', async () => {
  const { email, token } = await server.person();
  const { socket } = await connect(server.url, token);
  const password = 'a brand new password';
  const { body } = await auth('reset', { ...(await mailedCode(email)), password });
  await until(() => socket.disconnected);
  expect([(await me({ token })).status, (await me(body)).status]).toEqual([401, 200]);
  expect((await auth('signin', { email, password: PASSWORD })).status).toBe(401);
  expect((await auth('signin', { email, password })).status).toBe(200);
});

test('signing out ends that session and its sockets, and no other', async () => {
  const { email, token, refreshToken, api, projectId } = await server.person();
  const { body: laptop } = await auth('signin', { email, password: PASSWORD });
  const [leaving, staying] = [
    await connect(server.url, token),
    await connect(server.url, laptop.token),
  ];
  await api('DELETE', '/auth/session');
  await until(() => leaving.socket.disconnected);
  expect(await me({ token })).toMatchObject(UNAUTHORIZED);
  expect(await auth('refresh', { refreshToken })).toMatchObject(UNAUTHORIZED);
  await expect(connect(server.url, token)).rejects.toThrow('unauthorized');
  expect(await staying.join(projectId)).toMatchObject({ ok: true });
});

test('codes and password guesses are rationed', async () => {
  const { email } = await server.person();
  expect(tally(await together(6, () => auth('code', { email })))).toEqual({ 204: 4, 429: 2 });
  expect(tally(await together(11, () => auth('signin', { email, password: 'no' })))).toEqual({
    401: 10,
    429: 1,
  });
  const { status, headers } = await auth('signin', { email, password: PASSWORD });
  expect([status, Number(headers['retry-after']) > 0]).toEqual([429, true]);
  moveClock(16 * MINUTE);
  expect((await auth('signin', { email, password: PASSWORD })).status).toBe(200);
});

test('people change their profile, but not their plan', async () => {
  const { call } = await server.person();
  expect((await call('PATCH', '/me', { displayName: ' نور ', theme: 'dark' })).body).toMatchObject({
    displayName: 'نور',
    theme: 'dark',
  });
  expect(await call('PATCH', '/me', { plan: 'pro' })).toMatchObject(INVALID);
});

test('codes that cannot be mailed leave the earlier one good, and use up no tries', async () => {
  const email = `${newId()}@example.test`;
  const ask = async () => (await server.call('POST', '/auth/code', { email })).status;
  await ask();
  const code = lastCodeFor(server, email);
  jest.spyOn(Logger, 'error').mockImplementation();
  const send = jest.spyOn(server.mailer, 'send').mockRejectedValue(new Error('No SMTP'));
  for (let tries = 0; tries < 6; tries++) expect(await ask()).toBe(503);
  send.mockRestore();
  const proof = { email, code, displayName: 'Robin', password: PASSWORD };
  expect([(await server.call('POST', '/auth/signup', proof)).status, await ask()]).toEqual([
    201, 204,
  ]);
});
