import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { CAPS, newId } from '@corkloom/core';
import sharp from 'sharp';
import { INVALID, NOT_FOUND, refusal, together, until, useServer } from './harness';

const server = useServer();
let robin;
beforeAll(async () => (robin = await server.person({ plan: 'pro' })));

const read = ({ body }, query = '') => robin.call('GET', `/files/${body.path}${query}`);
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const photo = () =>
  blank(3000, 1500)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
const storedCount = async () =>
  (await readdir(server.filesDir, { recursive: true })).filter(name => name.endsWith('original'))
    .length;

const MULTIPART = { 'Content-Type': 'multipart/form-data; boundary=edge' };
const formStart = projectId =>
  `--edge\r\nContent-Disposition: form-data; name="projectId"\r\n\r\n${projectId}\r\n` +
  '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nThe first bytes';

function beginUpload(projectId, headers = {}) {
  const sending = request(`${server.url}/api/files`, {
    method: 'POST',
    headers: { ...MULTIPART, Authorization: `Bearer ${robin.token}`, ...headers },
  });
  sending.on('error', () => {}).write(formStart(projectId));
  return sending;
}

async function earlyStatus(sending) {
  const [{ statusCode }] = await once(sending, 'response');
  sending.destroy();
  return statusCode;
}

test('a file comes back byte for byte, under the id that the device gave it', async () => {
  const [id, content] = [newId(), randomBytes(300_000)];
  const stored = await robin.upload(content, { id });
  expect(stored).toMatchObject({ status: 201, body: { path: id, bytes: 300_000 } });
  const { body, headers } = await read(stored);
  expect(body.equals(content)).toBe(true);
  expect(headers['content-length']).toBe('300000');
  expect((await robin.call('HEAD', `/files/${id}`)).headers['content-length']).toBe('300000');
});

test('retries count once, even when they overlap', async () => {
  const [id, before, count] = [newId(), await robin.storage(), await storedCount()];
  const send = () => robin.upload(Buffer.alloc(2_000_000), { id });
  for (const { body } of [...(await together(5, send)), await send()])
    expect(body).toEqual({ path: id, bytes: 2_000_000 });
  expect(await robin.storage()).toBe(before + 2_000_000);
  expect(await storedCount()).toBe(count + 1);
});

test.each([
  ['page.html', '<script>alert(1)</script>'],
  ['logo.svg', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['posing.png', 'GIF89a, and then only words'],
])('%s is an attachment, and no picture', async (name, content) => {
  const stored = await robin.upload(content, { name });
  expect((await read(stored)).headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': expect.stringMatching(`^attachment; filename="?${name}`),
    'x-content-type-options': 'nosniff',
  });
  expect(await read(stored, '?size=thumbnail')).toMatchObject(NOT_FOUND);
  expect(await robin.upload(content, { name, picture: true })).toMatchObject(INVALID);
});

test.each(['عقد الإيجار.pdf', 'café; menu=1 🎉.txt', 'résumé.doc'])(
  'the name %s stays text',
  async name => {
    const { headers } = await read(await robin.upload('words', { name }));
    expect(decodeURIComponent(headers['content-disposition'].split("UTF-8''")[1])).toBe(name);
  },
);

test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])(
  'a clean %s picture is kept as it is',
  async format => {
    const content = await blank(40, 30).toFormat(format).toBuffer();
    const { body, headers } = await read(await robin.upload(content, { picture: true }));
    expect(body.equals(content)).toBe(true);
    expect(headers['content-type']).toBe(`image/${format}`);
    expect(headers['content-disposition']).toBeUndefined();
  },
);

test('a picture is turned upright, capped and stripped', async () => {
  const stored = await robin.upload(await photo(), { picture: true });
  const { body } = await read(stored);
  const { width, height, exif } = await sharp(body).metadata();
  expect([width, height, exif]).toEqual([1000, 2000, undefined]);
  expect(stored.body.bytes).toBe(body.length);
});

test.each(['png', 'webp', 'avif'])('a small %s picture loses its location too', async format => {
  const content = await blank(40, 30)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .toFormat(format)
    .toBuffer();
  const { body } = await read(await robin.upload(content, { picture: true }));
  const { width, exif } = await sharp(body).metadata();
  expect([width, exif]).toEqual([40, undefined]);
});

test('a photo sent as a file is untouched, and has an upright thumbnail', async () => {
  const content = await photo();
  const stored = await robin.upload(content);
  expect((await read(stored)).body.equals(content)).toBe(true);
  const { width, height, exif } = await sharp(
    (await read(stored, '?size=thumbnail')).body,
  ).metadata();
  expect([width, height, exif]).toEqual([320, 640, undefined]);
});

test('what is refused leaves nothing behind', async () => {
  const [before, count] = [await robin.storage(), await storedCount()];
  expect(await robin.upload('')).toMatchObject(refusal(400, 'empty_file'));
  expect(await robin.upload(Buffer.alloc(CAPS.fileBytes + 1))).toMatchObject(
    refusal(413, 'too_large'),
  );
  expect(await robin.upload((await photo()).subarray(0, 9_000), { picture: true })).toMatchObject(
    INVALID,
  );
  expect(await robin.upload('words', { id: '../up' })).toMatchObject(INVALID);
  expect(await robin.upload('words', { projectId: '' })).toMatchObject(INVALID);
  expect(await robin.call('POST', '/files', {})).toMatchObject(INVALID);
  expect(await robin.call('POST', '/files', new FormData())).toMatchObject(INVALID);
  expect(await robin.call('POST', '/files', formStart(robin.projectId), MULTIPART)).toMatchObject(
    INVALID,
  );
  expect([await robin.storage(), await storedCount()]).toEqual([before, count]);
});

test('a refusal does not wait for the file to arrive', async () => {
  const stranger = await server.person();
  expect(await earlyStatus(beginUpload(stranger.projectId))).toBe(404);
  expect(
    await earlyStatus(beginUpload(robin.projectId, { 'Content-Length': 2 * CAPS.fileBytes })),
  ).toBe(413);
});

test('an upload that is cut off is removed', async () => {
  const count = await storedCount();
  const sending = beginUpload(robin.projectId);
  await until(async () => (await storedCount()) > count);
  sending.destroy();
  await until(async () => (await server.sql('select from blobs where path is null')).length === 0);
  expect(await storedCount()).toBe(count);
});
