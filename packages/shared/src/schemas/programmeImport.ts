import { z } from "zod";

import { programmeSessionSchema } from "./programme.ts";
import { createColumnMappingSchema, tableReportSchema } from "./tableImport.ts";

/** `period` holds both times, as in `18:30 - 19:30`. */
export const programmeColumns = [
  "title",
  "date",
  "start",
  "end",
  "period",
  "room",
  "teacher",
  "level"
] as const;
export type ProgrammeColumn = (typeof programmeColumns)[number];

/** `replace` also deletes the stored sessions that the file lacks. */
export const importModes = ["replace", "add"] as const;
export type ImportMode = (typeof importModes)[number];

/** The date of the rows that have `isAfterMidnight`: the one in the file, or the day after it. */
const afterMidnightSchema = z.enum(["sameDay", "nextDay"]);
export type AfterMidnight = z.infer<typeof afterMidnightSchema>;

export const importOptionsQuerySchema = z.object({
  mode: z.enum(importModes).default("add"),
  /** Defaults to `sameDay`, unless the stored programme has these rows on the next day. */
  afterMidnight: afterMidnightSchema.optional(),
  columnMapping: createColumnMappingSchema(programmeColumns)
});
export type ImportOptions = z.infer<typeof importOptionsQuerySchema>;

export const importQuerySchema = importOptionsQuerySchema.extend({
  dryRun: z.stringbool().default(false),
  /** The `version` of the preview. */
  expectedVersion: z.coerce.number().int().min(0).optional()
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

const sessionWarningSchema = z.enum(["LONG_DURATION", "OUTSIDE_EVENT"]);
export type SessionWarning = z.infer<typeof sessionWarningSchema>;

export const importedSessionSchema = programmeSessionSchema.extend({
  change: z.enum(["added", "updated", "unchanged"]),
  /** The stored values that an `updated` session replaces. */
  previous: programmeSessionSchema.optional(),
  /** The row starts before 06:00, below a daytime or evening row with the same date. */
  isAfterMidnight: z.boolean(),
  warnings: z.array(sessionWarningSchema)
});
export type ImportedSession = z.infer<typeof importedSessionSchema>;

export const importPreviewSchema = z.object({
  table: tableReportSchema,
  /** Empty while `table` has missing columns or issues, as is `absentSessions`. */
  sessions: z.array(importedSessionSchema),
  /** The stored sessions that the file lacks. */
  absentSessions: z.array(programmeSessionSchema),
  afterMidnight: afterMidnightSchema,
  /** An opaque number that changes with any stored session, and with the event's dates or time zone. */
  version: z.int()
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
