import {
  pickFields,
  RESOURCES,
  type Operation,
  type Patch,
  type ResourceName,
} from '@corkloom/core';
import { saving } from '../useClientRecords';

/** `saving`, with the words that the form opened on, so that an edit which arrived meanwhile is merged. */
export function savingWords<R extends ResourceName>(
  resource: R,
  seen: { id: string } | undefined,
  fields: Patch<R>,
  id: string,
): Operation[] {
  return saving(resource, seen, fields, id).map(operation => {
    if (operation.action !== 'update') return operation;
    const words = RESOURCES[resource].guarded.filter(field => field in operation.fields);
    return { ...operation, base: pickFields({ ...seen }, words) };
  });
}
