import {
  idSchema,
  newId,
  operationSchema,
  parseOrRefuse,
  type CreateOperation,
  type Operation,
  type ResourceName,
} from '@corkloom/core';
import { z } from 'zod';

const creationBody = z.looseObject({ id: idSchema.default(newId) });
const updateBody = z.looseObject({});

export function creationFrom(resource: ResourceName, body: unknown): CreateOperation {
  const { id, ...fields } = parseOrRefuse(creationBody, body);
  return { action: 'create', resource, id, fields };
}

export function updateFrom(resource: ResourceName, id: string, body: unknown): Operation {
  const { basedOn, base, dismiss, ...fields } = parseOrRefuse(updateBody, body);
  return parseOrRefuse(operationSchema, {
    action: 'update',
    resource,
    id,
    fields,
    basedOn,
    base,
    dismiss,
  });
}
