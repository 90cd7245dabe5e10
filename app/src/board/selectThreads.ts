import type { WorkUpdate } from '@corkloom/core';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '../store/createStore';
import { selectTables } from '../store/selectors';

/** A board's updates by the id of their card, oldest first. */
export const selectThreads = createSelector(
  (state: AppState, projectId: string) => selectTables(state, projectId).updates,
  (updates): ReadonlyMap<string, WorkUpdate[]> => {
    const threads = new Map<string, WorkUpdate[]>();
    for (const update of Object.values(updates).sort((a, b) => a.createdAt - b.createdAt)) {
      const thread = threads.get(update.workCardId) ?? [];
      thread.push(update);
      threads.set(update.workCardId, thread);
    }
    return threads;
  },
);
