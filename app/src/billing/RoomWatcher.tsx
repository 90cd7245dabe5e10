import { PLAN_LIMITS, type LimitName } from '@corkloom/core';
import { useEffect, useRef } from 'react';
import { useServices } from '../services';
import type { AppState } from '../store/createStore';
import { useAppSelector } from '../store/hooks';
import { selectNotSaved, selectProject } from '../store/selectors';
import { useFreshPlan } from './useFreshPlan';

function allowanceOf(state: AppState, projectId: string, limit: LimitName): number | undefined {
  const { user } = state.session;
  const project = selectProject(state, projectId);
  if (!project || project.ownerId === user?.id) return user?.limits[limit];
  // All that a collaborator sees of the owner's plan is the project's limit on elements.
  return Object.values(PLAN_LIMITS).find(plan => plan.elements === project.elementLimit)?.[limit];
}

/** The groups in Not saved that were refused under a lower limit than today's. */
function selectOutgrown(state: AppState): string[] {
  if (state.status.connection === 'offline') return [];
  return selectNotSaved(state).flatMap(([write]) => {
    if (!write?.refusal?.limit) return [];
    const { limit, details, groupId } = write.refusal;
    const allowed = allowanceOf(state, write.placeId, limit) ?? 0;
    return allowed > Number(details?.allowed) ? [groupId] : [];
  });
}

/** Sends again what a plan had no room for, once that plan has risen. */
export function RoomWatcher(): null {
  const { workspace } = useServices();
  const outgrown = useAppSelector(state => selectOutgrown(state).join());
  const retried = useRef(new Set<string>());
  useFreshPlan(useAppSelector(state => state.queue.some(({ refusal }) => refusal?.limit)));

  useEffect(() => {
    if (!outgrown) return;
    // It may instead be the cached plan that is out of date.
    void workspace.refresh().then(() => {
      for (const groupId of selectOutgrown(workspace.store.getState())) {
        if (!retried.current.has(groupId)) workspace.retry(groupId);
        retried.current.add(groupId);
      }
    });
  }, [workspace, outgrown]);

  return null;
}
