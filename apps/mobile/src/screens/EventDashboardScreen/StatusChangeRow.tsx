import type { EditableStatus } from "@rueda/shared/schemas/events";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useTranslation } from "react-i18next";

import { useUpdateEventMutation } from "../../api/eventEditorApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { ListRow } from "../../components/ui/ListRow";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useToast } from "../../hooks/useToast";

const statusIcons = { open: LockOpen, closed: Lock, draft: EyeOff };

export function StatusChangeRow({
  eventId,
  targetStatus
}: {
  eventId: string;
  targetStatus: EditableStatus;
}) {
  const { t } = useTranslation(["manage", "common"]);
  const { showToast } = useToast();
  const { openSheet, sheetProps } = useSheet();
  const [updateEvent] = useUpdateEventMutation();
  const title = t(`statusChanges.${targetStatus}.title`);

  async function changeStatus() {
    await updateEvent({ eventId, status: targetStatus }).unwrap();
    showToast(t("common:saved"));
  }

  return (
    <>
      <ListRow
        icon={statusIcons[targetStatus]}
        tone="neutral"
        title={title}
        hasChevron={false}
        onPress={openSheet}
      />
      <ConfirmSheet
        title={title}
        message={t(`statusChanges.${targetStatus}.message`)}
        confirmLabel={t("common:actions.confirm")}
        onConfirm={changeStatus}
        {...sheetProps}
      />
    </>
  );
}
