import type { Documents } from '../device';
import { askForFile } from './askForFile';
import { saveBlob } from './saveBlob';

export const webDocuments: Documents = {
  async pick() {
    const file = await askForFile();
    return file && { name: file.name, bytes: file.size, readText: () => file.text() };
  },

  async save({ name, mimeType, data, encoding }) {
    const blob =
      encoding === 'utf8'
        ? new Blob([data], { type: mimeType })
        : await (await fetch(`data:${mimeType};base64,${data}`)).blob();
    saveBlob(blob, name);
  },
};
