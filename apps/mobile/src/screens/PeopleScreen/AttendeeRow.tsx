import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import type { Connection } from "@rueda/shared/schemas/attendees";
import { compact } from "es-toolkit";
import { useRouter } from "expo-router";
import UserCheck from "lucide-react-native/icons/user-check";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/Avatar";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { getRelationship } from "../../components/people/getRelationship";
import { useCurrentUser } from "../../store/useCurrentUser";

interface AttendeeRowProps {
  eventId: string;
  attendee: PublicProfile;
  connection: Connection | undefined;
}

export function AttendeeRow({ eventId, attendee, connection }: AttendeeRowProps) {
  const { t } = useTranslation("people");
  const router = useRouter();
  const userId = useCurrentUser().id;

  const relationship = getRelationship(connection, userId);
  const details = compact([
    attendee.city,
    attendee.id === userId && t("you"),
    relationship !== "none" && t(`relationships.${relationship}`)
  ]);

  return (
    <ListRow
      leading={<Avatar name={attendee.name} photoUrl={attendee.photoUrl} />}
      title={attendee.name}
      subtitle={details.join(" · ")}
      trailing={relationship === "connected" && <Icon icon={UserCheck} color="success" />}
      onPress={() => router.navigate(`/events/${eventId}/people/${attendee.id}`)}
    />
  );
}
