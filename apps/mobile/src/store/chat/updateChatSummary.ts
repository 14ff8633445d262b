import type { ChatSummary } from "@rueda/shared/schemas/chat";
import { parseChannel } from "@rueda/shared/schemas/realtime";

import { chatApi } from "../../api/chatApi";

/** Patches the cached summary of `channel`, so that a busy chat does not refetch its count per message. */
export function updateChatSummary(channel: string, update: (summary: ChatSummary) => void) {
  return chatApi.util.updateQueryData("listChats", parseChannel(channel).eventId, (summaries) => {
    const summary = summaries.find((candidate) => candidate.channel === channel);
    if (summary) update(summary);
  });
}
