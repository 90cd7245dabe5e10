import { createPhoneDevice } from '@corkloom/app/src/device/phone/phoneDevice';
import NetInfo from '@react-native-community/netinfo';
import * as Picker from '@react-native-documents/picker';
import { AppState, I18nManager } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import * as Keychain from 'react-native-keychain';
import Restart from 'react-native-restart';

const { secrets, lifecycle, locale, documents, tabs } = createPhoneDevice();
const cancelled = Object.assign(new Error(), { code: Picker.errorCodes.OPERATION_CANCELED });
const FILE = { name: 'خطة #1.canvas', mimeType: 'application/json', data: '{}', encoding: 'utf8' };

beforeEach(() => jest.clearAllMocks());

test('the session is kept in the keychain, on this device only', async () => {
  const tokens = { token: 'one', refreshToken: 'two' };
  expect(await secrets.read()).toBeNull();
  await secrets.write(tokens);
  const [, password, { service, accessible }] = Keychain.setGenericPassword.mock.lastCall;
  expect(accessible).toMatch(/ThisDeviceOnly$/);
  Keychain.getGenericPassword.mockResolvedValueOnce({ password });
  expect(await secrets.read()).toEqual(tokens);
  expect(Keychain.getGenericPassword).toHaveBeenLastCalledWith({ service });
  await secrets.write(null);
  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});

test('the app wakes at the front or with the network, and leaves for the background', () => {
  const heard = [];
  const stops = [
    lifecycle.onWake(() => heard.push('wake')),
    lifecycle.onLeave(() => heard.push('leave')),
  ];
  const { calls, results } = AppState.addEventListener.mock;
  for (const state of ['background', 'active']) calls.forEach(([, listener]) => listener(state));
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true });
  expect(heard).toEqual(['leave', 'wake', 'wake']);

  stops.forEach(stop => stop());
  for (const { value } of results) expect(value.remove).toHaveBeenCalled();
});

test('only a change of direction restarts, and not before everything is stored', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  let finishStoring;
  const stored = new Promise(resolve => (finishStoring = resolve));
  locale.apply('en', 'ltr', async () => undefined);
  locale.apply('ar', 'rtl', () => stored);
  await new Promise(setImmediate);
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(Restart.restart).not.toHaveBeenCalled();
  finishStoring();
  await stored;
  expect(Restart.restart).toHaveBeenCalledTimes(1);
});

test('a picked document is read from a copy, which is then removed', async () => {
  Picker.pick.mockResolvedValueOnce([{ uri: 'content://7', name: 'Plan.canvas', size: 2 }]);
  Picker.keepLocalCopy.mockResolvedValueOnce([
    { status: 'success', localUri: 'file:///a%20b/picked' },
  ]);
  BlobUtil.fs.readFile.mockResolvedValueOnce('{}');
  const picked = await documents.pick();
  expect(picked).toMatchObject({ name: 'Plan.canvas', bytes: 2 });
  expect(await picked.readText()).toBe('{}');
  expect(BlobUtil.fs.readFile).toHaveBeenCalledWith('/a b/picked', 'utf8');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/a b/picked');
});

test('a document is saved under any name, and leaves no copy behind', async () => {
  Picker.saveDocuments.mockResolvedValueOnce([
    { uri: 'content://8', name: FILE.name, error: null },
  ]);
  await documents.save(FILE);
  const [path] = BlobUtil.fs.writeFile.mock.lastCall;
  const [{ sourceUris }] = Picker.saveDocuments.mock.lastCall;
  expect(decodeURIComponent(new URL(sourceUris[0]).pathname)).toBe(path);
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(path);
});

test('cancelling a picker is no failure, and anything else is', async () => {
  Picker.pick.mockRejectedValueOnce(cancelled);
  expect(await documents.pick()).toBeNull();
  Picker.saveDocuments.mockRejectedValueOnce(cancelled).mockRejectedValueOnce(new Error('Full'));
  await expect(documents.save(FILE)).resolves.toBeUndefined();
  await expect(documents.save(FILE)).rejects.toThrow('Full');
});

test('tasks under one lock take turns, also after one has failed', async () => {
  const ran = [];
  let fail;
  const first = tabs.exclusively('files', () => new Promise((_, reject) => (fail = reject)));
  const second = tabs.exclusively('files', async () => ran.push('second'));
  await tabs.exclusively('queue', async () => ran.push('other'));
  expect(ran).toEqual(['other']);
  fail(new Error('Full'));
  await expect(first).rejects.toThrow('Full');
  await second;
  expect(ran).toEqual(['other', 'second']);
});
