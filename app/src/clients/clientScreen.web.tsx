import { lazy, Suspense, useState, type ComponentType, type ReactElement } from 'react';
import { NotFetched } from '../components/NotFetched';
import type * as pages from './pages';

type Pages = typeof pages;

let fetched: Pages | undefined;
const fetchPages = async (): Promise<Pages> => (fetched = await import('./pages'));

// They are not in the first script, but follow it at once, so that they open if the signal then goes.
setTimeout(() => void fetchPages().catch(() => undefined));

export function clientScreen(name: keyof Pages): ComponentType<object> {
  const Awaited = lazy(async () => ({ default: (await fetchPages())[name] as ComponentType }));
  return function ClientScreen(props: object): ReactElement {
    const [Page] = useState(() => (fetched?.[name] as ComponentType | undefined) ?? Awaited);
    return (
      <Suspense fallback={<NotFetched />}>
        <Page {...props} />
      </Suspense>
    );
  };
}
