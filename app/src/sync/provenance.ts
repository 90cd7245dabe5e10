import {
  fieldsOf,
  pickFields,
  RESOURCES,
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
  cursor: number,
): Pick<QueuedWrite, 'operations' | 'surroundings'> {
  const surroundings: Record<string, Fields> = {};
  const described = operations.map((operation): Operation => {
    const { resource, id } = operation;
    const record = shown[resource][id];
    if (operation.action !== 'update' || !record) return operation;
    const definition = RESOURCES[resource];
    const words = guardedFieldsIn(operation);
    const isNaming = 'title' in operation.fields || 'label' in operation.fields;
    // All of a client record is typed in, its amounts and dates too.
    if (words.length > 0 || isNaming || definition.livesIn === 'account') {
      const others = definition.writable.filter(field => !words.includes(field));
      surroundings[id] = pickFields(fieldsOf(record), others);
    }
    if (words.length === 0) return operation;
    const base = { ...pickFields(fieldsOf(record), words), ...operation.base };
    return { ...operation, basedOn: cursor, base };
  });
  return { operations: described, surroundings };
}
