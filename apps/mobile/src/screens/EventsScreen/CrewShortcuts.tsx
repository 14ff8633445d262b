import type { CrewAssignment } from "@rueda/shared/schemas/crew";
import { useRouter } from "expo-router";
import Bus from "lucide-react-native/icons/bus";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";

import { BoardingLink } from "../../components/boarding/BoardingLink";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { useFormatters } from "../../i18n/useFormatters";

const toolsByDuty = { door: { icon: ScanLine, route: "scanner" }, bus: { icon: Bus, route: "bus" } };

/** Links to the tool of each duty, because crew have no Manage tab. */
export function CrewShortcuts({ assignments }: { assignments: CrewAssignment[] }) {
  const { t } = useTranslation("entry");
  const { formatDateRange } = useFormatters();
  const router = useRouter();
  if (assignments.length === 0) return null;

  return (
    <>
      <ListGroup>
        {assignments.map(({ event, duty }) => (
          <ListRow
            key={`${event.id}:${duty}`}
            icon={toolsByDuty[duty].icon}
            title={t(`crew.${duty}.open`)}
            subtitle={`${event.name} · ${formatDateRange(event.startDate, event.endDate)}`}
            onPress={() => router.navigate(`/manage/events/${event.id}/${toolsByDuty[duty].route}`)}
          />
        ))}
      </ListGroup>
      {assignments.map(
        ({ event, duty }) =>
          duty === "bus" && event.busEndsAt !== null && <BoardingLink key={event.id} eventId={event.id} />
      )}
    </>
  );
}
