import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import type { Connection, ListedAttendee } from "@rueda/shared/schemas/attendees";
import { compact } from "es-toolkit";
import { useRouter } from "expo-router";
import UserCheck from "lucide-react-native/icons/user-check";
import { useTranslation } from "react-i18next";

import { getRelationship } from "../../components/attendees/getRelationship";
import { Avatar } from "../../components/ui/Avatar";
import { Icon } from "../../components/ui/Icon";
import { ListRow } from "../../components/ui/ListRow";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useQuestionTexts } from "../../hooks/questions/useQuestionTexts";

interface AttendeeRowProps {
  eventId: string;
  attendee: PublicProfile & Partial<ListedAttendee>;
  connection: Connection | undefined;
}

export function AttendeeRow({ eventId, attendee, connection }: AttendeeRowProps) {
  const { t } = useTranslation(["people", "questions"]);
  const { roleTexts } = useQuestionTexts();
  const router = useRouter();
  const userId = useCurrentUser().id;

  const { danceRole } = attendee;
  const relationship = getRelationship(connection, userId);
  const details = compact([
    danceRole === "both" ? t("questions:roles.groups.both") : danceRole && roleTexts[danceRole],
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
