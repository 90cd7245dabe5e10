import { useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { TOP_PAGES } from './routes';

/** A top page stays in the history for Back, but is unmounted while another top page replaces it. */
export function TopPage({ children }: PropsWithChildren): ReactElement | null {
  const { key } = useRoute();
  const isCurrent = useNavigationState(
    ({ routes }) => routes.filter(({ name }) => TOP_PAGES.has(name)).at(-1)?.key === key,
  );
  return isCurrent ? <ErrorBoundary>{children}</ErrorBoundary> : null;
}
