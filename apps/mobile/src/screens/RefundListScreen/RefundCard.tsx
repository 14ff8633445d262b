import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { BookingListItem } from "@rueda/shared/schemas/bookings";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/ui/Avatar";
import { Button } from "../../components/ui/Button";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Row } from "../../components/ui/Row";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";

export function RefundCard({ booking, onMark }: { booking: BookingListItem; onMark: () => void }) {
  const { t } = useTranslation(["manage", "booking"]);
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  const reason = isBookingActive(booking) ? t("refunds.overpaid") : t(`booking:statuses.${booking.status}`);

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={booking.name} />}
        title={booking.name || t("deletedAccount")}
        subtitle={`${booking.reference} · ${reason}`}
        onPress={() => router.push(`/manage/bookings/${booking.id}`)}
      />
      <Row justify="space-between" wrap style={styles.amountRow}>
        <Text variant="heading" isTabular>
          {formatMoney(booking.refundDueCents)}
        </Text>
        <Button label={t("refunds.mark")} variant="secondary" isCompact onPress={onMark} />
      </Row>
    </ListGroup>
  );
}

const useStyles = createStyles(() => ({ amountRow: { paddingVertical: spacing.md } }));
