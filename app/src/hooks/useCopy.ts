import { useTranslation } from 'react-i18next';
import { usePrompts } from '../components/Prompts';
import { useServices } from '../services';

/** Puts text on the clipboard, and says whether that worked. */
export function useCopy(): (text: string) => void {
  const { t } = useTranslation();
  const { device } = useServices();
  const { toast } = usePrompts();
  return text =>
    void device.clipboard.writeText(text).then(
      () => toast(t('copied')),
      () => toast(t('errors.clipboard')),
    );
}
