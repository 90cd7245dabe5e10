import { getTableColumns, getTableName, sql, type Placeholder, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isOneOf, type Queries } from './database';
import { insertion } from './json';
import { prepared, type Preparable } from './prepared';

/** An insert, update or delete that has yet to run. Steps of one name must build the same SQL. */
export interface Step {
  name: string;
  values: Record<string, unknown>;
  build(given: (value: string) => Placeholder): SQLWrapper;
}

type KeyedTable = PgTable & { id: AnyPgColumn };

/** Longer lists come in too many combinations to keep a plan for each. */
const MOST_PREPARED = 3;

export function step<Values extends Record<string, unknown>>(
  name: string,
  values: Values,
  build: (given: (value: keyof Values & string) => Placeholder) => SQLWrapper,
): Step {
  return { name, values, build };
}

export function inserting(queries: Queries, table: PgTable, rows: object[]): Step {
  return step(`insert ${getTableName(table)}`, { rows: JSON.stringify(rows) }, given =>
    insertion(queries, table, given('rows')),
  );
}

/** Rewrites rows that exist. An upsert does many in one statement. */
export function replacing(queries: Queries, table: KeyedTable, rows: object[]): Step {
  return step(`replace ${getTableName(table)}`, { rows: JSON.stringify(rows) }, given => {
    const set = Object.fromEntries(
      Object.keys(getTableColumns(table)).map(field => [
        field,
        sql`excluded.${sql.identifier(toSnakeCase(field))}`,
      ]),
    );
    return insertion(queries, table, given('rows')).onConflictDoUpdate({ target: table.id, set });
  });
}

export function deleting(queries: Queries, table: KeyedTable, ids: string[]): Step {
  return step(`delete ${getTableName(table)}`, { ids }, given =>
    queries.delete(table).where(isOneOf(table.id, given('ids'))),
  );
}

/** Runs the steps as one statement, so none of them sees, or may touch, a row that another writes. */
export async function runAsOne(queries: Queries, steps: Step[]): Promise<void> {
  const build = (): Preparable<unknown> => {
    const parts = steps.map((each, at) => {
      const query = each.build(value => sql.placeholder(value + at));
      return queries.$with(`step${at}`, {}).as(query.getSQL());
    });
    return queries
      .with(...parts)
      .select({ done: sql`true` })
      .from(sql`(select) as once`);
  };
  const statement =
    steps.length > MOST_PREPARED
      ? build().prepare('')
      : prepared(queries, steps.map(({ name }) => name).join(), build);
  const values = steps.flatMap((each, at) =>
    Object.entries(each.values).map(([name, value]) => [name + at, value] as const),
  );
  await statement.execute(Object.fromEntries(values));
}
