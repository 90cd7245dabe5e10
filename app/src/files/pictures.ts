import type { Size } from '@corkloom/core';
import type { ChosenFile, Media, Picture } from '../device/files';
import type { PictureSize } from './FileCache';
import { splitName } from './fileNames';

/** The picture that is stored for a chosen file. Null if the device cannot read it as one. */
export async function pictureFrom(media: Media, file: ChosenFile): Promise<Picture | null> {
  const jpeg = await media.shrink(file.uri).catch(() => null);
  return jpeg && { ...jpeg, name: `${splitName(file.name).stem}.jpg`, mimeType: 'image/jpeg' };
}

/** In a larger frame a thumbnail would look soft. */
const THUMBNAIL_FRAME_SIDE = 360;

export function pictureSizeFor({ w, h }: Size): PictureSize {
  return Math.max(w, h) > THUMBNAIL_FRAME_SIDE ? 'full' : 'thumbnail';
}
