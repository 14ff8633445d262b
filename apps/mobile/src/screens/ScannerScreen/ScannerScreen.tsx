import { useTranslation } from "react-i18next";

import { CheckpointScreen } from "../../components/checkIn/CheckpointScreen";
import { DoorScanner } from "./DoorScanner";

export function ScannerScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("entry");

  return (
    <CheckpointScreen eventId={eventId} title={t("scanner.title")}>
      {(event) => <DoorScanner event={event} />}
    </CheckpointScreen>
  );
}
