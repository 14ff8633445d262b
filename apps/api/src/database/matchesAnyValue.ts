import { sql, type Column, type SQL } from "drizzle-orm";

/**
 * `inArray` for a prepared query, with the values in the parameter `parameterName`. The subquery hides their
 * count from PostgreSQL, which would otherwise plan the statement again for each short array.
 */
export function matchesAnyValue(column: Column, parameterName: string): SQL {
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${sql.placeholder(parameterName)}::${arrayType})::${arrayType})`;
}
