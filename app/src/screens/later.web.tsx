import { lazy, Suspense, useState, type ComponentType, type ReactElement } from 'react';
import { NotFetched } from '../components/NotFetched';
import type * as screens from './laterScreens';

type Screens = typeof screens;

let fetched: Screens | undefined;
const fetchScreens = async (): Promise<Screens> => (fetched = await import('./laterScreens'));

// They are not in the first script, but follow it at once, so that they open if the signal then goes.
setTimeout(() => void fetchScreens().catch(() => undefined));

export function later(name: keyof Screens): ComponentType<object> {
  const Awaited = lazy(async () => ({ default: (await fetchScreens())[name] as ComponentType }));
  return function LaterScreen(props: object): ReactElement {
    const [Screen] = useState(() => (fetched?.[name] as ComponentType | undefined) ?? Awaited);
    return (
      <Suspense fallback={<NotFetched />}>
        <Screen {...props} />
      </Suspense>
    );
  };
}
