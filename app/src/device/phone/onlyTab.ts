import type { Tabs } from '../device';

const lastTurns = new Map<string, Promise<unknown>>();

/** A phone runs one copy of the app, so there is nobody to tell. Its own tasks still take turns. */
export const onlyTab: Tabs = {
  exclusively(lockName, task) {
    const turn = Promise.allSettled([lastTurns.get(lockName)]).then(() => task());
    lastTurns.set(lockName, turn);
    return turn;
  },
  tell: () => undefined,
  listen: () => () => undefined,
};
