import { crewDuties } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { useListCrewMembersQuery } from "../../api/crewApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { DutySection } from "./DutySection";

export function CrewScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("entry");
  const { data: event } = useGetEventQuery(eventId);
  const crewQuery = useListCrewMembersQuery(eventId);

  return (
    <Screen title={t("crew.title")} subtitle={event?.name} onRefresh={crewQuery.refetch}>
      <Text color="textMuted">{t("crew.description")}</Text>
      <QueryView query={crewQuery}>
        {(members) =>
          crewDuties.map((duty) => (
            <DutySection
              key={duty}
              eventId={eventId}
              duty={duty}
              users={members.filter((member) => member.duty === duty).map((member) => member.user)}
            />
          ))
        }
      </QueryView>
    </Screen>
  );
}
