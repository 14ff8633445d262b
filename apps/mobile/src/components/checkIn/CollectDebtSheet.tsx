import type { Guest } from "@rueda/shared/schemas/checkIn";
import type { Receipt } from "@rueda/shared/schemas/payments";
import { useTranslation } from "react-i18next";

import { useRecordCashPaymentMutation } from "../../api/paymentsApi";
import { useExpectedAmounts } from "../../hooks/payments/useExpectedAmounts";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";
import { markGuestPaid } from "../../store/checkIn/guestThunks";
import { ConfirmSheet } from "../sheets/ConfirmSheet";

interface CollectDebtSheetProps {
  eventId: string;
  guest: Guest;
  onCollected: (receipt: Receipt) => void;
  onClose: () => void;
}

/** Records the guest's whole balance as cash. */
export function CollectDebtSheet({ eventId, guest, onCollected, onClose }: CollectDebtSheetProps) {
  const { t } = useTranslation(["payments", "common"]);
  const { formatMoney } = useFormatters();
  const dispatch = useAppDispatch();
  const [recordCashPayment] = useRecordCashPaymentMutation();
  const paymentId = useRequestId();
  const { expectedAmounts, handleConflict } = useExpectedAmounts({
    outstandingCents: guest.outstandingCents
  });
  // 0 after a conflict has reported that somebody else collected the balance.
  const amountCents = expectedAmounts.outstandingCents;

  async function collectBalance() {
    const { bookingId } = guest;
    if (amountCents > 0) {
      const request = { id: paymentId, bookingId, amountCents, expectedOutstandingCents: amountCents };
      const { receipt } = await recordCashPayment(request).unwrap().catch(handleConflict);
      onCollected(receipt);
    }
    dispatch(markGuestPaid(eventId, bookingId));
  }

  return (
    <ConfirmSheet
      isVisible
      title={guest.name || guest.reference}
      message={t("cash.finalHint")}
      confirmLabel={
        amountCents > 0 ? t("cash.confirm", { amount: formatMoney(amountCents) }) : t("common:actions.done")
      }
      onConfirm={collectBalance}
      onClose={onClose}
    />
  );
}
