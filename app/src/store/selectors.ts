import { countToward, EMPTY_TABLES, type Project, type Tables, type User } from '@corkloom/core';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from './createStore';
import { overlay } from './overlay';
import { scopeIdOf, type QueuedWrite } from './queueSlice';
import { CLIENT_RECORDS, PROJECT_LIST } from './recordsSlice';

const NO_IDS: ReadonlySet<string> = new Set();

const selectQueue = (state: AppState): readonly QueuedWrite[] => state.queue;
const pickScopeId = (_state: AppState, scopeId: string): string => scopeId;

export const selectUser = (state: AppState): User | null => state.session.user;
export const selectIsSignedIn = ({ session, status }: AppState): boolean =>
  session.user !== null && !session.expired && !status.isStoringSignIn;

/** Writes that are on their way, oldest first. */
export const selectUnsent = createSelector(selectQueue, queue =>
  queue.filter(write => !write.refusal),
);

/** The Not saved list. Each group is a refused write followed by those that depend on it. */
export const selectNotSaved = createSelector(selectQueue, (queue): QueuedWrite[][] => {
  const groupIds = new Set(
    queue.flatMap(({ refusal, isHeld }) => (refusal && !isHeld ? refusal.groupId : [])),
  );
  return [...groupIds].map(groupId => queue.filter(write => write.refusal?.groupId === groupId));
});

const selectUnsentIn = createSelector(selectUnsent, pickScopeId, (writes, scopeId) =>
  writes.filter(write => scopeIdOf(write) === scopeId),
);

// A cache stored before a resource existed has no table for it.
const selectConfirmed = createSelector(
  (state: AppState, scopeId: string) => state.records[scopeId]?.tables,
  (tables): Tables => ({ ...EMPTY_TABLES, ...tables }),
);

/** What the screen shows of a project's contents, of the project list or of the client records. */
export const selectTables = createSelector(
  selectConfirmed,
  selectUnsentIn,
  selectUser,
  (confirmed, writes, user) => (user ? overlay(confirmed, writes, user) : confirmed),
);

/** Most recently changed first. */
export const selectProjects = createSelector(
  (state: AppState) => selectTables(state, PROJECT_LIST).projects,
  (projects): Project[] => Object.values(projects).sort((a, b) => b.updatedAt - a.updatedAt),
);

export function selectProject(state: AppState, projectId: string): Project | undefined {
  return selectProjects(state).find(({ id }) => id === projectId);
}

export function selectOwnedProjectCount(state: AppState): number {
  return selectProjects(state).filter(({ ownerId }) => ownerId === state.session.user?.id).length;
}

/** False until this device has fetched the scope once. A project made here has nothing to fetch. */
export function selectIsLoaded({ records }: AppState, scopeId: string): boolean {
  const isProject = scopeId !== PROJECT_LIST && scopeId !== CLIENT_RECORDS;
  return scopeId in records || (isProject && !records[PROJECT_LIST]?.tables.projects[scopeId]);
}

const selectCountedElements = createSelector(selectTables, tables =>
  countToward('elements', tables),
);

export function selectElementCount(state: AppState, projectId: string): number {
  const unfetched = selectIsLoaded(state, projectId)
    ? 0
    : (selectProject(state, projectId)?.elementCount ?? 0);
  return unfetched + selectCountedElements(state, projectId);
}

const selectQueuedIds = createSelector(selectUnsent, (writes): ReadonlySet<string> =>
  writes.length
    ? new Set(
        writes.flatMap(({ parentIds, operations }) => [
          ...parentIds,
          ...operations.map(({ id }) => id),
        ]),
      )
    : NO_IDS,
);

/** What wears the Pending chip: records and their parents. A write on a good link is gone too soon to show. */
export function selectPendingIds(state: AppState): ReadonlySet<string> {
  return state.status.connection === 'online' ? NO_IDS : selectQueuedIds(state);
}
