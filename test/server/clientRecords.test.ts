import { useServer } from './harness';

const server = useServer();

test('a photo pair is stored, fed and freed with its firm', async () => {
  const owner = await server.person();
  const firm = await owner.api('POST', '/firms', { name: 'Vale Joinery' });
  const { id: clientId } = await owner.api('POST', '/clients', { firmId: firm.id, name: 'Ada' });
  const { path } = (await owner.upload('12345', { clientId })).body;
  const pair = await owner.api('POST', '/photo-pairs', { clientId, beforePath: path });
  expect(await owner.api('GET', `/photo-pairs?clientId=${clientId}`)).toEqual([pair]);
  expect((await owner.api('GET', '/changes')).changes).toHaveLength(3);
  expect(await owner.storage()).toBe(5);
  await owner.api('DELETE', `/firms/${firm.id}`);
  expect(await owner.storage()).toBe(0);
});
