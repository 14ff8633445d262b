import { z } from "zod";

import { messageSchema } from "./chat.ts";

/** How long staff can read a reported message after its sender has deleted it. */
export const REPORT_COPY_RETENTION_DAYS = 30;

export const reportReasons = ["harassment", "inappropriate", "spam", "other"] as const;
export type ReportReason = (typeof reportReasons)[number];

/** The body of `POST /messages/:id/reports`. */
export const reportRequestSchema = z.object({ reason: z.enum(reportReasons) });

/** An item of the paged `GET /events/:id/reported-messages`. */
export const reportedMessageSchema = z.object({
  /** With `deletedAt`, its content is the staff-only copy. */
  message: messageSchema,
  reportCount: z.int(),
  reasons: z.array(z.enum(reportReasons)),
  isSenderMuted: z.boolean()
});
export type ReportedMessage = z.infer<typeof reportedMessageSchema>;
