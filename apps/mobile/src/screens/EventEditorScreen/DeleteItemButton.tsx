import { useTranslation } from "react-i18next";

import { DeleteButton } from "../../components/DeleteButton";

export function DeleteItemButton({ onDelete }: { onDelete: () => Promise<void> }) {
  const { t } = useTranslation("manage");
  return (
    <DeleteButton
      label={t("editor.deleteItem")}
      title={t("editor.deleteTitle")}
      message={t("editor.deleteMessage")}
      onDelete={onDelete}
    />
  );
}
