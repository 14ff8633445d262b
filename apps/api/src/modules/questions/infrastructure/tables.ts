import { questionPresets, questionTypes } from "@rueda/shared/schemas/questions";
import { boolean, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { identity, version } from "../../../database/columns.ts";
import { events } from "../../events/index.ts";

export const questions = pgTable(
  "questions",
  {
    id: uuid().primaryKey(),
    serialNumber: identity(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    type: text({ enum: questionTypes }).notNull(),
    preset: text({ enum: questionPresets }),
    label: text().notNull(),
    choices: text().array().notNull(),
    isRequired: boolean().notNull(),
    requiresBed: boolean().notNull(),
    /** Keeps the id of a deleted option, because an empty list would extend the question to every option. */
    roomOptionIds: uuid().array().notNull(),
    version: version()
  },
  (table) => [uniqueIndex("questions_unique_preset_per_event").on(table.eventId, table.preset)]
);
