import { Platform } from 'react-native';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { isFile, type Answer, type FileFolder, type Transfer } from '../files';
import { HANDED_OUT, makeFolder, removeIfThere } from './disk';
import { offerToSave, pathOf } from './phoneDocuments';

async function answerTo(
  task: StatefulPromise<FetchBlobResponse>,
  direction: 'uploadProgress' | 'progress',
  { signal, onProgress }: Transfer,
): Promise<Omit<Answer, 'text'>> {
  signal.addEventListener('abort', () => void task.cancel());
  void task[direction]({ interval: 100 }, (done, total) => onProgress(Math.max(0, done / total)));
  const { status, headers } = (await task).info() as { status: number; headers: HeadersInit };
  return { status, contentType: new Headers(headers).get('content-type') ?? '' };
}

/** Keeps files under Documents, which the system never empties. iOS moves it on each update. */
export function phoneFolder(name: string): FileFolder {
  const { fs } = BlobUtil;
  const folder = `${fs.dirs.DocumentDir}/files/${name}`;
  const openedFolder = `${fs.dirs.CacheDir}/opened`;
  // To a picture's path that has no extension, iOS adds ".png".
  const at = (key: string): string => `${folder}/${key}.bin`;

  return {
    keys: async () =>
      (await fs.exists(folder)) ? (await fs.ls(folder)).map(file => file.replace('.bin', '')) : [],
    has: key => fs.exists(at(key)),
    async keep(key, uri) {
      await makeFolder(folder);
      await fs.mv(pathOf(uri), at(key));
    },
    async copy(key, uri) {
      await makeFolder(folder);
      await fs.cp(pathOf(uri), at(key));
    },
    pictureUri: key => Promise.resolve(`file://${encodeURI(at(key))}`),
    async upload(key, fields, transfer) {
      const headers = { ...transfer.headers, 'Content-Type': 'multipart/form-data' };
      const task = BlobUtil.fetch('POST', transfer.url, headers, [
        ...Object.entries(fields).map(([field, data]) => ({ name: field, data })),
        { name: 'file', filename: key, data: BlobUtil.wrap(at(key)) },
      ]);
      const answer = await answerTo(task, 'uploadProgress', transfer);
      return { ...answer, text: String(await (await task).text()) };
    },
    async download(key, transfer) {
      const path = `${fs.dirs.CacheDir}/${key}.part`;
      try {
        const task = BlobUtil.config({ path }).fetch('GET', transfer.url, transfer.headers);
        const answer = await answerTo(task, 'progress', transfer);
        if (!isFile(answer)) return { ...answer, text: String(await fs.readFile(path, 'utf8')) };
        await makeFolder(folder);
        await fs.mv(path, at(key));
        return { ...answer, text: '' };
      } finally {
        await removeIfThere(path);
      }
    },
    async open(key, label) {
      // Viewers go by a file's name.
      const copy = `${openedFolder}/${label.name}`;
      await removeIfThere(openedFolder);
      await makeFolder(openedFolder);
      await fs.cp(at(key), copy);
      try {
        if (Platform.OS === 'ios') await BlobUtil.ios.openDocument(copy);
        else await BlobUtil.android.actionViewIntent(copy, label.mimeType || '*/*');
      } catch {
        await offerToSave(openedFolder, label);
      }
    },
    remove: key => removeIfThere(at(key)),
    clear: async () =>
      void (await Promise.all([folder, openedFolder, HANDED_OUT].map(removeIfThere))),
  };
}
