import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { RefundDue, RefundEntryKind } from "@rueda/shared/schemas/payments";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { RefundButtons } from "../../components/payments/RefundButtons";
import { Avatar } from "../../components/ui/Avatar";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";

interface RefundCardProps {
  booking: RefundDue;
  onSelect: (kind: RefundEntryKind) => void;
}

export function RefundCard({ booking, onSelect }: RefundCardProps) {
  const { t } = useTranslation(["manage", "booking", "payments"]);
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  const reason = isBookingActive(booking) ? t("refunds.overpaid") : t(`booking:statuses.${booking.status}`);

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={booking.attendeeName} />}
        title={booking.attendeeName || t("deletedAccount")}
        subtitle={`${booking.reference} · ${reason}`}
        onPress={() => router.push(`/manage/bookings/${booking.id}`)}
      />
      <Stack gap="sm" style={styles.refund}>
        <Text variant="heading" isTabular>
          {formatMoney(booking.refundDueCents)}
        </Text>
        {booking.payers.map((payer) => (
          <Text key={payer.id} variant="caption" color="textMuted">
            {t("payments:refunds.payer", {
              name: payer.name || t("deletedAccount"),
              amount: formatMoney(payer.paidCents)
            })}
          </Text>
        ))}
        <RefundButtons onSelect={onSelect} />
      </Stack>
    </ListGroup>
  );
}

const useStyles = createStyles(() => ({ refund: { paddingVertical: spacing.md } }));
