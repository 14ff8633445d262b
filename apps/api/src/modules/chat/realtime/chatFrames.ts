import { getStaffChannel } from "@rueda/shared/rules/chatChannels";
import { messageFrameSchema } from "@rueda/shared/schemas/chat";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { App } from "../../../http/routing.ts";
import { requireChannelMember } from "../application/channelAccess.ts";
import { sendMessage } from "../application/sendMessage.ts";
import { channelChangedSignal, chatsChangedSignal } from "../infrastructure/signals.ts";
import { registerReadFrames, registerTypingFrames } from "./activityFrames.ts";
import { MessageFeed } from "./MessageFeed.ts";

function registerMessageFrames({ realtime }: App, dependencies: Dependencies): void {
  const { database } = dependencies;
  const feed = new MessageFeed(database, realtime.connections);

  for (const kind of ["event", "admin"]) {
    realtime.addChannelKind(
      kind,
      (user, { channel }) => requireChannelMember(database, user, channel),
      (channel) => feed.openChannel(channel)
    );
  }
  realtime.signals.onSignal(channelChangedSignal, (change) => feed.deliverChange(change));
  realtime.signals.onResync(() => feed.signalMissedChanges());

  realtime.onFrame("message", messageFrameSchema, async (frame, { user, connection }) => {
    const { message, isRepeat } = await sendMessage(dependencies, { user, frame });
    // A subscribed sender is acknowledged by the feed, in sequence order.
    if (isRepeat || !connection.channels.has(frame.channel))
      connection.sendFrame({ type: "message", message });
  });
}

function registerStaffChannel({ realtime }: App): void {
  realtime.addChannelKind("staff", async ({ role }) => {
    if (role !== "staff") throw new AppError("FORBIDDEN", `role ${role} cannot subscribe to a staff channel`);
  });

  realtime.signals.onSignal(chatsChangedSignal, ({ eventId, userId }) => {
    const frame = { type: "chats_changed", eventId } as const;
    realtime.connections.sendToChannel(getStaffChannel(eventId), frame);
    if (userId) realtime.connections.sendToUser(userId, frame);
  });
}

export function registerChatFrames(app: App, dependencies: Dependencies): void {
  registerMessageFrames(app, dependencies);
  registerReadFrames(app, dependencies);
  registerTypingFrames(app, dependencies);
  registerStaffChannel(app);
}
