import {
  readFrameSchema,
  typingFrameSchema,
  type ReadCursor,
  type TypingUser
} from "@rueda/shared/schemas/chat";

import type { Dependencies } from "../../../dependencies.ts";
import type { App } from "../../../http/routing.ts";
import type { FrameContext } from "../../../realtime/realtime.ts";
import { publishSignal } from "../../../realtime/signals.ts";
import { requireChannelMember } from "../application/channelAccess.ts";
import { getTwoFurthestCursors, recordReads } from "../application/recordReads.ts";
import { readSignal, typingSignal } from "../infrastructure/signals.ts";
import { broadcastGradually } from "./broadcastGradually.ts";
import { ChannelBatcher } from "./ChannelBatcher.ts";

// Frames are batched twice: before the database, per process, and before the sockets, across processes.
const PUBLISH_INTERVAL_MS = 1_000;
const BROADCAST_INTERVAL_MS = 2_500;

/** Enough for a client to tell one, two and several other users apart. */
const MAX_TYPING_USER_COUNT = 4;

/** A subscription is revalidated on every access change, so it proves membership without a query. */
async function requireMembership(
  { database }: Dependencies,
  channel: string,
  { user, connection }: FrameContext
): Promise<void> {
  if (!connection.channels.has(channel)) await requireChannelMember(database, user, channel);
}

function getFurtherCursor(left: ReadCursor, right: ReadCursor): ReadCursor {
  return left.sequence > right.sequence ? left : right;
}

export function registerReadFrames(app: App, dependencies: Dependencies): void {
  const { connections, signals } = app.realtime;
  const commonOptions = { logger: dependencies.logger, mergeItems: getFurtherCursor };

  const incomingReads = new ChannelBatcher<ReadCursor>({
    ...commonOptions,
    intervalMs: PUBLISH_INTERVAL_MS,
    flushBatch: (channel, cursors) => recordReads(dependencies, { channel, cursors })
  });
  const outgoingReads = new ChannelBatcher<ReadCursor>({
    ...commonOptions,
    intervalMs: BROADCAST_INTERVAL_MS,
    flushBatch(channel, cursors) {
      const [first, second] = getTwoFurthestCursors(cursors);
      if (!first) return;
      void broadcastGradually(connections, { type: "read", channel, ...first });
      // Only the owner of the first cursor learns anything from the second.
      for (const connection of connections.byUserId.get(first.userId)) {
        if (second && connection.channels.has(channel))
          connection.sendFrame({ type: "read", channel, ...second });
      }
    }
  });

  app.realtime.onFrame("read", readFrameSchema, async ({ channel, sequence }, context) => {
    await requireMembership(dependencies, channel, context);
    await incomingReads.addItems(channel, [{ userId: context.user.id, sequence }]);
  });
  signals.onSignal(readSignal, ({ channel, cursors }) => outgoingReads.addItems(channel, cursors));
  app.addHook("onClose", () => incomingReads.flushAll());
}

export function registerTypingFrames({ realtime }: App, dependencies: Dependencies): void {
  const { database, logger } = dependencies;

  const incomingTyping = new ChannelBatcher<TypingUser>({
    logger,
    intervalMs: PUBLISH_INTERVAL_MS,
    flushBatch: (channel, users) =>
      publishSignal(database, typingSignal, { channel, users: users.slice(-MAX_TYPING_USER_COUNT) })
  });
  const outgoingTyping = new ChannelBatcher<TypingUser>({
    logger,
    intervalMs: BROADCAST_INTERVAL_MS,
    flushBatch: (channel, users) =>
      void broadcastGradually(realtime.connections, {
        type: "typing",
        channel,
        users: users.slice(-MAX_TYPING_USER_COUNT)
      })
  });

  realtime.onFrame("typing", typingFrameSchema, async ({ channel }, context) => {
    await requireMembership(dependencies, channel, context);
    await incomingTyping.addItems(channel, [{ userId: context.user.id, name: context.user.name }]);
  });
  realtime.signals.onSignal(typingSignal, ({ channel, users }) => outgoingTyping.addItems(channel, users));
}
