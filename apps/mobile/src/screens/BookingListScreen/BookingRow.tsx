import { getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import type { BookingListItem } from "@rueda/shared/schemas/bookingList";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { BookingStatusBadge } from "../../components/bookings/BookingStatusBadge";
import { Avatar } from "../../components/ui/Avatar";
import { Badge } from "../../components/ui/Badge";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";

export function BookingRow({ booking }: { booking: BookingListItem }) {
  const { t } = useTranslation(["manage", "booking"]);
  const formatOptionName = useOptionFormatter();
  const { formatPrice } = useFormatters();
  const styles = useStyles();

  return (
    <Touchable onPress={() => router.push(`/manage/bookings/${booking.id}`)} style={styles.row}>
      <Avatar name={booking.name} />
      <Stack gap="xs" flex>
        <Row align="flex-start">
          <Stack gap="none" flex>
            <Text variant="bodyStrong">{booking.name || t("deletedAccount")}</Text>
            <Text variant="caption" color="textMuted">
              {booking.reference} · {formatOptionName(booking)}
            </Text>
          </Stack>
          <Stack gap="none" align="flex-end">
            <Text variant="bodyStrong" isTabular>
              {formatPrice(getNetPaidCents(booking))}
            </Text>
            <Text variant="caption" color="textMuted" isTabular>
              {t("bookingList.ofTotal", { total: formatPrice(booking.totalCents) })}
            </Text>
          </Stack>
        </Row>
        <Row gap="xs" wrap>
          <BookingStatusBadge status={booking.status} />
          {booking.isOverdue && (
            <Badge
              label={t("booking:progress.overdue", {
                amount: formatPrice(booking.overdueCents),
                count: booking.overdueDays
              })}
              tone="danger"
            />
          )}
          {booking.cancellationRequestedAt !== null && (
            <Badge label={t("filters.cancellation_requested")} tone="danger" />
          )}
          {booking.refundDueCents > 0 && <Badge label={t("filters.refund_due")} tone="accent" />}
          {booking.checkedInAt !== null && <Badge label={t("filters.checked_in")} tone="neutral" />}
        </Row>
      </Stack>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md }
}));
