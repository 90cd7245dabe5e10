import { chosenFileOf, PICTURE_QUALITY, shrunk, type ChosenFile, type Media } from '../files';
import { askForFile } from './askForFile';

/** JPEG has no transparency, and would turn it black. */
const PAPER = 'white';

async function choose(attributes?: Record<string, string>): Promise<ChosenFile | null> {
  const file = await askForFile(attributes);
  return file && chosenFileOf(file);
}

export const webMedia: Media = {
  // Only a browser that can open the camera from a file field has this property.
  get hasCamera() {
    return 'capture' in HTMLInputElement.prototype;
  },

  choosePicture: source =>
    choose({ accept: 'image/*', ...(source === 'camera' && { capture: 'environment' }) }),

  chooseFile: () => choose(),

  async shrink(uri) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = shrunk(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    context.fillStyle = PAPER;
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PICTURE_QUALITY });
    URL.revokeObjectURL(uri);
    return { uri: URL.createObjectURL(jpeg), bytes: jpeg.size, aspectRatio: width / height };
  },

  async embed(uri) {
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(uri)).blob());
    await new Promise((onload, onerror) => Object.assign(reader, { onload, onerror }));
    return reader.result as string;
  },
};
