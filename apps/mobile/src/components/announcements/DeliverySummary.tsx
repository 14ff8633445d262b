import type { RecipientCounts } from "@rueda/shared/schemas/announcements";
import Mail from "lucide-react-native/icons/mail";
import Smartphone from "lucide-react-native/icons/smartphone";
import TicketX from "lucide-react-native/icons/ticket-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

import { IconLabel } from "../ui/IconLabel";
import { Stack } from "../ui/Stack";

/** How many people receive an announcement through each channel, and how many do not. */
export function DeliverySummary({ counts, isEmailed }: { counts: RecipientCounts; isEmailed: boolean }) {
  const { t } = useTranslation("messages");
  const lines = [
    { name: "inbox", icon: Smartphone, count: counts.inboxCount, color: "textMuted" },
    { name: "email", icon: Mail, count: counts.emailCount, color: "textMuted" },
    { name: "booker", icon: Users, count: counts.bookerOnlyCount, color: "textMuted" },
    {
      name: isEmailed ? "noAddress" : "noApp",
      icon: TriangleAlert,
      count: counts.unreachableCount,
      color: "danger"
    },
    { name: "inactive", icon: TicketX, count: counts.omittedBookingCount, color: "textMuted" }
  ] as const;

  return (
    <Stack gap="xs">
      {lines
        .filter(({ count }) => count > 0)
        .map(({ name, icon, count, color }) => (
          <IconLabel
            key={name}
            icon={icon}
            label={t(`reach.${name}`, { count })}
            variant="caption"
            color={color}
          />
        ))}
    </Stack>
  );
}
