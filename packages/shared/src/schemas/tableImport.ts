import { z } from "zod";

export const MAX_IMPORT_COLUMNS = 100;
const MAX_HEADER_LENGTH = 80;

/** Overrides how headers are read. A null `column` leaves the header's cells out of the import. */
export type ColumnMapping<Column extends string = string> = { header: string; column: Column | null }[];

/** A query parameter that holds JSON. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: "custom", message: "must be JSON" });
    return z.NEVER;
  }
});

/** The `columnMapping` query parameter of an import: a `ColumnMapping` as JSON. */
export function createColumnMappingSchema<Column extends string>(columns: readonly Column[]) {
  const entrySchema = z.object({
    header: z.string().max(MAX_HEADER_LENGTH),
    column: z.enum(columns).nullable()
  });
  return jsonTextSchema.pipe(z.array(entrySchema).max(MAX_IMPORT_COLUMNS)).optional();
}

const importIssueSchema = z.object({
  code: z.enum([
    "VALUE_MISSING",
    "TEXT_TOO_LONG",
    "TEXT_INVALID",
    "DATE_INVALID",
    "WEEKDAY_INVALID",
    "TIME_INVALID",
    "TIME_AMBIGUOUS",
    "TIME_RANGE_INVALID",
    "END_NOT_AFTER_START",
    "AMOUNT_INVALID",
    "AMOUNT_AMBIGUOUS",
    "PAID_ABOVE_PRICE",
    "PHONE_INVALID",
    "EMAIL_INVALID",
    "ROW_MALFORMED",
    "ROW_CONFLICT"
  ]),
  /** The 1-based row number that a spreadsheet shows. */
  row: z.int(),
  /** Set for a workbook with several sheets. */
  sheet: z.string().optional(),
  column: z.string().optional(),
  value: z.string().optional(),
  /** Set for `TEXT_TOO_LONG`. */
  maxLength: z.int().optional(),
  /** Set for `ROW_CONFLICT`. */
  otherRow: z.int().optional()
});
export type ImportIssue = z.infer<typeof importIssueSchema>;

const fileColumnSchema = z.object({
  /** Unique in its sheet: an empty or repeated header ends in its 1-based position, as in `Hora (3)`. */
  header: z.string(),
  /** The import's column that it was read as, or null. */
  column: z.string().nullable(),
  /** The first value below the header. */
  example: z.string()
});
export type FileColumn = z.infer<typeof fileColumnSchema>;

/** How a file was read. It can be imported when it has no `missingColumns` and no `issues`. */
export const tableReportSchema = z.object({
  columns: z.array(fileColumnSchema),
  missingColumns: z.array(z.string()),
  /** The sheets that have content but lack a required column. */
  skippedSheets: z.array(z.string()),
  /** The first of `issueCount` issues. */
  issues: z.array(importIssueSchema),
  issueCount: z.int()
});
export type TableReport = z.infer<typeof tableReportSchema>;
