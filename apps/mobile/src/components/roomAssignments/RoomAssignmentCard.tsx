import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";

import { useGetRoomAssignmentQuery } from "../../api/roomAssignmentsApi";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";

/** Renders nothing until staff have assigned a room number or a roommate. */
export function RoomAssignmentCard({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation("rooms");
  const { roomNumber, roommateName } = useGetRoomAssignmentQuery(bookingId).currentData ?? {};
  if (!roomNumber && !roommateName) return null;

  return (
    <ListGroup>
      <ListRow
        icon={KeyRound}
        tone="accent"
        title={roomNumber ? t("room", { roomNumber }) : t("numberPending")}
        subtitle={roommateName ? t("sharingWith", { name: roommateName }) : undefined}
      />
    </ListGroup>
  );
}
