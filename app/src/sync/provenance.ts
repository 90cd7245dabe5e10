import {
  fieldsOf,
  pickFields,
  RESOURCES,
  writableFields,
  type Change,
  type Fields,
  type Operation,
  type Tables,
} from '@corkloom/core';
import type { QueuedWrite } from '../store/queueSlice';
import { guardedFieldsIn } from './refusals';

/** Adds to each change of words what the writer saw, so that it can be merged or made again. */
export function withProvenance(
  operations: Operation[],
  shown: Tables,
  changes: Change[],
  cursor: number,
): Pick<QueuedWrite, 'operations' | 'surroundings'> {
  const surroundings: Record<string, Fields> = {};
  const described = operations.map((operation): Operation => {
    const { resource, id } = operation;
    const record = shown[resource][id];
    if (operation.action !== 'update' || !record) return operation;
    const definition = RESOURCES[resource];
    const words = guardedFieldsIn(operation);
    if (words.length > 0 || definition.livesIn === 'account') {
      const others = definition.writable.filter(field => !words.includes(field));
      surroundings[id] = pickFields(fieldsOf(record), others);
    }

    const result = definition.isSealed && changes.find(change => change.id === id)?.record;
    // A signature binds what was on the screen, so all of that is sent, with no base to merge from.
    if (result && definition.isSealed?.(result)) {
      const fields = writableFields(resource, result);
      return { action: 'update', resource, id, fields, basedOn: cursor };
    }
    if (words.length === 0) return operation;
    const base = { ...pickFields(fieldsOf(record), words), ...operation.base };
    return { ...operation, basedOn: cursor, base };
  });
  return { operations: described, surroundings };
}
