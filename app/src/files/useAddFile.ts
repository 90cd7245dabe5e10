import { CAPS } from '@corkloom/core';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../api/ApiClient';
import { usePrompts } from '../components/Prompts';
import { isolate } from '../i18n/direction';
import { useByteSize } from '../i18n/useByteSize';
import { useServices } from '../services';
import type { Files } from './Files';

/** `Files.add`, which tells the person why a file was not added, and then gives false. */
export function useAddFile(): Files['add'] {
  const { t } = useTranslation('files');
  const { workspace } = useServices();
  const { confirm } = usePrompts();
  const byteSize = useByteSize();

  return async (owner, file, write) => {
    try {
      return (await workspace.files?.add(owner, file, write)) ?? false;
    } catch (error) {
      const cause = isRefusal(error, 'empty_file') ? 'empty' : 'notKept';
      const name = isolate(file.name);
      const message = isRefusal(error, 'too_large')
        ? t('notAdded.tooLarge', { name, most: byteSize(CAPS.fileBytes) })
        : t(`notAdded.${cause}`, { name });
      // A full plan has opened Upgrade.
      if (!isRefusal(error, 'limit_reached')) void confirm({ title: t('notAdded.title'), message });
      return false;
    }
  };
}
