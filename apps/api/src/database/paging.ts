import type { PageQuery } from "@rueda/shared/schemas/fields";
import { lt, type Column, type SQL } from "drizzle-orm";

export interface Page<Item> {
  data: Item[];
  nextCursor: string | null;
}

/** The keyset condition of a list that is ordered by `column`, descending. */
export function isBeforeCursor(column: Column, { cursor }: PageQuery): SQL | undefined {
  return cursor === undefined ? undefined : lt(column, cursor);
}

/** `rows` is the result of a query limited to `limit + 1`; the extra row shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  { limit }: Pick<PageQuery, "limit">,
  getCursor: (row: Row) => number
): Page<Row> {
  const data = rows.slice(0, limit);
  const lastRow = data.at(-1);
  return { data, nextCursor: lastRow && rows.length > limit ? String(getCursor(lastRow)) : null };
}
