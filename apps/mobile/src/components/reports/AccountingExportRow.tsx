import { router } from "expo-router";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useTranslation } from "react-i18next";

import { ListRow } from "../ui/ListRow";

export function AccountingExportRow() {
  const { t } = useTranslation("payments");

  return (
    <ListRow
      icon={FileSpreadsheet}
      title={t("accounting.title")}
      subtitle={t("accounting.hint")}
      onPress={() => router.push("/manage/accounting")}
    />
  );
}
