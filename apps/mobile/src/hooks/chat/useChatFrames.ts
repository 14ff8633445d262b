import { isEventChannel, isRecipient } from "@rueda/shared/rules/chatChannels";
import type { Message } from "@rueda/shared/schemas/chat";
import { parseChannel } from "@rueda/shared/schemas/realtime";

import { chatApi } from "../../api/chatApi";
import { messageReceived, recipientRead } from "../../store/chat/timelinesSlice";
import { updateChatSummary } from "../../store/chat/updateChatSummary";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useAppDispatch } from "../useAppStore";
import { useFrameListener } from "../useRealtime";
import { useBlockedUserIds } from "./useBlockedUserIds";

/** Applies the chat frames of every subscribed channel to the store. */
export function useChatFrames(): void {
  const dispatch = useAppDispatch();
  const { id: userId } = useCurrentUser();
  const blockedUserIds = useBlockedUserIds();

  function handleMessage({ message }: { message: Message }) {
    const { channel, senderId, sequence, deletedAt } = message;
    dispatch(messageReceived(message));
    if (senderId === userId || (isEventChannel(channel) && blockedUserIds.has(senderId))) return;
    dispatch(
      updateChatSummary(channel, (summary) => {
        if (sequence > summary.readSequence)
          summary.unreadCount = Math.max(0, summary.unreadCount + (deletedAt ? -1 : 1));
      })
    );
  }

  useFrameListener("message", handleMessage);
  useFrameListener("message_deleted", handleMessage);

  useFrameListener("read", ({ channel, userId: readerId, sequence }) => {
    if (isRecipient(channel, userId, readerId)) dispatch(recipientRead({ channel, sequence }));
  });

  useFrameListener("chats_changed", () => dispatch(chatApi.util.invalidateTags(["Chat", "StaffChat"])));

  // Frames that were sent before the subscription, or while the socket was down, are lost.
  useFrameListener("subscribed", ({ channel }) =>
    dispatch(chatApi.util.invalidateTags([parseChannel(channel).kind === "staff" ? "StaffChat" : "Chat"]))
  );
}
