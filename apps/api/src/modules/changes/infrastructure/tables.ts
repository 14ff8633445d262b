import { sql } from "drizzle-orm";
import { bigint, index, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "../../../database/columns.ts";

/** The change log. Triggers append to it in the writing transaction, so writers share no row. */
export const resourceChanges = pgTable(
  "resource_changes",
  {
    transactionId: bigint({ mode: "number" })
      .notNull()
      .default(sql`pg_current_xact_id()::text::bigint`),
    audience: text().notNull(),
    /** The changed resources, from `encodeTagMask`. */
    tagMask: bigint({ mode: "bigint" }).notNull(),
    /** The database's time, because a trigger has no `Clock`. It decides only when the row is deleted. */
    loggedAt: instant()
      .notNull()
      .default(sql`now()`)
  },
  (table) => [index().on(table.audience, table.transactionId), index().on(table.transactionId)]
);
