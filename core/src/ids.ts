import { v4 } from 'uuid';
import { z } from 'zod';

export function newId(): string {
  return v4();
}

/** Lower-cased, because PostgreSQL answers in lower case and ids are compared as text. */
export const idSchema = z.guid().toLowerCase();
