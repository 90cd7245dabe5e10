import type { Tabs } from '../device';

/** A phone runs one copy of the app, so there is nobody to wait for or to tell. */
export const onlyTab: Tabs = {
  exclusively: (_lockName, task) => task(),
  tell: () => undefined,
  listen: () => () => undefined,
};
