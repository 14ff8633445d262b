import { router } from "expo-router";
import FileCheck from "lucide-react-native/icons/file-check";
import { useTranslation } from "react-i18next";

import { useGetCreditSummaryQuery } from "../../api/bankStatementsApi";
import { useGetConfigQuery } from "../../api/configApi";
import { CountBadge } from "../ui/CountBadge";
import { ListRow } from "../ui/ListRow";

/** Opens the bank statements, and counts the credits that wait for staff. */
export function BankStatementsRow() {
  const { t } = useTranslation("bankStatements");
  const features = useGetConfigQuery().data?.features;
  const { data: summary } = useGetCreditSummaryQuery(undefined, {
    skip: !features?.bankTransfer && !features?.bizum
  });

  return (
    <ListRow
      icon={FileCheck}
      title={t("title")}
      subtitle={t("hint")}
      trailing={<CountBadge count={summary?.waitingCount ?? 0} />}
      onPress={() => router.push("/manage/bank-statements")}
    />
  );
}
