import { useTranslation } from 'react-i18next';
import { usePrompts } from '../components/Prompts';
import type { OutgoingDocument } from '../device/device';
import { useServices } from '../services';

const LONGEST_NAME = 60;

/** Someone's words as a file name: no folders, and nothing that a file system refuses. */
export function fileNameFrom(words: string, extension: string): string {
  const plain = words
    .replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069/\\:*?"<>|]+/gu, ' ')
    .replace(/^[\s.]+/, '');
  return `${[...plain].slice(0, LONGEST_NAME).join('').trim() || 'Corkloom'}.${extension}`;
}

/** Hands a file to the person, and says so if that fails. */
export function useSaveDocument(): (
  document: OutgoingDocument & { extension: string },
) => Promise<void> {
  const { t } = useTranslation();
  const { device } = useServices();
  const { toast } = usePrompts();
  return ({ name, extension, ...document }) =>
    device.documents
      .save({ ...document, name: fileNameFrom(name, extension) })
      .catch(() => toast(t('errors.fileNotSaved')));
}
