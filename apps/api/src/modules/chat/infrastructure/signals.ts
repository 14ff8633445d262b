import { messageSchema, readCursorSchema, typingUserSchema } from "@rueda/shared/schemas/chat";
import { z } from "zod";

import { defineSignal } from "../../../realtime/signals.ts";

/** The channel has reached `revision`. `message` is that revision, when it fits in the payload. */
export const channelChangedSignal = defineSignal(
  "channel_changed",
  z.object({ channel: z.string(), revision: z.int(), message: messageSchema.nullish() })
);
export type ChannelChange = z.infer<typeof channelChangedSignal.payloadSchema>;

export const readSignal = defineSignal(
  "chat_read",
  z.object({ channel: z.string(), cursors: z.array(readCursorSchema) })
);

export const typingSignal = defineSignal(
  "chat_typing",
  z.object({ channel: z.string(), users: z.array(typingUserSchema) })
);

/** The event's admin chats, reports or mutes have changed. `userId` was muted or unmuted. */
export const chatsChangedSignal = defineSignal(
  "chats_changed",
  z.object({ eventId: z.string(), userId: z.string().optional() })
);
