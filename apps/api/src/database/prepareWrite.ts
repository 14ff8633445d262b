import { getTableColumns, sql, type Column, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { memoize } from "es-toolkit";

import { prepareQuery, type Executor } from "./connection.ts";

type QueryParameters = Record<string, unknown>;
type Placeholders<Table extends PgTable> = Record<keyof Table["$inferInsert"], SQL>;

interface WriteQuery<Result> {
  prepare(name: string): { execute(parameters: QueryParameters): Promise<Result> };
}

/**
 * `prepareQuery` for an insert or update whose columns depend on its caller. It prepares one statement per
 * set of columns: `placeholders` has an entry for each value of `row` that is not undefined.
 */
export function prepareWrite<Table extends PgTable, Result>(
  name: string,
  table: Table,
  buildQuery: (executor: Executor, placeholders: Placeholders<Table>) => WriteQuery<Result>
) {
  const columns = Object.entries<Column>(getTableColumns(table));
  let statementCount = 0;

  const getStatement = memoize((keyList: string) => {
    const entries = keyList.split(",").map((key) => [key, sql`${sql.placeholder(`row.${key}`)}`]);
    return prepareQuery(`${name}_${++statementCount}`, (executor) =>
      buildQuery(executor, Object.fromEntries(entries))
    );
  });

  return function executeWrite(
    executor: Executor,
    row: Partial<Table["$inferInsert"]> & QueryParameters,
    conditionParameters: QueryParameters = {}
  ): Promise<Result> {
    const writtenColumns = columns.filter(([key]) => row[key] !== undefined);
    const parameters = { ...conditionParameters };
    // Drizzle would also encode a placeholder's null, which a JSON column then stores as the JSON value.
    for (const [key, column] of writtenColumns) {
      parameters[`row.${key}`] = row[key] === null ? null : column.mapToDriverValue(row[key]);
    }
    return getStatement(writtenColumns.map(([key]) => key).join())(executor).execute(parameters);
  };
}
