import {
  lazy,
  Suspense,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';

/** What a browser's first script leaves out follows it at once, and so still works if the signal then goes. */
export function fetchSoon(load: () => Promise<unknown>): void {
  setTimeout(() => void load().catch(() => undefined));
}

/** A page never asks again for a script that failed to arrive, so only a reload mends this. */
export class MissingScript extends Error {}

/** A component that the first script leaves out. */
export function fetchedLater<Props extends object>(
  fetchComponent: () => Promise<ComponentType<Props>>,
  meanwhile?: (props: Props) => ReactNode,
): ComponentType<Props> {
  let fetched: ComponentType<Props> | undefined;
  const load = async (): Promise<{ default: ComponentType<Props> }> => ({
    default: (fetched = await fetchComponent().catch((cause: unknown) => {
      throw new MissingScript('Failed to load a script', { cause });
    })),
  });
  const Awaited = lazy(load) as ComponentType<Props>;
  fetchSoon(load);

  return function FetchedLater(props: Props): ReactElement {
    const [Component] = useState(() => fetched ?? Awaited);
    return (
      <Suspense fallback={meanwhile?.(props)}>
        <Component {...props} />
      </Suspense>
    );
  };
}
