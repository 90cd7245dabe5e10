import type { ChosenFile, Media, Picture } from '../device/files';
import { splitName } from './fileNames';

/** The picture that is stored for a chosen file. Null if the device cannot read it as one. */
export async function pictureFrom(media: Media, file: ChosenFile): Promise<Picture | null> {
  const jpeg = await media.shrink(file.uri).catch(() => null);
  return jpeg && { ...jpeg, name: `${splitName(file.name).stem}.jpg`, mimeType: 'image/jpeg' };
}
