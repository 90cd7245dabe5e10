import { z } from 'zod';
import { CAPS } from '../caps';
import { idSchema } from '../ids';
import { RESOURCE_NAMES, type RecordTypes, type ResourceName } from '../records/resources';

const target = { resource: z.enum(RESOURCE_NAMES), id: idSchema };
const fields = z.record(z.string(), z.unknown());

export const operationSchema = z.discriminatedUnion('action', [
  z.strictObject({ action: z.literal('create'), ...target, fields }),
  z.strictObject({
    action: z.literal('update'),
    ...target,
    fields,
    /** The `updatedAt` of the record as the writer last saw it. */
    basedOn: z.int().min(0).optional(),
    /** The guarded fields as the writer saw them, which lets the change be merged. */
    base: fields.optional(),
    /** The `replacedAt` of a kept value to let go of. */
    dismiss: z.int().optional(),
  }),
  z.strictObject({ action: z.literal('delete'), ...target }),
]);

export const batchSchema = z.strictObject({
  operations: z
    .array(z.unknown())
    .min(1)
    .max(CAPS.operationsPerBatch)
    .pipe(z.array(operationSchema)),
});

export type Operation = z.output<typeof operationSchema>;
export type CreateOperation = Extract<Operation, { action: 'create' }>;
export type UpdateOperation = Extract<Operation, { action: 'update' }>;

/** Fields of a record. Content is checked by its kind's schema, which also fills it in. */
export type Patch<R extends ResourceName> = Partial<Omit<RecordTypes[R], 'content'>> & {
  content?: object;
};

export function creation<R extends ResourceName>(
  resource: R,
  id: string,
  values: Patch<R>,
): CreateOperation {
  return { action: 'create', resource, id, fields: values };
}

export function update<R extends ResourceName>(
  resource: R,
  id: string,
  values: Patch<R>,
): UpdateOperation {
  return { action: 'update', resource, id, fields: values };
}

export function deletion(resource: ResourceName, id: string): Operation {
  return { action: 'delete', resource, id };
}

export function skippedCreations(operations: readonly Operation[], skipped: number[]): Operation[] {
  return skipped
    .flatMap(position => operations[position] ?? [])
    .filter(({ action }) => action === 'create');
}
