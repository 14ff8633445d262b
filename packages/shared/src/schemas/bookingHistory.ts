import { z } from "zod";

import { instantSchema } from "./fields.ts";

export const bookingActions = [
  "created",
  "card_paid",
  "cash_paid",
  "bank_transfer_paid",
  "bizum_paid",
  "opening_balance_paid",
  "payment_reported",
  "minimum_waived",
  "payment_voided",
  "card_payment_cancelled",
  "refunded",
  "refund_voided",
  "amount_retained",
  "retained_amount_voided",
  "cancellation_requested",
  "cancellation_withdrawn",
  "cancellation_rejected",
  "cancelled",
  "expired",
  "room_changed",
  "extras_changed",
  "bus_seats_changed",
  "discount_changed",
  "due_date_changed",
  "collaborator_changed",
  "transfer_offered",
  "transfer_accepted",
  "transfer_cancelled",
  "transferred",
  "holder_renamed",
  "access_link_created",
  "access_link_revoked",
  "claimed",
  "answers_changed",
  "dance_role_changed",
  "roommate_request_changed",
  "room_assigned",
  "room_unassigned",
  "check_in_undone"
] as const;
export type BookingAction = (typeof bookingActions)[number];

export const bookingHistoryEntrySchema = z.object({
  id: z.int(),
  action: z.enum(bookingActions),
  /** Null for a change made by a job. */
  actorName: z.string().nullable(),
  amountCents: z.int().nullable(),
  note: z.string().nullable(),
  createdAt: instantSchema
});
export type BookingHistoryEntry = z.infer<typeof bookingHistoryEntrySchema>;
