import type { Documents } from '../device';

export const webDocuments: Documents = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, bytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),

  async save({ name, mimeType, data, encoding }) {
    const blob =
      encoding === 'utf8'
        ? new Blob([data], { type: mimeType })
        : await (await fetch(`data:${mimeType};base64,${data}`)).blob();
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
};
