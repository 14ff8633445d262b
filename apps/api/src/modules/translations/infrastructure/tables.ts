import { languages } from "@rueda/shared/schemas/fields";
import { boolean, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

export const translations = pgTable(
  "translations",
  {
    /** The id of the message or announcement. */
    recordId: uuid().notNull(),
    field: text({ enum: ["text", "title", "body"] }).notNull(),
    target: text({ enum: languages }).notNull(),
    source: text().notNull(),
    /** True when the translator detected `source`. */
    isDetected: boolean().notNull().default(false),
    text: text().notNull()
  },
  (table) => [primaryKey({ columns: [table.recordId, table.field, table.target, table.source] })]
);

export type TranslationKey = Pick<typeof translations.$inferSelect, "recordId" | "field" | "target">;
