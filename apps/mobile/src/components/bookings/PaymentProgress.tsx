import { getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";
import { RefundLines } from "../payments/RefundLines";
import { IconLabel } from "../ui/IconLabel";
import { ProgressBar } from "../ui/ProgressBar";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { AmountDue } from "./AmountDue";
import { BookingStatusBadge } from "./BookingStatusBadge";

/** An active booking's status, paid share and next due amount. */
export function PaymentProgress({ booking, isCompact }: { booking: Booking; isCompact?: boolean }) {
  const { t } = useTranslation(["booking", "payments"]);
  const { formatPrice } = useFormatters();

  const paidCents = Math.min(getNetPaidCents(booking), booking.totalCents);
  const label = t("progress.paid", { paid: formatPrice(paidCents), total: formatPrice(booking.totalCents) });

  return (
    <Stack>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant={isCompact ? "bodyStrong" : "heading"} isTabular>
          {label}
        </Text>
        <BookingStatusBadge status={booking.status} />
      </Row>
      <ProgressBar
        label={label}
        value={paidCents}
        max={booking.totalCents}
        color={booking.status === "paid" ? "success" : "accent"}
      />
      <AmountDue booking={booking} isCompact={isCompact} />
      <RefundLines booking={booking} />
      {isCompact && booking.pendingPaymentCents > 0 && (
        <IconLabel
          icon={Hourglass}
          color="info"
          variant="caption"
          label={t("payments:pending.title", { amount: formatPrice(booking.pendingPaymentCents) })}
        />
      )}
    </Stack>
  );
}
