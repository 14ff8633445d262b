import { sql, type Column, type SQL } from "drizzle-orm";

/**
 * `inArray` for a prepared query, with the UUIDs in the parameter `parameterName`. The subquery hides their
 * count from PostgreSQL, which would otherwise plan the statement again for each short array.
 */
export function matchesAnyId(column: Column, parameterName: string): SQL {
  return sql`${column} = any((select ${sql.placeholder(parameterName)}::uuid[])::uuid[])`;
}
