import { getNextPaymentCents } from "@rueda/shared/rules/nextPayment";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";
import { ChipRow } from "../ui/ChipRow";
import { DetailRow } from "../ui/DetailRow";
import type { PaymentSelection } from "./usePaymentSelection";

/** The choice between the next instalments and the full balances, and each attendee's part of a group payment. */
export function PaymentBreakdown({ selection }: { selection: PaymentSelection }) {
  const { t } = useTranslation("payments");
  const { formatMoney } = useFormatters();
  const { parts } = selection;
  const hasLaterInstalments = parts.some(
    ({ booking }) => getNextPaymentCents(booking) < booking.outstandingCents
  );
  const isOverdue = parts.every(({ booking }) => booking.overdueCents > 0);

  return (
    <>
      {hasLaterInstalments && (
        <ChipRow
          options={[
            { value: false, label: t(isOverdue ? "pay.overdueAmount" : "pay.nextInstalment") },
            { value: true, label: t("pay.fullBalance") }
          ]}
          value={selection.isFullBalance}
          onChange={selection.setIsFullBalance}
        />
      )}
      {selection.hasCompanionParts &&
        parts.map(({ booking, amountCents }) => (
          <DetailRow key={booking.id} label={booking.attendeeName} value={formatMoney(amountCents)} />
        ))}
    </>
  );
}
