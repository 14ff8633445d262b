import { getSearchWords } from "@rueda/shared/rules/nameSearch";
import { sql, type Column, type SQL } from "drizzle-orm";

/** The `tsvector` literal to store beside `name`. */
export function buildSearchVector(name: string): string {
  return getSearchWords(name).join(" ");
}

/** True when each word of `query` starts a word of the `tsvector` in `column`. */
export function matchesSearchQuery(column: Column, query: string): SQL {
  const prefixes = getSearchWords(query).map((word) => `${word}:*`);
  return sql`${column} @@ ${prefixes.join(" & ")}::tsquery`;
}
