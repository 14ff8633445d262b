import { hasHubClosed } from "@rueda/shared/rules/eventTime";
import type { Event } from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";

import { useNow } from "../../hooks/useNow";
import { IconButton } from "../ui/IconButton";

/** A header action for staff and collaborators. Renders nothing while the event takes no bookings from them. */
export function AddBookingButton({ event }: { event: Event }) {
  const { t } = useTranslation("booking");
  const now = useNow();
  if (event.status === "draft" || event.status === "cancelled" || hasHubClosed(event, now)) return null;

  return (
    <IconButton
      icon={UserPlus}
      variant="primary"
      label={t("add.title")}
      onPress={() => router.navigate(`/manage/events/${event.id}/add-booking`)}
    />
  );
}
