import type { AttendeeProfile } from "@rueda/shared/schemas/attendees";
import { useRouter } from "expo-router";
import MapIcon from "lucide-react-native/icons/map";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";

import { useRemoveConnectionMutation, useRequestConnectionMutation } from "../../api/attendeesApi";
import { AnswerButtons } from "../../components/attendees/AnswerButtons";
import type { Relationship } from "../../components/attendees/getRelationship";
import { Button } from "../../components/ui/Button";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useToast } from "../../hooks/useToast";

interface ConnectionActionProps {
  eventId: string;
  attendee: AttendeeProfile;
  relationship: Relationship;
  onDeclined: () => void;
}

export function ConnectionAction({ eventId, attendee, relationship, onDeclined }: ConnectionActionProps) {
  const { t } = useTranslation("people");
  const router = useRouter();
  const { showError } = useToast();
  const { isOffline } = useNetworkStatus();
  const [requestConnection] = useRequestConnectionMutation();
  const [removeConnection] = useRemoveConnectionMutation();
  const connectionId = attendee.connection?.id;

  if (relationship === "connected") {
    return (
      <Button
        label={t("profile.openMap")}
        icon={MapIcon}
        variant="secondary"
        onPress={() => router.dismissTo(`/events/${eventId}/hub/map`)}
      />
    );
  }
  if (connectionId && relationship === "incoming") {
    return <AnswerButtons connectionId={connectionId} senderName={attendee.name} onDeclined={onDeclined} />;
  }
  if (connectionId && relationship === "outgoing") {
    return (
      <Button
        label={t("profile.withdraw")}
        variant="secondary"
        isDisabled={isOffline}
        onPress={() =>
          removeConnection({ connectionId, expectedState: "requested" }).unwrap().catch(showError)
        }
      />
    );
  }
  return (
    <Button
      label={t("profile.connect")}
      icon={UserPlus}
      isDisabled={isOffline}
      onPress={() => requestConnection({ eventId, toUserId: attendee.id }).unwrap().catch(showError)}
    />
  );
}
