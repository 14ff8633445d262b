import { z } from "zod";

import { MAX_EXTRA_LINES, MAX_EXTRA_QUANTITY } from "../limits.ts";
import { bookingExtraSchema, bookingStatusSchema } from "./bookings.ts";
import { roomTypeSchema } from "./events.ts";
import { createTextSchema, idSchema, instantSchema } from "./fields.ts";

export const MAX_UPLOADED_SCANS = 100;

/** The most characters that a QR code can hold. */
const MAX_QR_CODE_LENGTH = 7_089;

export const scanResults = ["valid", "used", "invalid"] as const;
/** The reasons that apply at the door and on a bus alike. */
export const codeInvalidReasons = ["unknown_code", "other_event", "unpaid", "expired", "cancelled"] as const;
export const invalidReasons = [...codeInvalidReasons, "extra_not_booked"] as const;
export type ScanResult = (typeof scanResults)[number];
export type CodeInvalidReason = (typeof codeInvalidReasons)[number];

const tokenHashSchema = z.string().regex(/^[0-9a-f]{32}$/);

const extraHandoverSchema = z.object({
  extraId: idSchema,
  size: createTextSchema(20).nullable(),
  /** The guest's cumulative quantity of this size, so that two records of one handover count once. */
  totalQty: z
    .int()
    .min(1)
    .max(MAX_EXTRA_LINES * MAX_EXTRA_QUANTITY)
});
export type ExtraHandover = z.infer<typeof extraHandoverSchema>;

const guestExtraSchema = bookingExtraSchema.pick({ name: true, size: true, qty: true }).extend({
  /** Null only in a list that release 1 stored on a phone. */
  extraId: idSchema.nullable()
});
export type GuestExtra = z.infer<typeof guestExtraSchema>;

/** What the door knows about a booking. An item of `GET /events/:id/guests`. */
export const guestSchema = z.object({
  bookingId: idSchema,
  /** `hashQrToken(qrToken)`. It recognises a code but cannot produce one. */
  tokenHash: tokenHashSchema,
  reference: z.string(),
  /** Empty after the account is deleted. */
  name: z.string(),
  /** Only in the list that staff download, for their search. */
  phone: z.string().optional(),
  status: bookingStatusSchema,
  roomType: roomTypeSchema,
  roomOptionName: z.string().nullable(),
  roomNumber: z.string().nullable(),
  /** One item per extra and size. */
  extras: z.array(guestExtraSchema),
  /** `listHandoverLines` relates them to `extras`. */
  handovers: z.array(extraHandoverSchema.extend({ scanId: idSchema })),
  outstandingCents: z.int(),
  checkedInAt: instantSchema.nullable()
});
export type Guest = z.infer<typeof guestSchema>;

const qrTokenSchema = createTextSchema(MAX_QR_CODE_LENGTH).min(1);

export const codeScanRequestSchema = z.object({ id: idSchema, qrToken: qrTokenSchema });

/** Identifies an item of a downloaded list, without its QR code. */
export const manualScanRequestSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  tokenHash: tokenHashSchema
});

export type ScanRequest = z.infer<typeof codeScanRequestSchema | typeof manualScanRequestSchema>;

/** Records that the guest has received an extra. It does not check the guest in. */
export const extraHandoverRequestSchema = manualScanRequestSchema.extend({ handover: extraHandoverSchema });

export const scanOutcomeSchema = z.object({
  result: z.enum(scanResults),
  /** Present when `result` is `invalid`. */
  reason: z.enum(invalidReasons).optional(),
  /** Absent when `result` is `invalid`, and for a handover. */
  checkedInAt: instantSchema.optional(),
  /** Absent when the code does not belong to the event. */
  guest: guestSchema.optional()
});
export type ScanOutcome = z.infer<typeof scanOutcomeSchema>;

/** An admission that a phone decided from its guest list. */
export const offlineScanSchema = manualScanRequestSchema.extend({
  scannedAt: instantSchema,
  isUndone: z.boolean().default(false)
});
export type OfflineScan = z.infer<typeof offlineScanSchema>;

/** A check-in, unless it has `handover`. */
const offlineDoorScanSchema = offlineScanSchema.extend({ handover: extraHandoverSchema.optional() });
export type OfflineDoorScan = z.infer<typeof offlineDoorScanSchema>;

export const scanUploadRequestSchema = z.object({
  /** Read from the same clock as each `scannedAt`. */
  sentAt: instantSchema,
  scans: z.array(offlineDoorScanSchema).min(1).max(MAX_UPLOADED_SCANS)
});
export type ScanUploadRequest = z.infer<typeof scanUploadRequestSchema>;

/** The current state of the guests of the uploaded or latest scans, and the event's number of conflicts. */
export const doorActivitySchema = z.object({ guests: z.array(guestSchema), conflictCount: z.int() });
export type DoorActivity = z.infer<typeof doorActivitySchema>;

/** An admission that the server would have refused. */
export const scanConflictSchema = z.object({
  id: idSchema,
  reason: z.enum(["duplicate", ...invalidReasons]),
  scannedAt: instantSchema,
  scannerName: z.string(),
  /** Null for a check-in. */
  handover: extraHandoverSchema.nullable(),
  /** True when the booking has another QR code by now. */
  isCodeReplaced: z.boolean(),
  /** `name` is the holder of the scanned code, and empty when that is unknown. */
  guest: guestSchema.nullable()
});
export type ScanConflict = z.infer<typeof scanConflictSchema>;

export const checkInParamsSchema = z.object({ id: idSchema, bookingId: idSchema });
export const scanParamsSchema = z.object({ id: idSchema, scanId: idSchema });

/** On a mismatch the server answers `CHECK_IN_CHANGED`. */
export const undoCheckInQuerySchema = z.object({ expectedCheckedInAt: instantSchema.optional() });
export type UndoCheckInQuery = z.infer<typeof undoCheckInQuerySchema>;
