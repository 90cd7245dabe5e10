import { RESOURCES, type ResourceName } from '@corkloom/core';
import { z } from 'zod';
import type { Route } from './routes';

function shapeOf(schema: z.core.$ZodType): z.ZodRawShape {
  return schema instanceof z.ZodPipe ? shapeOf(schema.in) : (schema as z.ZodObject).shape;
}

function withoutDefault(field: z.core.$ZodType): z.core.$ZodType {
  return field instanceof z.ZodDefault ? field.unwrap() : field;
}

export function recordRoutes(resource: ResourceName): [string, Route][] {
  const { schema, fixed, appendOnly, livesIn, listedBy } = RESOURCES[resource];
  const id = z.uuid().optional();
  const project: z.ZodRawShape = livesIn && livesIn !== 'account' ? { projectId: id } : {};
  const changeable = Object.entries(shapeOf(schema))
    .filter(([name]) => !appendOnly && !fixed.includes(name))
    .map(([name, field]) => [name, z.optional(withoutDefault(field))] as const);
  const writes = { takesKey: true, answer: resource };
  return Object.entries<Route>({
    [`GET /${resource}`]: {
      summary: 'List',
      query: z.object({ ...project, ...(listedBy && { [listedBy]: id }) }),
      answer: [resource],
    },
    [`POST /${resource}`]: {
      summary: 'Create',
      ...writes,
      body: z.object({ id, ...project, ...shapeOf(schema) }),
      creates: true,
    },
    [`GET /${resource}/{id}`]: { summary: 'Read', answer: resource },
    [`PATCH /${resource}/{id}`]: {
      summary: appendOnly ? 'Refused: these never change' : 'Change the fields given',
      ...writes,
      body: z.object(Object.fromEntries(changeable)),
    },
    [`DELETE /${resource}/{id}`]: { summary: 'Delete', takesKey: true },
  });
}
