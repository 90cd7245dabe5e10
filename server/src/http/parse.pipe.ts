import { idSchema, parseOrRefuse, Refusal } from '@corkloom/core';
import type { PipeTransform } from '@nestjs/common';
import type { z } from 'zod';

export function parsedBy<T>(schema: z.ZodType<T>): PipeTransform<unknown, T> {
  return { transform: input => parseOrRefuse(schema, input) };
}

/** An id in an address. A malformed one names nothing, like an unknown one. */
export const asId: PipeTransform<unknown, string> = {
  transform(input) {
    const { data } = idSchema.safeParse(input);
    if (!data) throw new Refusal('not_found', 'There is no such record. Ids are UUIDs.');
    return data;
  },
};
