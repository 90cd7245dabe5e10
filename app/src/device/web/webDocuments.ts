import type { Documents } from '../device';
import { askForFile } from './askForFile';
import { saveBlob } from './saveBlob';

let printFrame: HTMLIFrameElement | undefined;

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

  async print({ html }) {
    // Some browsers go on reading the frame after `print` returns, so it stays until the next one.
    printFrame?.remove();
    const frame = (printFrame = document.createElement('iframe'));
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
    await new Promise(onload =>
      document.body.append(Object.assign(frame, { srcdoc: html, onload })),
    );
    frame.contentWindow?.print();
  },
};
