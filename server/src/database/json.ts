import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { AnyPgColumn, PgInsertBase, PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from './database';

// Rows travel both ways as JSON, which costs the driver and Drizzle far less than a value at a time.

export function insertion(
  queries: Queries,
  table: PgTable,
  rows: object[] | Placeholder,
): PgInsertBase<PgTable, NodePgQueryResultHKT> {
  const shape = Object.entries(getTableColumns(table)).map(
    ([field, column]) => `"${field}" ${column.getSQLType()}`,
  );
  const json = Array.isArray(rows) ? JSON.stringify(rows) : rows;
  return queries
    .insert(table)
    .select(sql`select * from json_to_recordset(${json}) as given(${sql.raw(shape.join())})`);
}

function asInRecord(column: AnyPgColumn): SQL | AnyPgColumn {
  return column.getSQLType() === 'timestamp with time zone'
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
}

/** Selects a whole row as one value. */
export function wholeRow<Table extends PgTable>(table: Table): SQL<Table['$inferSelect']> {
  const fields = Object.entries<AnyPgColumn>(getTableColumns(table)).map(
    ([field, column]) => sql`${asInRecord(column)} as ${sql.identifier(field)}`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(fields, sql`, `)}) as fields)`;
}
