import { useTranslation } from 'react-i18next';
import { usePrompts } from '../components/Prompts';
import { useServices } from '../services';

/** Asks first, and says so when changes that the server never got would go. */
export function useSignOut(onConfirmed?: () => void): () => Promise<void> {
  const { t } = useTranslation('account');
  const { workspace } = useServices();
  const { confirm } = usePrompts();
  return async () => {
    const count = await workspace.countUnsaved();
    const message = count > 0 ? t('signOut.unsent', { count }) : t('signOut.message');
    if (
      !(await confirm({
        title: t('signOut.title'),
        message,
        action: t('signOut.action'),
        destructive: true,
      }))
    )
      return;
    onConfirmed?.();
    await workspace.signOut();
  };
}
