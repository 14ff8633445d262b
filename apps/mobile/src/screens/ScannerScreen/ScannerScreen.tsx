import { useTranslation } from "react-i18next";

import { DoorScreen } from "../../components/checkIn/DoorScreen";
import { DoorScanner } from "./DoorScanner";

export function ScannerScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("entry");

  return (
    <DoorScreen eventId={eventId} title={t("scanner.title")}>
      {(event) => <DoorScanner event={event} />}
    </DoorScreen>
  );
}
