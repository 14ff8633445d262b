import { useTranslation } from "react-i18next";

import { DoorScreen } from "../../components/checkIn/DoorScreen";
import { GuestList } from "./GuestList";

export function GuestListScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("entry");

  return (
    <DoorScreen eventId={eventId} title={t("guestList.title")}>
      {(event) => <GuestList event={event} />}
    </DoorScreen>
  );
}
