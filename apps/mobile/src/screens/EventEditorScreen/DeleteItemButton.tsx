import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../components/ListRow";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useSheet } from "../../components/sheets/useSheet";

export function DeleteItemButton({ onDelete }: { onDelete: () => Promise<void> }) {
  const { t } = useTranslation(["manage", "common"]);
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <ListRow
        icon={Trash}
        tone="danger"
        title={t("editor.deleteItem")}
        hasChevron={false}
        onPress={openSheet}
      />
      <ConfirmSheet
        title={t("editor.deleteTitle")}
        message={t("editor.deleteMessage")}
        confirmLabel={t("common:actions.delete")}
        isDestructive
        onConfirm={onDelete}
        {...sheetProps}
      />
    </>
  );
}
