import axios from 'axios';
import { isFile, type Answer, type FileFolder, type Transfer } from '../files';
import { saveBlob } from './saveBlob';

async function send(
  { onProgress, ...request }: Transfer,
  data?: FormData,
): Promise<Omit<Answer, 'text'> & { body: Blob }> {
  const response = await axios.request<Blob>({
    ...request,
    data,
    method: data ? 'POST' : 'GET',
    responseType: 'blob',
    validateStatus: null,
    [data ? 'onUploadProgress' : 'onDownloadProgress']: ({ progress = 0 }) => onProgress(progress),
  });
  const contentType = String(response.headers['content-type']);
  return { status: response.status, contentType, body: response.data };
}

/** Keeps files in the browser's Cache Storage, which all tabs share. */
export function webFolder(name: string): FileFolder {
  const cacheName = `corkloom-files/${name}`;
  const addressOf = (key: string): string => `/kept/${key}`;
  const find = (key: string): Promise<Response | undefined> =>
    caches.match(addressOf(key), { cacheName });
  const put = async (key: string, body: Blob): Promise<void> =>
    (await caches.open(cacheName)).put(addressOf(key), new Response(body));
  const copy = async (key: string, uri: string): Promise<void> =>
    put(key, await (await fetch(uri)).blob());
  // Never under the file's own type: opened at a blob address, a page or an SVG would run as ours.
  const read = async (key: string, type = 'application/octet-stream'): Promise<Blob> => {
    const response = await find(key);
    if (!response) throw new Error(`There is no file ${key}`);
    return new Blob([await response.blob()], { type });
  };

  return {
    keys: async () =>
      (await (await caches.open(cacheName)).keys()).map(({ url }) => url.replace(/^.*\//, '')),
    has: async key => (await find(key)) !== undefined,
    async keep(key, uri) {
      await copy(key, uri);
      URL.revokeObjectURL(uri);
    },
    copy,
    pictureUri: async key => URL.createObjectURL(await read(key, 'image/jpeg')),
    async upload(key, fields, transfer) {
      const form = new FormData();
      for (const [field, value] of Object.entries(fields)) form.append(field, value);
      form.append('file', await read(key));
      const { body, ...answer } = await send(transfer, form);
      return { ...answer, text: await body.text() };
    },
    async download(key, transfer) {
      const { body, ...answer } = await send(transfer);
      if (!isFile(answer)) return { ...answer, text: await body.text() };
      await put(key, body);
      return { ...answer, text: '' };
    },
    open: async (key, label) => saveBlob(await read(key), label.name),
    remove: async key => void (await (await caches.open(cacheName)).delete(addressOf(key))),
    clear: async () => void (await caches.delete(cacheName)),
  };
}
