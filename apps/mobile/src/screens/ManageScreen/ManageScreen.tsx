import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Landmark from "lucide-react-native/icons/landmark";
import Plus from "lucide-react-native/icons/plus";
import UserCog from "lucide-react-native/icons/user-cog";
import { useTranslation } from "react-i18next";

import { useListStaffChatSummariesQuery } from "../../api/chatApi";
import { useGetEventsQuery } from "../../api/eventsApi";
import { BankStatementsRow } from "../../components/bankStatements/BankStatementsRow";
import { AccountingExportRow } from "../../components/reports/AccountingExportRow";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { EventSections } from "./EventSections";

export function ManageScreen() {
  const { t } = useTranslation(["manage", "common", "payments"]);
  const eventsQuery = useGetEventsQuery({ scope: "all" });
  const chatSummariesQuery = useListStaffChatSummariesQuery();

  return (
    <Screen
      variant="tab"
      title={t("common:tabs.manage")}
      onRefresh={() => Promise.all([eventsQuery.refetch(), chatSummariesQuery.refetch()])}
      footer={
        <Button label={t("home.newEvent")} icon={Plus} onPress={() => router.push("/manage/events/new")} />
      }
    >
      <QueryView query={eventsQuery}>
        {(events) =>
          events.length === 0 ? (
            <EmptyState icon={CalendarPlus} title={t("home.empty")} message={t("home.emptyHint")} />
          ) : (
            <EventSections events={events} />
          )
        }
      </QueryView>
      <ListGroup>
        <BankStatementsRow />
        <ListRow
          icon={Landmark}
          title={t("payments:organiser.title")}
          subtitle={t("payments:organiser.hint")}
          onPress={() => router.push("/manage/organiser")}
        />
        <AccountingExportRow />
        <ListRow
          icon={UserCog}
          title={t("users.title")}
          subtitle={t("users.hint")}
          onPress={() => router.push("/manage/users")}
        />
      </ListGroup>
    </Screen>
  );
}
