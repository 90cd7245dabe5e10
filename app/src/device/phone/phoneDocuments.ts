import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { LIGHT_COLORS } from '../../theme/colors';
import type { Documents } from '../device';
import type { FileLabel } from '../files';
import { HANDED_OUT, makeFolder, removeIfThere } from './disk';

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

export function pathOf(fileUri: string): string {
  return decodeURIComponent(fileUri.replace('file://', ''));
}

export async function pickDocument(): Promise<DocumentPickerResponse | undefined> {
  return (await pick().catch(nullIfCancelled))?.[0];
}

export async function localCopyOf(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return copy.localUri;
}

export async function offerToSave(folder: string, { name, mimeType }: FileLabel): Promise<void> {
  const sourceUris = [`file://${encodeURI(folder)}/${encodeURIComponent(name)}`];
  const [saved] =
    (await saveDocuments({ sourceUris, fileName: name, mimeType, copy: true }).catch(
      nullIfCancelled,
    )) ?? [];
  if (saved?.error) throw new Error(saved.error);
}

async function readText(uri: string): Promise<string> {
  const path = pathOf(await localCopyOf(uri));
  try {
    return (await BlobUtil.fs.readFile(path, 'utf8')) as string;
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}

export const phoneDocuments: Documents = {
  async pick() {
    const file = await pickDocument();
    return file
      ? { name: file.name ?? '', bytes: file.size ?? 0, readText: () => readText(file.uri) }
      : null;
  },

  async save({ name, mimeType, data, encoding }) {
    const folder = BlobUtil.fs.dirs.CacheDir;
    await BlobUtil.fs.writeFile(`${folder}/${name}`, data, encoding);
    try {
      await offerToSave(folder, { name, mimeType });
    } finally {
      await BlobUtil.fs.unlink(`${folder}/${name}`);
    }
  },

  async print({ name, html }) {
    // Android refuses a name of under three characters.
    const fileName = name.padEnd(3, '_');
    const { filePath } = await generatePDF({ html, fileName, bgColor: LIGHT_COLORS.card });
    const path = `${HANDED_OUT}/${fileName}.pdf`;
    await makeFolder(HANDED_OUT);
    await removeIfThere(path);
    await BlobUtil.fs.mv(filePath, path);
    const url = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
    await Share.open({ url, type: 'application/pdf', failOnCancel: false });
  },
};
