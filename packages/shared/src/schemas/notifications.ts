import { z } from "zod";

import { idSchema, instantSchema } from "./fields.ts";

export const notificationKinds = [
  "reminder",
  "announcement",
  "cash_received",
  "bank_payment_received",
  "payment_voided",
  "card_payment_resolved",
  "refund_updated",
  "booking_cancelled",
  "cancellation_rejected",
  "booking_expired",
  "booking_changed",
  "booking_claimed",
  "transfer_offered",
  "transfer_updated",
  "waitlist_offer",
  "waitlist_ended",
  "room_changed",
  "bus_reminder",
  "bus_changed",
  "event_moved",
  "event_cancelled",
  "sales_opened",
  "programme_changed",
  "cancellation_requested",
  "transfer_approval_requested",
  "connection_request",
  "chat_message"
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const recipientRoles = ["collaborator", "staff"] as const;

/** The data of a push, from which the app selects the screen that a tap opens. */
export const notificationTargetSchema = z.object({
  kind: z.enum(notificationKinds),
  eventId: idSchema,
  bookingId: idSchema.nullish(),
  announcementId: idSchema.nullish(),
  /** Set when the recipient manages the booking in that role, so that it is not among their own bookings. */
  recipientRole: z.enum(recipientRoles).nullish(),
  /** Set for `chat_message`, which is pushed without an inbox item. */
  channel: z.string().nullish()
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** An item of the paged `GET /me/notifications`. */
export const notificationSchema = notificationTargetSchema.extend({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable()
});
export type Notification = z.infer<typeof notificationSchema>;

/** The response of `GET /me/notifications/unread-count`. */
export const unreadCountSchema = z.object({ unreadCount: z.int() });

/** The body of `POST /me/notifications/read`. Without `id`, every item is marked. */
export const markReadRequestSchema = z.object({ id: idSchema.optional() });

/** The one Android notification channel. The app creates it, and each push names it. */
export const ANDROID_CHANNEL_ID = "default";
