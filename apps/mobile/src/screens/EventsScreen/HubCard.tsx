import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { Event } from "@rueda/shared/schemas/events";
import { useRouter } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import QrCode from "lucide-react-native/icons/qr-code";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";

import { Icon } from "../../components/ui/Icon";
import { IconButton } from "../../components/ui/IconButton";
import { Row } from "../../components/ui/Row";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { radii, spacing } from "../../theme/tokens";

interface HubCardProps {
  event: Event;
  /** Absent for staff without a booking, who get the scanner in place of a QR code. */
  bookingId?: string;
  now: Date;
}

export function HubCard({ event, bookingId, now }: HubCardProps) {
  const { t } = useTranslation(["events", "booking", "entry"]);
  const { formatDay } = useFormatters();
  const router = useRouter();
  const styles = useStyles();

  const hasStarted = getLocalDate(now, event.timeZone) >= event.startDate;
  const shortcut = bookingId
    ? { icon: QrCode, label: t("booking:links.qr"), path: `/bookings/${bookingId}/qr` as const }
    : {
        icon: ScanLine,
        label: t("entry:scanner.title"),
        path: `/manage/events/${event.id}/scanner` as const
      };

  return (
    <Row gap="none" style={styles.card}>
      <Touchable onPress={() => router.navigate(`/events/${event.id}/hub/map`)} style={styles.link}>
        <Text variant="label" color="onAccent">
          {hasStarted ? t("hubCard.running") : t("hubCard.starts", { day: formatDay(event.startDate) })}
        </Text>
        <Text variant="heading" color="onAccent">
          {event.name}
        </Text>
        <Row gap="xs">
          <Text color="onAccent">{t("hubCard.open")}</Text>
          <Icon icon={ArrowRight} color="onAccent" size={18} />
        </Row>
      </Touchable>
      <IconButton
        icon={shortcut.icon}
        variant="outlined"
        label={shortcut.label}
        onPress={() => router.navigate(shortcut.path)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingRight: spacing.lg, borderRadius: radii.md, backgroundColor: colors.accent },
  link: { flex: 1, gap: spacing.xs, padding: spacing.lg }
}));
