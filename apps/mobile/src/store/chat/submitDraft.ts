import type { User } from "@rueda/shared/schemas/accounts";

import type { AppThunk } from "../createStore";
import { isDraftComplete, selectDraft } from "./draftsSlice";
import { messageQueued } from "./outboxSlice";

/** Moves the channel's draft to the outbox. A second press finds the draft empty and does nothing. */
export function submitDraft(channel: string, sender: User): AppThunk {
  return (dispatch, getState, { generateUuid }) => {
    const draft = selectDraft(getState(), channel);
    if (!isDraftComplete(draft)) return;
    const { text, photoKey, photo, replyTo } = draft;

    dispatch(
      messageQueued({
        id: generateUuid(),
        channel,
        sequence: null,
        senderId: sender.id,
        senderName: sender.name,
        senderPhotoUrl: sender.photoUrl,
        isFromStaff: sender.role === "staff",
        text: text.trim() || null,
        photoKey,
        photoUrl: photo && photo.photoUrl,
        photoAspectRatio: photo && photo.width / photo.height,
        replyToId: replyTo && replyTo.id,
        replyTo,
        sentAt: new Date().toISOString(),
        deletedAt: null,
        error: null
      })
    );
  };
}
