import { z } from "zod";

import { MAX_MESSAGE_CODE_POINTS } from "../limits.ts";
import { publicProfileSchema } from "./accounts.ts";
import { bookingStatuses } from "./bookings.ts";
import { idSchema, instantSchema, pageQuerySchema, photoUrlSchema, storableStringSchema } from "./fields.ts";
import { channelSchema } from "./realtime.ts";

/** Unread counts stop at this value, so that counting costs the same in a chat of any length. */
export const MAX_UNREAD_COUNT = 100;

export function countCodePoints(text: string): number {
  return [...text].length;
}

const chatChannelSchema = channelSchema.regex(/^(event|admin):/, "must be an event or admin channel");
const counterSchema = z.int32().min(0);

/** The start of the message that a reply refers to. */
const quotedMessageSchema = z.object({
  sequence: z.int(),
  senderId: idSchema,
  senderName: z.string(),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  deletedAt: instantSchema.nullable()
});
export type QuotedMessage = z.infer<typeof quotedMessageSchema>;

/** A deleted message keeps its `sequence` and loses its text, photo and quote. */
export const messageSchema = quotedMessageSchema.extend({
  id: idSchema,
  channel: z.string(),
  /** The number of the message's latest change. A channel numbers its sends and deletions in one series. */
  revision: z.int(),
  senderPhotoUrl: z.string().nullable(),
  isFromStaff: z.boolean(),
  /** Width divided by height. */
  photoAspectRatio: z.number().nullable(),
  replyToId: idSchema.nullable(),
  replyTo: quotedMessageSchema.nullable(),
  sentAt: instantSchema,
  /** In the event chat, only those among the members who have read furthest. */
  readBy: z.array(idSchema)
});
export type Message = z.infer<typeof messageSchema>;

export const messageFrameSchema = z
  .object({
    type: z.literal("message"),
    id: idSchema,
    channel: chatChannelSchema,
    text: storableStringSchema
      .trim()
      .refine(
        (text) => countCodePoints(text) <= MAX_MESSAGE_CODE_POINTS,
        `exceeds the limit of ${MAX_MESSAGE_CODE_POINTS} characters`
      )
      .nullish(),
    photoUrl: photoUrlSchema.nullish(),
    replyToId: idSchema.nullish()
  })
  .refine(({ text, photoUrl }) => text || photoUrl, {
    path: ["text"],
    message: "is required without photoUrl"
  });
export type MessageFrame = z.infer<typeof messageFrameSchema>;

export const readFrameSchema = z.object({
  type: z.literal("read"),
  channel: chatChannelSchema,
  sequence: counterSchema
});

export const typingFrameSchema = z.object({ type: z.literal("typing"), channel: chatChannelSchema });

export const readCursorSchema = z.object({ userId: idSchema, sequence: z.int() });
export type ReadCursor = z.infer<typeof readCursorSchema>;

export const typingUserSchema = z.object({ userId: idSchema, name: z.string() });
export type TypingUser = z.infer<typeof typingUserSchema>;

export type ChatClientFrame =
  MessageFrame | z.infer<typeof readFrameSchema> | z.infer<typeof typingFrameSchema>;

export type ChatServerFrame =
  | { type: "message"; message: Message }
  | { type: "message_deleted"; message: Message }
  | ({ type: "read"; channel: string } & ReadCursor)
  | { type: "typing"; channel: string; users: TypingUser[] }
  // To the staff channel when admin chats or reports change, and to a user who is muted or unmuted.
  | { type: "chats_changed"; eventId: string };

export const channelParamsSchema = z.object({ channel: chatChannelSchema });

const counterParameterSchema = z.coerce.number().pipe(counterSchema).optional();

/**
 * The query of `GET /channels/:channel/messages`. Every page is ascending. With `afterSequence`, pages move
 * forward; with `afterRevision`, they also include earlier messages that were deleted since. With neither,
 * the first page holds the latest messages and pages move backward. A forward `cursor` starts with the name of
 * its field, and a backward one is a sequence.
 */
export const messageListQuerySchema = pageQuerySchema
  .extend({
    cursor: z
      .string()
      .regex(/^((sequence:|revision:)?\d{1,9})?$/, "must be the nextCursor of a page")
      .optional(),
    afterSequence: counterParameterSchema,
    afterRevision: counterParameterSchema
  })
  .refine((query) => query.afterSequence === undefined || query.afterRevision === undefined, {
    path: ["afterRevision"],
    message: "cannot be combined with afterSequence"
  });
export type MessageListQuery = z.infer<typeof messageListQuerySchema>;

/**
 * The response of `GET /channels/:channel`. `GET /events/:id/chats` lists it for the event chat and the
 * user's own admin chat, where the user is a member.
 */
export const chatSummarySchema = z.object({
  channel: z.string(),
  /** The channel's latest change that `unreadCount` includes. */
  revision: z.int(),
  readSequence: z.int(),
  /** The user's own messages up to this sequence have been read. */
  recipientReadSequence: z.int(),
  unreadCount: z.int(),
  isMuted: z.boolean()
});
export type ChatSummary = z.infer<typeof chatSummarySchema>;

/** An item of the paged `GET /events/:id/admin-chats`. */
export const adminChatItemSchema = z.object({
  attendee: publicProfileSchema,
  unreadCount: z.int(),
  lastMessage: quotedMessageSchema.extend({ sentAt: instantSchema })
});
export type AdminChatItem = z.infer<typeof adminChatItemSchema>;

export const eventUserParamsSchema = z.object({ id: idSchema, userId: idSchema });

/** The response of `GET /events/:id/admin-chats/:userId`. */
export const adminChatSchema = z.object({
  attendee: publicProfileSchema,
  /** Shared by all staff. */
  readSequence: z.int(),
  unreadCount: z.int(),
  /** The attendee's active booking, or else the latest one. Null after it was transferred. */
  booking: z.object({ id: idSchema, status: z.enum(bookingStatuses) }).nullable()
});
export type AdminChat = z.infer<typeof adminChatSchema>;

/** The response of `GET /events/:id/staff-chat-summary`. */
export const staffChatSummarySchema = z.object({
  unreadConversationCount: z.int(),
  openReportCount: z.int()
});
export type StaffChatSummary = z.infer<typeof staffChatSummarySchema>;

/** An item of `GET /staff-chat-summaries`. */
export const eventStaffChatSummarySchema = staffChatSummarySchema.extend({ eventId: idSchema });
export type EventStaffChatSummary = z.infer<typeof eventStaffChatSummarySchema>;
