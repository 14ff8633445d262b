import { boolean, numeric, pgTable, text } from "drizzle-orm/pg-core";

import { version } from "../../../database/columns.ts";

/** A single row, inserted by the first edit. */
export const organiserSettings = pgTable("organiser_settings", {
  id: boolean().primaryKey().default(true),
  accountHolder: text(),
  iban: text(),
  bizumPhone: text(),
  address: text(),
  vatPercent: numeric({ precision: 4, scale: 2, mode: "number" }),
  version: version()
});
