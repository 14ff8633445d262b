import { router } from "expo-router";
import Landmark from "lucide-react-native/icons/landmark";
import UserCog from "lucide-react-native/icons/user-cog";
import { useTranslation } from "react-i18next";

import { BankStatementsRow } from "../../components/bankStatements/BankStatementsRow";
import { AccountingExportRow } from "../../components/reports/AccountingExportRow";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";

/** The tools that span all events. */
export function OrganiserTools() {
  const { t } = useTranslation(["manage", "payments"]);

  return (
    <>
      <Section title={t("toolGroups.money")}>
        <ListGroup>
          <BankStatementsRow />
          <AccountingExportRow />
        </ListGroup>
      </Section>
      <Section title={t("toolGroups.settings")}>
        <ListGroup>
          <ListRow
            icon={Landmark}
            tone="neutral"
            title={t("payments:organiser.title")}
            subtitle={t("payments:organiser.hint")}
            onPress={() => router.push("/manage/organiser")}
          />
          <ListRow
            icon={UserCog}
            tone="neutral"
            title={t("users.title")}
            subtitle={t("users.hint")}
            onPress={() => router.push("/manage/users")}
          />
        </ListGroup>
      </Section>
    </>
  );
}
