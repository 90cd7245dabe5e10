import { phoneFolder } from '@corkloom/app/src/device/phone/phoneFolder';
import { saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil, { disk, folders, serve } from './fakeBlobUtil';

jest.mock('react-native-blob-util', () => jest.requireActual('./fakeBlobUtil'));

const JSON_TYPE = 'application/json';
let folder, ending, transfer;

beforeEach(async () => {
  disk.clear();
  folders.clear();
  BlobUtil.fs.dirs.DocumentDir = '/first/Documents';
  folder = phoneFolder('maya');
  ending = new AbortController();
  const headers = { Authorization: 'Bearer token' };
  transfer = {
    url: 'http://localhost/api/files',
    headers,
    signal: ending.signal,
    onProgress: jest.fn(),
  };
  disk.set('/tmp/My plan', 'Tables');
  await folder.keep('plan', 'file:///tmp/My%20plan');
});

test('an upload has the fields and then the file, and a refusal comes back as an answer', async () => {
  serve.mockReturnValue({ status: 402, type: JSON_TYPE, body: '{}' });
  const answer = await folder.upload('plan', { id: 'plan' }, transfer);
  expect(answer).toEqual({ status: 402, contentType: JSON_TYPE, text: '{}' });
  expect(serve.mock.lastCall[0]).toMatchObject({
    headers: transfer.headers,
    form: [
      ['id', 'plan'],
      ['file', 'Tables'],
    ],
  });
  expect(transfer.onProgress).toHaveBeenCalledWith(0.25);
});

test('a transfer can be stopped', async () => {
  serve.mockReturnValue(new Promise(() => undefined));
  const upload = folder.upload('plan', {}, transfer);
  ending.abort();
  await expect(upload).rejects.toThrow('Cancelled');
});

test('a kept file is found after an update has moved Documents', async () => {
  const [[path, contents]] = disk;
  disk.clear();
  disk.set(path.replace('/first/', '/second/'), contents);
  BlobUtil.fs.dirs.DocumentDir = '/second/Documents';
  expect(await phoneFolder('maya').has('plan')).toBe(true);
});

test.each([
  [200, 'image/jpeg', ['Tables', 'Body']],
  [404, JSON_TYPE, ['Tables']],
  [200, 'text/html', ['Tables']],
])('a download that answers %s %s leaves %j', async (status, type, kept) => {
  serve.mockReturnValue({ status, type, body: 'Body' });
  await folder.download('lawn', transfer);
  expect([...disk.values()]).toEqual(kept);
  expect(await folder.keys()).toEqual(['plan', 'lawn'].slice(0, kept.length));
});

test('a file opens under its name, is offered for saving if nothing can, and is cleared', async () => {
  const label = { name: 'Table plan.pdf', mimeType: 'application/pdf' };
  const viewer =
    Platform.OS === 'ios' ? BlobUtil.ios.openDocument : BlobUtil.android.actionViewIntent;
  await folder.open('plan', label);
  expect(viewer.mock.lastCall[0]).toMatch(/\/Table plan\.pdf$/);
  expect(saveDocuments).not.toHaveBeenCalled();

  saveDocuments.mockResolvedValue([]);
  viewer.mockRejectedValueOnce(new Error('ENOAPP'));
  await folder.open('plan', label);
  expect(saveDocuments.mock.lastCall[0].fileName).toBe(label.name);
  await folder.clear();
  expect(disk.size).toBe(0);
});
