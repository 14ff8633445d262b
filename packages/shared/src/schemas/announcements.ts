import { z } from "zod";

import { bookingCriteriaSchema } from "./bookingList.ts";
import { createTextSchema, idSchema, instantSchema } from "./fields.ts";

export const announcementTextSchema = z.object({
  title: createTextSchema(120).min(1),
  body: createTextSchema(2_000).min(1)
});
export type AnnouncementText = z.infer<typeof announcementTextSchema>;

export const announcementRequestSchema = announcementTextSchema.extend({
  id: idSchema.optional(),
  /** Strict, because ignoring a misspelt criterion would send the text to everyone. */
  audience: z.strictObject(bookingCriteriaSchema.shape).optional(),
  isEmailed: z.boolean().optional(),
  expectedRecipientCount: z.int().min(0).optional()
});
export type AnnouncementRequest = z.infer<typeof announcementRequestSchema>;

export const announcementSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  title: z.string(),
  body: z.string(),
  audience: bookingCriteriaSchema,
  isEmailed: z.boolean(),
  recipientCount: z.int(),
  sentAt: instantSchema
});
export type Announcement = z.infer<typeof announcementSchema>;

export const recipientCountsQuerySchema = bookingCriteriaSchema.extend({
  isEmailed: z.stringbool().optional()
});
export type RecipientCountsQuery = z.infer<typeof recipientCountsQuerySchema>;

/** The response of `GET /events/:id/announcements/recipient-count`. */
export const recipientCountsSchema = z.object({
  /** The bookings in the audience. */
  bookingCount: z.int(),
  /** Cancelled and expired bookings that match the criteria but are not in the audience. */
  omittedBookingCount: z.int(),
  /** The people who receive an inbox item, an e-mail or both. */
  recipientCount: z.int(),
  inboxCount: z.int(),
  emailCount: z.int(),
  /** Companions who receive nothing themselves, and whose booker receives an inbox item. */
  bookerOnlyCount: z.int(),
  /** Bookings for which nobody receives anything. */
  unreachableCount: z.int()
});
export type RecipientCounts = z.infer<typeof recipientCountsSchema>;
