import BlobUtil from 'react-native-blob-util';

/** Copies that other apps may read much later. They go when the account leaves the device. */
export const HANDED_OUT = `${BlobUtil.fs.dirs.CacheDir}/handed-out`;

export async function makeFolder(path: string): Promise<void> {
  // Android rejects one that exists already. Any other failure shows in the write that follows.
  await BlobUtil.fs.mkdir(path).catch(() => undefined);
}

export async function removeIfThere(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}
