import { customType } from 'drizzle-orm/pg-core';

/** A moment that a person chose. Records hold it as ISO 8601 in UTC, which is how `wholeRow` reads it. */
export const instant = customType<{ data: string }>({ dataType: () => 'timestamp with time zone' });
