import { Platform } from 'react-native';

/** Contents by path. */
export const disk = new Map();
export const folders = new Set();
/** Stands for the server. It gets the request, and gives `{ status, type, body }`. */
export const serve = jest.fn();

const under = folder => [...disk.keys()].filter(path => path.startsWith(`${folder}/`));

function copy(from, to) {
  if (!disk.has(from) || !folders.has(to.replace(/\/[^/]*$/, ''))) throw new Error('ENOENT');
  disk.set(to, disk.get(from));
}

const fs = {
  dirs: { DocumentDir: '', CacheDir: '/cache' },
  exists: async path => disk.has(path) || folders.has(path),
  ls: async folder => under(folder).map(path => path.slice(folder.length + 1)),
  stat: async path => ({ size: disk.get(path).length }),
  readFile: async path => disk.get(path),
  cp: async (from, to) => copy(from, to),
  async mv(from, to) {
    copy(from, to);
    disk.delete(from);
  },
  async mkdir(folder) {
    if (folders.has(folder)) throw new Error('EEXIST');
    folders.add(folder);
  },
  async unlink(path) {
    for (const each of [path, ...under(path)]) disk.delete(each);
    folders.delete(path);
  },
};

function readPart({ name, filename, data }) {
  if (!filename) return [name, data];
  const path = data.replace('wrapped://', '');
  if (!disk.has(path) && Platform.OS === 'ios') throw new Error('ENOENT');
  return [name, disk.get(path) ?? ''];
}

/** Resolves on any status, and writes any body to `path`, as the library does. */
const fetcher = path => (method, url, headers, parts) => {
  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('Cancelled'));
    const form =
      headers['Content-Type'] === 'multipart/form-data' ? parts.map(readPart) : undefined;
    Promise.resolve(serve({ method, url, headers, form })).then(({ status, type, body }) => {
      if (path) disk.set(path, body);
      const header = Platform.OS === 'ios' ? 'Content-Type' : 'content-type';
      resolve({ info: () => ({ status, headers: { [header]: type } }), text: () => body });
    }, reject);
  });
  // Android reports its counts as strings.
  const report = (_config, listener) => listener('1', '4');
  return Object.assign(task, { cancel, progress: report, uploadProgress: report });
};

export default {
  fs,
  fetch: fetcher(undefined),
  config: ({ path }) => ({ fetch: fetcher(path) }),
  wrap: path => `wrapped://${path}`,
  ios: { openDocument: jest.fn() },
  android: { actionViewIntent: jest.fn() },
};
