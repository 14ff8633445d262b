import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useRouter } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";

import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { radii, spacing } from "../../theme/tokens";

export function HubCard({ booking, now }: { booking: Booking; now: Date }) {
  const { t } = useTranslation(["events", "booking"]);
  const { formatDay } = useFormatters();
  const router = useRouter();
  const styles = useStyles();

  const { event } = booking;
  const hasStarted = getLocalDate(now, event.timeZone) >= event.startDate;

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
        icon={QrCode}
        variant="outlined"
        label={t("booking:links.qr")}
        onPress={() => router.navigate(`/bookings/${booking.id}/qr`)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingRight: spacing.lg, borderRadius: radii.md, backgroundColor: colors.accent },
  link: { flex: 1, gap: spacing.xs, padding: spacing.lg }
}));
