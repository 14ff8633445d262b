import { getTableColumns, sql, type Column, type InferColumnsDataTypes, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { TypedQueryBuilder } from "drizzle-orm/query-builders/query-builder";

// PostgreSQL, pg and Drizzle each do work per result column, so a wide row is cheaper as one JSON value.

/** A result column with the whole current row of `table`, which must have no `bytea` column. */
export function selectJsonRow<Table extends PgTable>(table: Table): SQL<Table["$inferSelect"]> {
  const columns = Object.entries<Column>(getTableColumns(table)).map(([key, column]) => ({
    key,
    column,
    name: toSnakeCase(key)
  }));
  return sql`to_json(${table})`.mapWith((values: Record<string, unknown>) =>
    Object.fromEntries(
      columns.map(({ key, column, name }) => {
        const value = values[name];
        return [key, value === null ? null : column.mapFromDriverValue(value)];
      })
    )
  );
}

/** A result column with `columns` as one object. The values are not decoded, so none may be an `instant`. */
export function selectJsonObject<Columns extends Record<string, Column>>(
  columns: Columns
): SQL<InferColumnsDataTypes<Columns>> {
  const entries = Object.entries(columns).map(([key, column]) => sql`'${sql.raw(key)}', ${column}`);
  return sql`json_build_object(${sql.join(entries, sql`, `)})`;
}

/**
 * A result column with the rows of `query`, which saves a round trip. The values are not decoded, so the
 * selection must be flat and have no `instant` or `bytea` column.
 */
export function selectJsonRows<Rows>(query: TypedQueryBuilder<object, Rows>): SQL<Rows> {
  const names = Object.keys(query._.selectedFields).map((key) => sql.identifier(key));
  return sql`to_json(array(select item from ${query} item (${sql.join(names, sql`, `)})))`;
}
