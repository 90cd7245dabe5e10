import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { isRefusal, Unreachable } from '../api/ApiClient';
import { usePrompts } from '../components/Prompts';
import type { FileLabel } from '../device/files';
import { fileNameFrom } from '../hooks/useSaveDocument';
import { useDescribeError } from '../i18n/useDescribeError';
import { useServices } from '../services';
import { splitName } from './fileNames';

export const OPENING =
  Platform.OS === 'web'
    ? ({ icon: 'tray-arrow-down', label: 'file.download' } as const)
    : ({ icon: 'open-in-new', label: 'file.open' } as const);

/** Opens a stored file on a phone, and downloads it in a browser. */
export function useOpenFile(
  path: string,
  { name, mimeType }: FileLabel,
  onMissing?: () => void,
): { open: () => void; isOpening: boolean } {
  const { t } = useTranslation('files');
  const { workspace } = useServices();
  const { toast } = usePrompts();
  const describe = useDescribeError();
  const [isOpening, setOpening] = useState(false);

  const open = (): void => {
    if (isOpening) return;
    const { stem, extension } = splitName(name);
    setOpening(true);
    void workspace.files?.cache
      .open(path, { name: fileNameFrom(stem, extension).replace(/\.$/, ''), mimeType })
      .catch((error: unknown) => {
        toast(error instanceof Unreachable ? t('file.unreachable') : describe(error));
        if (isRefusal(error, 'not_found')) onMissing?.();
      })
      .finally(() => setOpening(false));
  };
  return { open, isOpening };
}
