import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { useListScanConflictsInfiniteQuery } from "../../api/checkInApi";
import { CheckpointScreen } from "../../components/checkIn/CheckpointScreen";
import { QueryList } from "../../components/ui/query/QueryList";
import { Text } from "../../components/ui/Text";
import { ConflictCard } from "./ConflictCard";

export function ScanConflictsScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("entry");
  const conflictsQuery = useListScanConflictsInfiniteQuery(eventId);

  return (
    <CheckpointScreen eventId={eventId} title={t("conflicts.title")}>
      {({ timeZone }) => (
        <QueryList
          query={conflictsQuery}
          header={<Text color="textMuted">{t("conflicts.description")}</Text>}
          getKey={(conflict) => conflict.id}
          renderItem={(conflict) => <ConflictCard conflict={conflict} timeZone={timeZone} />}
          empty={{ icon: ShieldCheck, tone: "success", title: t("conflicts.empty") }}
        />
      )}
    </CheckpointScreen>
  );
}
