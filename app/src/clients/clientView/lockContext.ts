import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnerPrompt } from '../../device/device';
import type { ClientViewLock } from './ClientViewLock';

export const LockContext = createContext<ClientViewLock | null>(null);

export function useClientViewLock(): ClientViewLock {
  const lock = useContext(LockContext);
  if (!lock) throw new Error('useClientViewLock needs a ClientViewGate');
  return lock;
}

export function useOwnerPrompt(): OwnerPrompt {
  const { t } = useTranslation(['site', 'common']);
  return {
    title: t('clientView.prompt'),
    cancel: t('common:cancel'),
    account: t('clientView.name'),
  };
}
