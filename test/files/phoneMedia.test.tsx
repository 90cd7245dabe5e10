import { creation, newId } from '@corkloom/core';
import { phoneMedia } from '@corkloom/app/src/device/phone/phoneMedia';
import ImageEditor from '@react-native-community/image-editor';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { Client } from '../memory/Client';
import { MemoryFileServer } from '../memory/MemoryFiles';
import { renderApp, SCREEN, settle } from '../phone/renderApp';
import { disk } from './fakeBlobUtil';

jest.mock('react-native-blob-util', () => jest.requireActual('./fakeBlobUtil'));

beforeEach(() => {
  jest.clearAllMocks();
  // The picker leaves a PNG a PNG, and sometimes as large as it was.
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a.png', fileName: 'Sketch.png', type: 'image/png', fileSize: 9 }],
  });
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 3000, height: 4000 });
  ImageEditor.cropImage.mockImplementation(async (_uri, { displaySize: { width, height } }) => ({
    uri: 'file:///tmp/b.jpg',
    size: 17,
    ...(Platform.OS === 'ios' ? { width, height } : { width: height, height: width }),
  }));
});

async function openEmptyPicture() {
  const server = new MemoryFileServer();
  const client = await Client.signIn(server);
  client.device.folders.link = client.link;
  Object.assign(client.device.media, phoneMedia);
  const [projectId, id] = [client.createProject(), newId()];
  client.write(projectId, creation('cards', id, { kind: 'image' }));
  await renderApp(client, `projects/${projectId}`);
  fireEvent(screen.getByTestId('canvas'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, ...SCREEN } },
  });
  await settle(500);
  return { server, cardOnServer: () => server.projects.get(projectId).tables.cards[id] };
}

test('a refused camera offers the gallery, whose picture is stored as a 2000 px JPEG', async () => {
  request.mockResolvedValue('blocked');
  launchCamera.mockResolvedValue({ errorCode: 'others' });
  const { server, cardOnServer } = await openEmptyPicture();

  fireEvent.press(screen.getByLabelText('Take a photo'));
  await settle();
  expect(screen.getByText('Corkloom cannot use the camera')).toBeOnTheScreen();
  expect(launchCamera).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);

  fireEvent.press(screen.getAllByText('Choose a picture').at(-1));
  await settle(1000);
  expect(ImageEditor.cropImage.mock.lastCall[1]).toMatchObject({
    displaySize: { width: 1500, height: 2000 },
    format: 'jpeg',
    quality: 0.8,
  });
  const { content } = cardOnServer();
  expect(content).toMatchObject({ name: 'Sketch.jpg', aspectRatio: 0.75 });
  expect(server.files.get(content.path)).toBe('file:///tmp/b.jpg');
});

test('cancelling is no failure', async () => {
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await phoneMedia.choosePicture('camera')).toBeNull();
});

test('a document whose provider does not know its size is measured', async () => {
  pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'Menu.pdf', type: null, size: null }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/picked' }]);
  disk.set('/cache/picked', 'Soup');
  expect(await phoneMedia.chooseFile()).toMatchObject({ name: 'Menu.pdf', bytes: 4 });
});

test('the picker’s copy of a photo goes once it has been shrunk', async () => {
  disk.set('/tmp/a.png', 'Sketch');
  await phoneMedia.shrink('file:///tmp/a.png');
  expect(disk.has('/tmp/a.png')).toBe(false);
});

test('a picture that is ready only after its canvas was left still reaches its card', async () => {
  const { server, cardOnServer } = await openEmptyPicture();
  let finish;
  ImageEditor.cropImage.mockReturnValueOnce(new Promise(resolve => (finish = resolve)));
  fireEvent.press(screen.getByLabelText('Choose a picture'));
  await settle();
  screen.unmount();
  finish({ uri: 'file:///tmp/b.jpg', size: 17 });
  await settle(1000);
  expect(server.files.get(cardOnServer().content.path)).toBe('file:///tmp/b.jpg');
});
