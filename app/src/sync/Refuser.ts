import { Refusal } from '@corkloom/core';
import type { AppStore } from '../store/createStore';
import { projectIdOf, type QueuedWrite, type Reason } from '../store/queueSlice';
import { selectUnsent } from '../store/selectors';
import { limitHitChanged } from '../store/statusSlice';
import type { Journal } from './Journal';
import { refusedGroup } from './refusals';

/** After this many, a write that a working server keeps failing on stops holding up the rest. */
const MOST_SERVER_ERRORS = 8;

interface RefuserParts {
  store: AppStore;
  journal: Journal;
  stopped: AbortSignal;
}

/** Tells a failure that is worth another try from one that is not, and moves the latter to Not saved. */
export class Refuser {
  private readonly serverErrors = new Map<string, number>();

  constructor(private readonly parts: RefuserParts) {}

  isFinal({ id }: QueuedWrite, error: unknown): error is Refusal {
    if (!(error instanceof Refusal) || error.status === 401 || error.status === 429) return false;
    if (error.status < 500) return true;
    const count = (this.serverErrors.get(id) ?? 0) + 1;
    this.serverErrors.set(id, count);
    return count >= MOST_SERVER_ERRORS;
  }

  async refuse(write: QueuedWrite, reason: Reason): Promise<void> {
    const { store, journal, stopped } = this.parts;
    this.serverErrors.delete(write.id);
    const { limit, details } = reason;
    const isNews = limit && !store.getState().queue.some(({ refusal }) => refusal?.limit === limit);
    const unsent = selectUnsent(store.getState());
    const later = unsent.slice(unsent.findIndex(({ id }) => id === write.id) + 1);
    await journal.change({ put: refusedGroup(write, later, reason) });
    if (isNews && !stopped.aborted)
      store.dispatch(
        limitHitChanged({ limit, details, projectId: projectIdOf(write.placeId), by: 'server' }),
      );
  }
}
