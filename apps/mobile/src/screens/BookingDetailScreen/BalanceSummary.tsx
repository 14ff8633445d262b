import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { RefundEntryKind } from "@rueda/shared/schemas/payments";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BookingStatusBadge } from "../../components/bookings/BookingStatusBadge";
import { PaymentProgress } from "../../components/bookings/PaymentProgress";
import { BookingPaymentActions } from "../../components/payments/BookingPaymentActions";
import { RefundButtons } from "../../components/payments/RefundButtons";
import { RefundLines } from "../../components/payments/RefundLines";
import { RefundSheet } from "../../components/payments/RefundSheet";
import { Card } from "../../components/ui/Card";
import { DetailRow } from "../../components/ui/DetailRow";
import { Row } from "../../components/ui/Row";
import { useFormatters } from "../../i18n/useFormatters";
import { PendingPaymentBanner } from "./PendingPaymentBanner";

export function BalanceSummary({ booking }: { booking: Booking }) {
  const { t } = useTranslation("manage");
  const { formatDayTime, formatMoney } = useFormatters();
  const [refundKind, setRefundKind] = useState<RefundEntryKind>();
  const { collaboratorName, expiresAt, checkedInAt, refundDueCents } = booking;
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
          <RefundLines booking={booking} />
        </>
      )}
      {collaboratorName && isBookingActive(booking) ? (
        <DetailRow label={t("bookingDetail.cashTo")} value={collaboratorName} />
      ) : null}
      {expiresAt !== null && (
        <DetailRow label={t("bookingDetail.heldUntil")} value={formatDayTime(expiresAt, timeZone)} />
      )}
      {checkedInAt !== null && (
        <DetailRow label={t("filters.checked_in")} value={formatDayTime(checkedInAt, timeZone)} />
      )}
      {refundDueCents > 0 && <RefundButtons onSelect={setRefundKind} />}
      <PendingPaymentBanner booking={booking} />
      <BookingPaymentActions booking={booking} />
      {refundKind && (
        <RefundSheet
          kind={refundKind}
          booking={booking}
          attendeeName={booking.attendeeName}
          onClose={() => setRefundKind(undefined)}
        />
      )}
    </Card>
  );
}
