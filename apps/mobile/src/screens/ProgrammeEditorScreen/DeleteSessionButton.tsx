import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { useDeleteProgrammeSessionMutation } from "../../api/programmeApi";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useSheet } from "../../components/sheets/useSheet";

export function DeleteSessionButton({
  session,
  onDeleted
}: {
  session: ProgrammeSession;
  onDeleted: () => void;
}) {
  const { t } = useTranslation(["programme", "common"]);
  const { openSheet, sheetProps } = useSheet();
  const [deleteSession] = useDeleteProgrammeSessionMutation();

  return (
    <>
      <Button label={t("editor.delete")} icon={Trash} variant="ghost" isCompact onPress={openSheet} />
      <ConfirmSheet
        title={t("editor.deleteTitle", { title: session.title })}
        message={t("editor.deleteMessage")}
        confirmLabel={t("common:actions.delete")}
        isDestructive
        onConfirm={() => deleteSession(session.id).unwrap().then(onDeleted)}
        {...sheetProps}
      />
    </>
  );
}
