import type { Booking } from "@rueda/shared/schemas/bookings";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";
import { DetailRow } from "../ui/DetailRow";
import { IconLabel } from "../ui/IconLabel";

/** The money that was paid beyond the booking's total, or for a closed booking. */
export function RefundLines({ booking }: { booking: Booking }) {
  const { t } = useTranslation("payments");
  const { formatMoney } = useFormatters();
  const { refundedCents, retainedCents, refundDueCents } = booking;

  return (
    <>
      {refundedCents > 0 && (
        <DetailRow label={t("refunds.kinds.refund")} value={formatMoney(refundedCents)} />
      )}
      {retainedCents > 0 && (
        <DetailRow label={t("refunds.kinds.retained")} value={formatMoney(retainedCents)} />
      )}
      {refundDueCents > 0 && (
        <IconLabel
          icon={Undo2}
          color="info"
          label={t("refunds.due", { amount: formatMoney(refundDueCents) })}
        />
      )}
    </>
  );
}
