import { useTranslation } from 'react-i18next';
import { usePrompts } from '../components/Prompts';
import { CameraRefused, type ChosenFile, type Picture, type PictureSource } from '../device/files';
import { isolate } from '../i18n/direction';
import { useServices } from '../services';
import { pictureFrom } from './pictures';

interface Choosers {
  choosePicture: (source: PictureSource) => Promise<Picture | null>;
  chooseFile: () => Promise<ChosenFile | null>;
}

/** Each gives null when the person cancels, or after telling them what went wrong. */
export function useChooseFile(): Choosers {
  const { t } = useTranslation('files');
  const { media } = useServices().device;
  const { confirm } = usePrompts();

  const tell = async (message: string): Promise<null> => {
    await confirm({ title: t('notAdded.title'), message });
    return null;
  };

  const choosePicture: Choosers['choosePicture'] = async source => {
    try {
      const file = await media.choosePicture(source);
      if (!file) return null;
      const name = source === 'camera' ? t('picture.photo') : file.name;
      return (
        (await pictureFrom(media, { ...file, name })) ??
        tell(t('notAdded.notPicture', { name: isolate(name) }))
      );
    } catch (error) {
      if (!(error instanceof CameraRefused)) return tell(t('notAdded.unreadable'));
      const offer = {
        title: t('cameraRefused.title'),
        message: t('cameraRefused.message'),
        action: t('picture.gallery'),
      };
      return (await confirm(offer)) ? choosePicture('gallery') : null;
    }
  };

  return {
    choosePicture,
    chooseFile: () => media.chooseFile().catch(() => tell(t('notAdded.unreadable'))),
  };
}
