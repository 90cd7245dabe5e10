import type { Peer, Person } from '@corkloom/core';
import { useSyncExternalStore } from 'react';
import { useServices } from '../services';
import { usePeople } from './usePeople';

const NOBODY: readonly Peer[] = [];
const neverChanges = () => (): void => undefined;

/** Something about the other people's devices in the open project. Renders again only when that changes. */
export function usePeers<Part>(pick: (peers: readonly Peer[]) => Part): Part {
  const { presence } = useServices().backend.realtime;
  return useSyncExternalStore(presence?.subscribe ?? neverChanges, () =>
    pick(presence?.getPeers() ?? NOBODY),
  );
}

/** The other people who have the project open. */
export function useOthersHere(projectId: string): Person[] {
  // Text, so that a moving cursor is no change.
  const userIds = usePeers(peers =>
    peers.map(peer => peer.projectId === projectId && peer.userId).join(),
  );
  return usePeople(projectId).filter(({ id }) => userIds.includes(id));
}
