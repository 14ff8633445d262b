import { z } from "zod";

import { messageSchema } from "./chat.ts";

export const reportReasons = ["harassment", "inappropriate", "spam", "other"] as const;
export type ReportReason = (typeof reportReasons)[number];

/** The body of `POST /messages/:id/reports`. */
export const reportRequestSchema = z.object({ reason: z.enum(reportReasons) });

/** An item of the paged `GET /events/:id/reported-messages`. */
export const reportedMessageSchema = z.object({
  message: messageSchema,
  reportCount: z.int(),
  reasons: z.array(z.enum(reportReasons)),
  isSenderMuted: z.boolean()
});
export type ReportedMessage = z.infer<typeof reportedMessageSchema>;
