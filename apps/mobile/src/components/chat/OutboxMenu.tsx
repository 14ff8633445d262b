import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "../../hooks/useAppStore";
import { messageDiscarded, type OutboxMessage } from "../../store/chat/outboxSlice";
import { retryMessage } from "../../store/chat/retryMessage";
import { ActionSheet } from "../sheets/ActionSheet";

/** The actions of a message that the server has refused. */
export function OutboxMenu({ message: { id }, onClose }: { message: OutboxMessage; onClose: () => void }) {
  const { t } = useTranslation(["chat", "common"]);
  const dispatch = useAppDispatch();

  return (
    <ActionSheet
      isVisible
      title={t("status.failed")}
      onClose={onClose}
      actions={[
        { label: t("common:actions.retry"), icon: RotateCw, onPress: () => dispatch(retryMessage(id)) },
        {
          label: t("delete.action"),
          icon: Trash,
          isDestructive: true,
          onPress: () => dispatch(messageDiscarded(id))
        }
      ]}
    />
  );
}
