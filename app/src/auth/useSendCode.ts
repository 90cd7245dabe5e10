import { useTranslation } from 'react-i18next';
import { useServices } from '../services';

/** Has the server mail a code, in the language on screen. */
export function useSendCode(): (email: string) => Promise<void> {
  const { api } = useServices().workspace;
  const locale = useTranslation().i18n.language;
  return email => api.anonymous({ method: 'POST', url: '/auth/code', data: { email, locale } });
}
