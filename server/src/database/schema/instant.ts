import { customType } from 'drizzle-orm/pg-core';
import { types } from 'pg';

const parseTimestamp = types.getTypeParser(types.builtins.TIMESTAMPTZ) as (text: string) => Date;

/** A moment that a person chose. Records hold it as ISO 8601 in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: text => parseTimestamp(text).toISOString(),
});
