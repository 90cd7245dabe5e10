import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { Documents } from '../device';

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

async function readText(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    return (await BlobUtil.fs.readFile(path, 'utf8')) as string;
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}

export const phoneDocuments: Documents = {
  async pick() {
    const [file] = (await pick().catch(nullIfCancelled)) ?? [];
    return file
      ? { name: file.name ?? '', bytes: file.size ?? 0, readText: () => readText(file.uri) }
      : null;
  },

  async save({ name, mimeType, data, encoding }) {
    const folder = BlobUtil.fs.dirs.CacheDir;
    await BlobUtil.fs.writeFile(`${folder}/${name}`, data, encoding);
    try {
      const sourceUris = [`file://${encodeURI(folder)}/${encodeURIComponent(name)}`];
      await saveDocuments({ sourceUris, fileName: name, mimeType, copy: true }).catch(
        nullIfCancelled,
      );
    } finally {
      await BlobUtil.fs.unlink(`${folder}/${name}`);
    }
  },
};
