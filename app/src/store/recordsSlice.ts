import {
  CLIENT_RECORDS,
  EMPTY_TABLES,
  isEqual,
  withChanges,
  type Change,
  type ChangePage,
  type Commit,
  type Project,
  type Tables,
} from '@corkloom/core';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { accountForgotten } from './sessionSlice';

/** Records that the server has confirmed, complete up to the timestamp `cursor`. */
export interface Scope {
  cursor: number;
  tables: Tables;
}

/** One scope for each project's contents, by its id, one for the list of projects and one for client records. */
export type RecordsState = Readonly<Record<string, Scope>>;

type ScopePage = ChangePage & { scopeId: string };

export const PROJECT_LIST = 'projects';
export { CLIENT_RECORDS };

export const projectsListed = createAction<Project[]>('records/projectsListed');
export const pagePulled = createAction<ScopePage>('records/pagePulled');
/** A whole scope, which may be older than the one held. */
export const scopeReplaced = createAction<ScopePage>('records/scopeReplaced');
/** A commit that directly follows its scope's cursor. */
export const commitApplied = createAction<Commit>('records/commitApplied');

function advanced(scope: Scope | undefined, changes: Change[], cursor: number): Scope {
  return { cursor, tables: withChanges(scope?.tables ?? EMPTY_TABLES, changes) };
}

function withList(state: RecordsState, list: Project[]): RecordsState {
  const known = state[PROJECT_LIST]?.tables.projects ?? {};
  const changes = list.map((project): Change => ({
    resource: 'projects',
    id: project.id,
    record: isEqual(known[project.id], project) ? (known[project.id] as Project) : project,
  }));
  const scopeIds = [CLIENT_RECORDS, ...list.map(({ id }) => id)];
  const kept = scopeIds.flatMap(id => (state[id] ? [[id, state[id]] as const] : []));
  return { ...Object.fromEntries(kept), [PROJECT_LIST]: advanced(undefined, changes, 0) };
}

function withCommit(state: RecordsState, { projectId, timestamp, changes }: Commit): RecordsState {
  if (projectId === CLIENT_RECORDS)
    return { ...state, [projectId]: advanced(state[projectId], changes, timestamp) };
  const { [projectId]: contents, ...others } = state;
  const project = state[PROJECT_LIST]?.tables.projects[projectId];
  const listChange: Change = changes.find(({ resource }) => resource === 'projects') ?? {
    resource: 'projects',
    id: projectId,
    record: project ? { ...project, updatedAt: timestamp } : null,
  };
  const list = advanced(state[PROJECT_LIST], [listChange], 0);
  if (!listChange.record) return { ...others, [PROJECT_LIST]: list };
  const inside = changes.filter(change => change !== listChange);
  return { ...others, [PROJECT_LIST]: list, [projectId]: advanced(contents, inside, timestamp) };
}

function withPage(state: RecordsState, scopeId: string, page: ChangePage): RecordsState {
  const scope = state[scopeId];
  const exists = scopeId === CLIENT_RECORDS || state[PROJECT_LIST]?.tables.projects[scopeId];
  if (!exists || (scope && page.timestamp <= scope.cursor)) return state;
  // A page from zero is the whole scope.
  const kept = scope?.cursor ? scope : undefined;
  return { ...state, [scopeId]: advanced(kept, page.changes, page.timestamp) };
}

// A plain reducer: Immer would walk and freeze thousands of records on every commit.
export function recordsReducer(state: RecordsState = {}, action: UnknownAction): RecordsState {
  if (commitApplied.match(action)) return withCommit(state, action.payload);
  if (projectsListed.match(action)) return withList(state, action.payload);
  if (pagePulled.match(action)) return withPage(state, action.payload.scopeId, action.payload);
  if (scopeReplaced.match(action)) {
    const { scopeId, changes, timestamp } = action.payload;
    return { ...state, [scopeId]: advanced(undefined, changes, timestamp) };
  }
  return accountForgotten.match(action) ? {} : state;
}
