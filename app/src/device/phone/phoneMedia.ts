import ImageEditor from '@react-native-community/image-editor';
import { Image, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { CameraRefused, PICTURE_QUALITY, PICTURE_SIDE, shrunk, type Media } from '../files';
import { removeIfThere } from './disk';
import { localCopyOf, pathOf, pickDocument } from './phoneDocuments';

// Android's picker drops the location only when it encodes again, which a quality below 1 forces.
const PICKING = {
  mediaType: 'photo',
  maxWidth: PICTURE_SIDE,
  maxHeight: PICTURE_SIDE,
  quality: 0.9,
} as const;

/** On iOS the picker does not ask, and shows a black viewfinder. Android needs no permission. */
async function requireCamera(): Promise<void> {
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED)
    throw new CameraRefused();
}

export const phoneMedia: Media = {
  hasCamera: true,

  async choosePicture(source) {
    const isCamera = source === 'camera';
    if (isCamera) await requireCamera();
    const { errorCode, assets } = await (isCamera ? launchCamera : launchImageLibrary)(PICKING);
    if (errorCode) throw isCamera ? new CameraRefused(errorCode) : new Error(errorCode);
    const { uri, fileName = '', type = '', fileSize = 0 } = assets?.[0] ?? {};
    return uri ? { uri, name: fileName, mimeType: type, bytes: fileSize } : null;
  },

  async chooseFile() {
    const file = await pickDocument();
    if (!file) return null;
    const uri = await localCopyOf(file.uri);
    // A provider in the cloud may not know the size beforehand.
    const { size } = await BlobUtil.fs.stat(pathOf(uri));
    return { uri, name: file.name ?? '', mimeType: file.type ?? '', bytes: Number(size) };
  },

  async shrink(source) {
    const size = await Image.getSize(source);
    const displaySize = shrunk(size);
    const jpeg = await ImageEditor.cropImage(source, {
      offset: { x: 0, y: 0 },
      size,
      displaySize,
      format: 'jpeg',
      quality: PICTURE_QUALITY,
    });
    // The picker's copy of a photo, or the pad's of a signature, would outlive a sign-out.
    await removeIfThere(pathOf(source)).catch(() => undefined);
    // Not the result's own size, which on Android is from before its orientation tag is applied.
    return { uri: jpeg.uri, bytes: jpeg.size, aspectRatio: displaySize.width / displaySize.height };
  },

  embed: async uri =>
    `data:image/jpeg;base64,${String(await BlobUtil.fs.readFile(pathOf(uri), 'base64'))}`,
};
