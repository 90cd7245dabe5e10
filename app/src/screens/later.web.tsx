import type { ComponentType } from 'react';
import { fetchedLater } from '../components/fetchedLater';
import { NotFetched } from '../components/NotFetched';
import type * as screens from './laterScreens';

export function later(name: keyof typeof screens): ComponentType {
  return fetchedLater(
    async () => (await import('./laterScreens'))[name] as ComponentType,
    () => <NotFetched />,
  );
}
