import { hasPeopleClosed, PEOPLE_DAYS_AFTER_END } from "@rueda/shared/rules/eventTime";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { useActiveBooking } from "../../hooks/bookings/useActiveBooking";
import { useNow } from "../../hooks/useNow";

/** Renders `children`, the hub's People tab, as a screen of its own until the attendee list closes. */
export function EventPeopleScreen({ eventId, children }: { eventId: string; children: ReactNode }) {
  const { t } = useTranslation(["messages", "hub"]);
  const now = useNow();
  const event = useActiveBooking(eventId)?.event;
  const isClosed = event !== undefined && hasPeopleClosed(event, now);

  return (
    <Screen title={t("hub:tabs.people")} subtitle={event?.name} isScrollable={isClosed}>
      {isClosed ? (
        <EmptyState
          icon={Users}
          title={t("peopleClosed.title")}
          message={t("peopleClosed.message", { dayCount: PEOPLE_DAYS_AFTER_END })}
          action={{ label: t("hub:finished.action"), onPress: () => router.dismissTo("/") }}
        />
      ) : (
        children
      )}
    </Screen>
  );
}
