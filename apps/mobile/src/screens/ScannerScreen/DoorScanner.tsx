import type { Event } from "@rueda/shared/schemas/events";
import { useRouter } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import UserSearch from "lucide-react-native/icons/user-search";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { QueuedScansBanner } from "../../components/checkIn/QueuedScansBanner";
import { ScanResult } from "../../components/checkIn/ScanResult";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Stack } from "../../components/ui/Stack";
import { useGuestListQuery } from "../../hooks/checkIn/useGuestListQuery";
import { useKeepAwake } from "../../hooks/useKeepAwake";
import { createStyles } from "../../theme/createStyles";
import { CameraPanel } from "./CameraPanel";
import { DoorStatus } from "./DoorStatus";
import { useCodeScanning } from "./useCodeScanning";

export function DoorScanner({ event }: { event: Event }) {
  const { t } = useTranslation("entry");
  const router = useRouter();
  const styles = useStyles();
  const guestsQuery = useGuestListQuery(event.id);
  const { decision, isChecking, handleCode, resumeScanning } = useCodeScanning(event.id);
  useKeepAwake("scanner");

  if (guestsQuery.error?.code === "FORBIDDEN") {
    return (
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t("scanner.forbidden")}
        message={t("scanner.forbiddenHint")}
      />
    );
  }

  return (
    <>
      <CameraPanel isChecking={isChecking} onScan={handleCode} />
      <ScrollView alwaysBounceVertical={false} style={styles.panel}>
        <Stack gap="lg" padding="lg">
          <DoorStatus eventId={event.id} guestsQuery={guestsQuery} />
          <QueuedScansBanner />
          <Button
            icon={UserSearch}
            label={t("scanner.findByName")}
            onPress={() => router.navigate(`/manage/events/${event.id}/guest-list`)}
          />
        </Stack>
      </ScrollView>
      {decision && (
        <ScanResult
          event={event}
          decision={decision}
          dismissLabel={t("scanner.next")}
          onDismiss={resumeScanning}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({ panel: { flexGrow: 0, flexShrink: 0, maxHeight: "60%" } }));
