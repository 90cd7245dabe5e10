import { useTranslation } from 'react-i18next';
import { usePrompts } from '../components/Prompts';
import { useServices } from '../services';

/** Asks first, and says so when changes that the server never got would go. */
export function useSignOut(onConfirmed?: () => void): () => Promise<void> {
  const { t } = useTranslation('account');
  const { workspace } = useServices();
  const { confirm } = usePrompts();
  return async () => {
    // A file counts as the write that names it.
    const count = (await workspace.unsavedWrites()).filter(({ upload }) => !upload).length;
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
