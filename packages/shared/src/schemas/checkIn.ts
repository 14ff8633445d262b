import { z } from "zod";

import { bookingExtraSchema, bookingStatusSchema } from "./bookings.ts";
import { roomTypeSchema } from "./events.ts";
import { createTextSchema, idSchema, instantSchema } from "./fields.ts";

export const MAX_UPLOADED_SCANS = 100;

/** The most characters that a QR code can hold. */
const MAX_QR_CODE_LENGTH = 7_089;

export const scanResults = ["valid", "used", "invalid"] as const;
export const invalidReasons = ["unknown_code", "other_event", "unpaid", "expired", "cancelled"] as const;
export type ScanResult = (typeof scanResults)[number];
export type InvalidReason = (typeof invalidReasons)[number];

const tokenHashSchema = z.string().regex(/^[0-9a-f]{32}$/);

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
  extras: z.array(bookingExtraSchema.pick({ name: true, size: true, qty: true })),
  outstandingCents: z.int(),
  checkedInAt: instantSchema.nullable()
});
export type Guest = z.infer<typeof guestSchema>;

const qrTokenSchema = createTextSchema(MAX_QR_CODE_LENGTH).min(1);

export const scanRequestSchema = z.object({ id: idSchema, qrToken: qrTokenSchema });
export type ScanRequest = z.infer<typeof scanRequestSchema>;

/** Checks in an item of the guest list, without its QR code. */
export const guestCheckInRequestSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  tokenHash: tokenHashSchema
});
export type GuestCheckInRequest = z.infer<typeof guestCheckInRequestSchema>;

export const scanOutcomeSchema = z.object({
  result: z.enum(scanResults),
  /** Present when `result` is `invalid`. */
  reason: z.enum(invalidReasons).optional(),
  /** Present unless `result` is `invalid`. */
  checkedInAt: instantSchema.optional(),
  /** Absent when the code does not belong to the event. */
  guest: guestSchema.optional()
});
export type ScanOutcome = z.infer<typeof scanOutcomeSchema>;

/** An admission that a phone decided from its guest list. */
export const offlineScanSchema = guestCheckInRequestSchema.extend({
  scannedAt: instantSchema,
  isUndone: z.boolean().default(false)
});
export type OfflineScan = z.infer<typeof offlineScanSchema>;

export const scanUploadRequestSchema = z.object({
  /** Read from the same clock as each `scannedAt`. */
  sentAt: instantSchema,
  scans: z.array(offlineScanSchema).min(1).max(MAX_UPLOADED_SCANS)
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
  /** True when the booking has another QR code by now. */
  isCodeReplaced: z.boolean(),
  /** `name` is the holder of the scanned code, and empty when that is unknown. */
  guest: guestSchema.nullable()
});
export type ScanConflict = z.infer<typeof scanConflictSchema>;

export const checkInParamsSchema = z.object({ id: idSchema, bookingId: idSchema });
