import { hasHubClosed } from "@rueda/shared/rules/eventTime";
import { useRouter } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";

import { useGetAttendeeQuery } from "../../api/attendeesApi";
import { isApiError } from "../../api/client/ApiError";
import { getRelationship } from "../../components/attendees/getRelationship";
import { EmptyState } from "../../components/ui/EmptyState";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useActiveBooking } from "../../hooks/bookings/useActiveBooking";
import { useNow } from "../../hooks/useNow";
import { AttendeeMenu } from "./AttendeeMenu";
import { AttendeeSummary } from "./AttendeeSummary";
import { ConnectionAction } from "./ConnectionAction";

export function AttendeeScreen({ eventId, userId }: { eventId: string; userId: string }) {
  const { t } = useTranslation("people");
  const router = useRouter();
  const now = useNow();
  const currentUserId = useCurrentUser().id;
  const booking = useActiveBooking(eventId);
  const attendeeQuery = useGetAttendeeQuery({ eventId, userId });

  if (isApiError(attendeeQuery.error) && attendeeQuery.error.code === "NOT_FOUND") {
    return (
      <Screen title={t("profile.title")}>
        <EmptyState
          icon={EyeOff}
          tone="neutral"
          title={t("unavailable.title")}
          message={t("unavailable.message")}
        />
      </Screen>
    );
  }

  const isSelf = userId === currentUserId;
  const peer = isSelf ? undefined : attendeeQuery.currentData;
  const relationship = getRelationship(peer?.connection, currentUserId);
  const hasMap = !booking || !hasHubClosed(booking.event, now);
  // The only action for a connected attendee opens the map.
  const hasAction = peer && booking && (relationship === "connected" ? hasMap : relationship !== "declined");

  function closeProfile() {
    if (router.canGoBack()) router.back();
  }

  return (
    <Screen
      title={t("profile.title")}
      actions={peer && <AttendeeMenu attendee={peer} onDisconnected={closeProfile} />}
      footer={
        hasAction && (
          <ConnectionAction
            eventId={eventId}
            attendee={peer}
            relationship={relationship}
            onDeclined={closeProfile}
          />
        )
      }
      onRefresh={attendeeQuery.refetch}
    >
      <QueryView query={attendeeQuery}>
        {(attendee) => (
          <AttendeeSummary attendee={attendee} relationship={relationship} isSelf={isSelf} hasMap={hasMap} />
        )}
      </QueryView>
    </Screen>
  );
}
