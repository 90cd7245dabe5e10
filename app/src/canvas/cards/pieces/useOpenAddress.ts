import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { usePrompts } from '../../../components/Prompts';

/** Opens an address that `parseAddress` has let through, and says so if no app takes it. */
export function useOpenAddress(): (href: string) => void {
  const { t } = useTranslation('cards');
  const { toast } = usePrompts();
  return href => void Linking.openURL(href).catch(() => toast(t('link.noApp')));
}
