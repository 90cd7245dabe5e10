import {
  countToward,
  growthOfFirms,
  growthToward,
  requireRoom,
  type Change,
  type LimitName,
  type Limits,
  type Tables,
} from '@corkloom/core';
import type { AppState } from '../store/createStore';
import { selectElementCount, selectOwnedProjectCount, selectProject } from '../store/selectors';

/** Throws the Refusal that the server would give for passing a limit, counting queued records too. */
export function requireRoomFor(
  state: AppState,
  limits: Limits,
  placeId: string,
  before: Tables,
  changes: Change[],
): void {
  const check = (limit: LimitName, allowed: number, used: number): void =>
    requireRoom(limit, allowed, used, growthToward(limit, before, changes));
  const elementLimit = selectProject(state, placeId)?.elementLimit ?? Infinity;
  check('projects', limits.projects, selectOwnedProjectCount(state));
  check('elements', elementLimit, selectElementCount(state, placeId));
  check('firms', limits.firms, countToward('firms', before));
  for (const [id, growth] of growthOfFirms(before, changes)) {
    const used = Object.values(before.clients).filter(({ firmId }) => firmId === id).length;
    requireRoom('clients', limits.clients, used, growth);
  }
}
