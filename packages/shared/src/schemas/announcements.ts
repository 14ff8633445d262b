import { z } from "zod";

import { createTextSchema, idSchema, instantSchema } from "./fields.ts";

export const announcementTextSchema = z.object({
  title: createTextSchema(120).min(1),
  body: createTextSchema(2_000).min(1)
});
export type AnnouncementText = z.infer<typeof announcementTextSchema>;

export const announcementRequestSchema = announcementTextSchema.extend({ id: idSchema.optional() });
export type AnnouncementRequest = z.infer<typeof announcementRequestSchema>;

export const announcementSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  title: z.string(),
  body: z.string(),
  recipientCount: z.int(),
  sentAt: instantSchema
});
export type Announcement = z.infer<typeof announcementSchema>;

/** The response of `GET /events/:id/announcements/recipient-count`. */
export const recipientCountSchema = announcementSchema.pick({ recipientCount: true });
export type RecipientCount = z.infer<typeof recipientCountSchema>;
