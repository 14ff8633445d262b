import { z } from "zod";

import { MAX_IMPORT_ROWS } from "../limits.ts";
import { idSchema } from "./fields.ts";
import { createColumnMappingSchema, jsonTextSchema, tableReportSchema } from "./tableImport.ts";

/** `surname` and `secondSurname` are appended to `name`. */
export const bookingColumns = [
  "name",
  "surname",
  "secondSurname",
  "phone",
  "email",
  "city",
  "option",
  "roommate",
  "price",
  "paid",
  "collaborator",
  "note"
] as const;
export type BookingColumn = (typeof bookingColumns)[number];

/** The id for each `key` of a `FileValue`. Null skips an option's rows, or means no collaborator. */
export type ValueMapping = Record<string, string | null>;
const valueMappingSchema = jsonTextSchema.pipe(z.record(z.string(), idSchema.nullable())).optional();

/** Overrides the `state` of a row that has `isUncertain`. `index` is its position in the preview. */
const rowDecisionSchema = z.object({ index: z.int().min(0), isNew: z.boolean() });
export type RowDecision = z.infer<typeof rowDecisionSchema>;

export const bookingImportOptionsQuerySchema = z.object({
  columnMapping: createColumnMappingSchema(bookingColumns),
  optionMapping: valueMappingSchema,
  collaboratorMapping: valueMappingSchema,
  rowDecisions: jsonTextSchema.pipe(z.array(rowDecisionSchema).max(MAX_IMPORT_ROWS)).optional()
});
export type BookingImportOptions = z.infer<typeof bookingImportOptionsQuerySchema>;

export const bookingImportQuerySchema = bookingImportOptionsQuerySchema.extend({
  dryRun: z.stringbool().default(false),
  /** The `version` of the preview. */
  expectedVersion: z.coerce.number().int().min(0).optional()
});
export type BookingImportQuery = z.infer<typeof bookingImportQuerySchema>;

/** A distinct value of the option column or of the collaborator column. */
const fileValueSchema = z.object({
  /** The value without case, accents or punctuation. */
  key: z.string(),
  text: z.string(),
  rowCount: z.int(),
  /** False until the value is recognised or mapped. */
  isMapped: z.boolean(),
  targetId: idSchema.nullable()
});
export type FileValue = z.infer<typeof fileValueSchema>;

export const rowStates = ["new", "existing", "skipped"] as const;
export type RowState = (typeof rowStates)[number];

export const importedBookingSchema = z.object({
  /** The 1-based row number that a spreadsheet shows. */
  row: z.int(),
  sheet: z.string().optional(),
  /** Only a `new` row is booked. A `skipped` row has no `roomOptionId`. */
  state: z.enum(rowStates),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  roomOptionId: idSchema.nullable(),
  collaboratorId: idSchema.nullable(),
  /** The agreed price, or else the option's price today. */
  priceCents: z.int(),
  paidCents: z.int(),
  roommateName: z.string().nullable(),
  /** The names of the rows that get the same room. */
  roommateNames: z.array(z.string()),
  /** The booking of an `existing` row, and of a `new` row once it is imported. */
  bookingId: idSchema.nullable(),
  /** The stored booking that is the same person or, with `isUncertain`, may be. */
  similarBooking: z.object({ reference: z.string(), name: z.string(), phone: z.string() }).nullable(),
  isUncertain: z.boolean()
});
export type ImportedBooking = z.infer<typeof importedBookingSchema>;

const shortageSchema = z.object({ roomOptionId: idSchema, requiredCount: z.int(), freeCount: z.int() });
export type Shortage = z.infer<typeof shortageSchema>;

export const bookingImportPreviewSchema = z.object({
  table: tableReportSchema,
  /** Empty while `table` has missing columns or issues. */
  rows: z.array(importedBookingSchema),
  optionValues: z.array(fileValueSchema),
  collaboratorValues: z.array(fileValueSchema),
  shortages: z.array(shortageSchema),
  /** An opaque number that changes with the bookings that the import would create. */
  version: z.int()
});
export type BookingImportPreview = z.infer<typeof bookingImportPreviewSchema>;
