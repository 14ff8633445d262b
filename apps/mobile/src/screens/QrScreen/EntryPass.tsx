import type { Booking } from "@rueda/shared/schemas/bookings";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Badge } from "../../components/ui/Badge";
import { Card } from "../../components/ui/Card";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { brandColors, spacing } from "../../theme/tokens";
import { QrCode } from "./QrCode";
import { useMaximumBrightness } from "./useMaximumBrightness";

export function EntryPass({ booking }: { booking: Booking }) {
  const { t } = useTranslation("entry");
  const { formatDateRange, formatDayTime } = useFormatters();
  const formatOptionName = useOptionFormatter();
  const { width, height } = useWindowDimensions();
  const styles = useStyles();
  useMaximumBrightness();

  const { event, checkedInAt } = booking;
  const codeSize = Math.min(width - 2 * spacing.lg, height * 0.45);

  return (
    <Stack gap="lg" justify="center" style={styles.pass}>
      <Card gap="none" padding="none">
        <Stack gap="none" padding="lg" style={styles.header}>
          <Text variant="heading" color="onAccent" align="center">
            {event.name}
          </Text>
          <Text variant="caption" color="onAccent" align="center">
            {`${event.city} · ${formatDateRange(event.startDate, event.endDate)}`}
          </Text>
        </Stack>
        <View style={styles.code}>
          <QrCode qrToken={booking.qrToken} size={codeSize} />
        </View>
        <Stack gap="sm" padding="lg" align="center" style={styles.holder}>
          <Text variant="title" align="center">
            {booking.attendeeName}
          </Text>
          <Text color="textMuted" align="center">
            {`${formatOptionName(booking)} · ${booking.reference}`}
          </Text>
          {checkedInAt !== null && (
            <Badge
              tone="success"
              icon={CircleCheck}
              label={t("checkedIn", { time: formatDayTime(checkedInAt, event.timeZone) })}
            />
          )}
        </Stack>
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        {t("qr.hint")}
      </Text>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pass: { flexGrow: 1 },
  header: { backgroundColor: colors.accent },
  code: { alignItems: "center", backgroundColor: brandColors.white },
  holder: { borderTopWidth: 1, borderTopColor: colors.border }
}));
