import type { Message } from "@rueda/shared/schemas/chat";
import { parseChannel } from "@rueda/shared/schemas/realtime";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteMessageMutation } from "../../api/chatApi";
import { useSetMutedMutation } from "../../api/moderationApi";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { ListGroup } from "../ui/ListGroup";
import { SwitchRow } from "../ui/SwitchRow";

interface DeleteMessageSheetProps {
  message: Message;
  /** Offers to mute the sender as well. */
  canMute: boolean;
  onClose: () => void;
}

export function DeleteMessageSheet({ message, canMute, onClose }: DeleteMessageSheetProps) {
  const { t } = useTranslation("chat");
  const [deleteMessage] = useDeleteMessageMutation();
  const [setMuted] = useSetMutedMutation();
  const [shouldMute, setShouldMute] = useState(false);

  async function confirmDeletion() {
    const { eventId } = parseChannel(message.channel);
    if (shouldMute) await setMuted({ eventId, userId: message.senderId, isMuted: true }).unwrap();
    await deleteMessage(message.id).unwrap();
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t("delete.title")}
      message={t("delete.message")}
      confirmLabel={t("delete.confirm")}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {canMute && (
        <ListGroup>
          <SwitchRow
            title={t("mute.action", { name: message.senderName })}
            subtitle={t("mute.description")}
            value={shouldMute}
            onChange={setShouldMute}
          />
        </ListGroup>
      )}
    </ConfirmSheet>
  );
}
