import type { Booking } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { useRecordRefundMutation } from "../../api/staffBookingsApi";
import { useToast } from "../../hooks/useToast";
import { AmountEntrySheet, type AmountEntry } from "./AmountEntrySheet";

interface RefundSheetProps {
  booking: Pick<Booking, "id" | "refundDueCents">;
  attendeeName: string;
  onClose: () => void;
}

export function RefundSheet({ booking, attendeeName, onClose }: RefundSheetProps) {
  const { t } = useTranslation("manage");
  const { showToast } = useToast();
  const [recordRefund] = useRecordRefundMutation();

  async function submitRefund(entry: AmountEntry) {
    await recordRefund({ ...entry, bookingId: booking.id }).unwrap();
    showToast(t("refunds.recorded"));
  }

  return (
    <AmountEntrySheet
      title={t("refunds.mark")}
      subtitle={attendeeName}
      amountLabel={t("refunds.amount")}
      amountHint={t("refunds.amountHint")}
      submitLabel={t("refunds.submit")}
      defaultAmountCents={booking.refundDueCents}
      onSubmit={submitRefund}
      onClose={onClose}
    />
  );
}
