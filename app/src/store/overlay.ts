import {
  applyOperations,
  projectOwnership,
  Refusal,
  withChanges,
  type Fields,
  type Outcome,
  type Tables,
  type User,
} from '@corkloom/core';
import { scopeIdOf, type QueuedWrite } from './queueSlice';
import { CLIENT_RECORDS, PROJECT_LIST } from './recordsSlice';

type Tentative = Pick<QueuedWrite, 'placeId' | 'operations' | 'order'>;

function inheritedIn(scopeId: string, user: User): Fields {
  if (scopeId === PROJECT_LIST) return projectOwnership(user.id, user.limits.elements);
  return scopeId === CLIENT_RECORDS ? { ownerId: user.id } : { projectId: scopeId };
}

/** What the server is expected to make of a write. Throws the Refusal that it would give. */
export function predict(tables: Tables, write: Tentative, user: User): Outcome {
  return applyOperations(tables, write.operations, {
    userId: user.id,
    timestamp: write.order,
    inherited: inheritedIn(scopeIdOf(write), user),
    wasDeleted: () => true,
    forgiving: true,
  });
}

// By write and by the tables under it, so that one more write costs one step, however long the queue.
const layers = new WeakMap<QueuedWrite, { under: Tables; over: Tables }>();

function lay(under: Tables, write: QueuedWrite, user: User): Tables {
  const known = layers.get(write);
  if (known?.under === under) return known.over;
  let over = under;
  try {
    over = withChanges(under, predict(under, write, user).changes);
  } catch (error) {
    // Either the server has this write already, or it will refuse it and say why.
    if (!(error instanceof Refusal)) throw error;
  }
  layers.set(write, { under, over });
  return over;
}

/** Confirmed records with the queued writes laid over them. */
export function overlay(confirmed: Tables, writes: readonly QueuedWrite[], user: User): Tables {
  return writes.reduce((tables, write) => lay(tables, write, user), confirmed);
}
