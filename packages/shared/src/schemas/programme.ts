import { z } from "zod";

import { createFieldIssue, createTextSchema, idSchema, instantSchema } from "./fields.ts";
import { expectedVersionField } from "./preconditions.ts";
import { utcInstantSchema } from "./utcInstant.ts";

export const programmeSessionSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  title: z.string(),
  start: instantSchema,
  end: instantSchema,
  room: z.string(),
  teacher: z.string().nullable(),
  level: z.string().nullable(),
  version: z.int()
});
export type ProgrammeSession = z.infer<typeof programmeSessionSchema>;

function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

export const sessionTextsSchema = z.object({
  title: createTextSchema(200).min(1),
  room: createTextSchema(100).min(1),
  teacher: createOptionalTextSchema(200),
  level: createOptionalTextSchema(50)
});

export const sessionFieldsSchema = sessionTextsSchema
  .extend({ start: utcInstantSchema, end: utcInstantSchema })
  .refine(({ start, end }) => Date.parse(end) > Date.parse(start), {
    path: ["end"],
    ...createFieldIssue("END_NOT_AFTER_START", "must be after start")
  });
export type SessionFields = z.infer<typeof sessionFieldsSchema>;

export const createSessionRequestSchema = sessionFieldsSchema.safeExtend({ id: idSchema.optional() });
export type CreateSessionRequest = z.infer<typeof createSessionRequestSchema>;

export const updateSessionRequestSchema = sessionFieldsSchema.safeExtend(expectedVersionField);
export type UpdateSessionRequest = z.infer<typeof updateSessionRequestSchema>;

export const importQuerySchema = z.object({ dryRun: z.stringbool().default(false) });

/** An item of the response of `POST /events/:id/programme/import`. */
export const importedSessionSchema = programmeSessionSchema.extend({
  change: z.enum(["added", "updated", "unchanged"]),
  /** The stored values that an `updated` session replaces. */
  previous: programmeSessionSchema.optional()
});
export type ImportedSession = z.infer<typeof importedSessionSchema>;

export const requiredImportColumns = ["title", "date", "start", "end", "room"] as const;
export const importColumns = [...requiredImportColumns, "teacher", "level"] as const;
export type ImportColumn = (typeof importColumns)[number];

export const importIssueSchema = z.object({
  code: z.enum([
    "VALUE_MISSING",
    "TEXT_TOO_LONG",
    "TEXT_INVALID",
    "DATE_INVALID",
    "TIME_INVALID",
    "TIME_AMBIGUOUS",
    "END_NOT_AFTER_START",
    "ROW_MALFORMED",
    "ROW_CONFLICT"
  ]),
  /** The 1-based row number that a spreadsheet shows. */
  row: z.int(),
  /** Set for a workbook with several sheets. */
  sheet: z.string().optional(),
  column: z.enum(importColumns).optional(),
  value: z.string().optional(),
  /** Set for `TEXT_TOO_LONG`. */
  maxLength: z.int().optional(),
  /** Set for `ROW_CONFLICT`. */
  otherRow: z.int().optional()
});
export type ImportIssue = z.infer<typeof importIssueSchema>;

/** The `details` of `IMPORT_ROWS_INVALID`. `issues` holds the first of `issueCount` issues. */
export const invalidRowsDetailsSchema = z.object({ issues: z.array(importIssueSchema), issueCount: z.int() });

/** The `details` of `IMPORT_COLUMNS_MISSING`. */
export const missingColumnsDetailsSchema = z.object({ columns: z.array(z.enum(importColumns)) });
