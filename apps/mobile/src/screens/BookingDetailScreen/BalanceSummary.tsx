import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { BookingStatusBadge } from "../../components/bookings/BookingStatusBadge";
import { PaymentProgress } from "../../components/bookings/PaymentProgress";
import { RefundSheet } from "../../components/payments/RefundSheet";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { DetailRow } from "../../components/ui/DetailRow";
import { Row } from "../../components/ui/Row";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useFormatters } from "../../i18n/useFormatters";
import { RecordCashButton } from "./RecordCashButton";

export function BalanceSummary({ booking }: { booking: Booking }) {
  const { t } = useTranslation("manage");
  const { formatDayTime, formatMoney } = useFormatters();
  const refundSheet = useSheet();
  const { collaboratorName, expiresAt, checkedInAt, refundedCents, refundDueCents } = booking;
  const { timeZone } = booking.event;

  return (
    <Card>
      {isBookingActive(booking) ? (
        <PaymentProgress booking={booking} />
      ) : (
        <>
          <Row>
            <BookingStatusBadge status={booking.status} />
          </Row>
          <DetailRow label={t("bookingDetail.paid")} value={formatMoney(booking.paidCents)} />
        </>
      )}
      {collaboratorName ? <DetailRow label={t("bookingDetail.cashTo")} value={collaboratorName} /> : null}
      {expiresAt !== null && (
        <DetailRow label={t("bookingDetail.heldUntil")} value={formatDayTime(expiresAt, timeZone)} />
      )}
      {checkedInAt !== null && (
        <DetailRow label={t("filters.checked_in")} value={formatDayTime(checkedInAt, timeZone)} />
      )}
      {refundedCents > 0 && (
        <DetailRow label={t("bookingDetail.refunded")} value={formatMoney(refundedCents)} />
      )}
      {refundDueCents > 0 && (
        <>
          <DetailRow label={t("filters.refund_due")} value={formatMoney(refundDueCents)} isStrong />
          <Button label={t("refunds.mark")} isCompact onPress={refundSheet.openSheet} />
        </>
      )}
      <RecordCashButton booking={booking} />
      {refundSheet.sheetProps.isVisible && (
        <RefundSheet booking={booking} attendeeName={booking.attendeeName} onClose={refundSheet.closeSheet} />
      )}
    </Card>
  );
}
