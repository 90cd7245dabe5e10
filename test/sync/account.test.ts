import { until, useServer } from '../server/harness';
import { PASSWORD } from '../support/accounts';
import { deviceAt } from './RealLink';

const server = useServer();

it('a change of language and theme reaches another device without a request', async () => {
  const person = await server.person();
  const device = await deviceAt(server.url, person.email);
  device.link.carry = () => Promise.reject(new Error('Only the socket works'));
  // Repeated, since the socket may still be connecting.
  await until(async () => {
    await person.api('PATCH', '/me', { locale: 'ar', theme: 'dark' });
    return device.state.preferences.theme === 'dark';
  });
  expect(device.state.preferences.language).toBe('ar');
});

it('deleting the account clears another device, and a new password does not', async () => {
  const person = await server.person();
  const device = await deviceAt(server.url, person.email);
  const stored = () => JSON.stringify([...device.device.storage.values]);
  const newPassword = `${PASSWORD}, changed`;
  await person.api('POST', '/me/password', { password: PASSWORD, newPassword });
  await until(() => device.state.session.expired);
  expect((await server.call('GET', `/deletions/${person.user.id}`)).body).toEqual({
    isDeleted: false,
  });
  await device.workspace.flush();
  expect(stored()).toContain('Launch');

  await device.workspace.signIn('signin', { email: person.email, password: newPassword });
  await person.api('DELETE', '/me', { password: newPassword });
  await until(() => !stored().includes('Launch'));
  expect([device.state.session.user, device.device.tokens]).toEqual([null, null]);
});
