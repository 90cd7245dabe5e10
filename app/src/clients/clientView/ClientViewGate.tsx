import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { PromptsProvider } from '../../components/Prompts';
import { useServices } from '../../services';
import { RemindersProvider } from '../visits/RemindersProvider';
import { ClientViewLock } from './ClientViewLock';
import { ClientViewScreen } from './ClientViewScreen';
import { LockContext } from './lockContext';

/**
 * Shows the owner's app or Client view, never both, and neither until the lock has been read. Each
 * has prompts of its own, so that no toast or question crosses over.
 */
export function ClientViewGate({
  children: renderOwnersApp,
}: {
  children: (leftClientId?: string) => ReactElement;
}): ReactElement | null {
  const { device } = useServices();
  const [keeper] = useState(() => new ClientViewLock(device));
  const { lock, leftClientId } = useSyncExternalStore(keeper.watch, () => keeper.state);
  if (lock === undefined) return null;
  return (
    <LockContext value={keeper}>
      <PromptsProvider key={lock ? 'client' : 'owner'}>
        <RemindersProvider isDiscreet={lock !== null}>
          <ErrorBoundary>
            {lock ? <ClientViewScreen lock={lock} /> : renderOwnersApp(leftClientId)}
          </ErrorBoundary>
        </RemindersProvider>
      </PromptsProvider>
    </LockContext>
  );
}
