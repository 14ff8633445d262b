import { useTranslation } from "react-i18next";

import { CheckpointScreen } from "../../components/checkIn/CheckpointScreen";
import { GuestList } from "./GuestList";

export function GuestListScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("entry");

  return (
    <CheckpointScreen eventId={eventId} title={t("guestList.title")}>
      {(event) => <GuestList event={event} />}
    </CheckpointScreen>
  );
}
