import { z } from "zod";

import type { ErrorBody } from "../errors.ts";
import type { BusPositionFrame } from "./bus.ts";
import type { ChangesClientFrame, ChangesServerFrame } from "./changes.ts";
import type { ChatClientFrame, ChatServerFrame } from "./chat.ts";
import type { NotificationKind } from "./notifications.ts";

const ID_PATTERN = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";

/** `event:<eventId>`, `bus:<eventId>`, `staff:<eventId>` or `admin:<eventId>:<attendeeId>`. */
export const channelSchema = z
  .string()
  .regex(new RegExp(`^(?:event|bus|staff|admin:${ID_PATTERN}):${ID_PATTERN}$`), "must be a channel name");

export interface ChannelParts {
  kind: string;
  eventId: string;
  attendeeId: string | undefined;
}

/** Splits a name that `channelSchema` has accepted. */
export function parseChannel(channel: string): ChannelParts {
  const [kind = "", eventId = "", attendeeId] = channel.split(":");
  return { kind, eventId, attendeeId };
}

/** The server closes with this code after it refuses or revokes the socket's authentication. */
export const CLOSE_CODE_UNAUTHENTICATED = 4401;

/** A client repeats `auth` on the open socket after each token refresh. */
export const authFrameSchema = z.object({ type: z.literal("auth"), accessToken: z.string() });
export const pingFrameSchema = z.object({ type: z.literal("ping") });
export const subscribeFrameSchema = z.object({ type: z.literal("subscribe"), channel: channelSchema });
export const unsubscribeFrameSchema = z.object({ type: z.literal("unsubscribe"), channel: channelSchema });

export type ClientFrame =
  | z.infer<typeof authFrameSchema>
  | z.infer<typeof pingFrameSchema>
  | z.infer<typeof subscribeFrameSchema>
  | z.infer<typeof unsubscribeFrameSchema>
  | ChangesClientFrame
  | ChatClientFrame;

export type ServerFrame =
  | { type: "ready" }
  | { type: "pong" }
  // The client must repeat `auth` with a refreshed token, or the socket is closed once its token has expired.
  | { type: "token_expiring" }
  | ChangesServerFrame
  | ChatServerFrame
  | BusPositionFrame
  // In a chat channel, every change after `revision` is delivered as a frame.
  | { type: "subscribed"; channel: string; revision?: number }
  // Also sent unprompted, when the user loses access to the channel.
  | { type: "unsubscribed"; channel: string }
  // The user's inbox has a new item.
  | { type: "notification"; kind: NotificationKind }
  // `id` and `channel` repeat those of the refused frame.
  | ({ type: "error"; id?: string; channel?: string } & ErrorBody);
