import type { Booking } from "@rueda/shared/schemas/bookings";
import type { RefundEntryKind } from "@rueda/shared/schemas/payments";
import { useTranslation } from "react-i18next";

import { useRecordRefundEntryMutation } from "../../api/refundsApi";
import { useExpectedAmounts } from "../../hooks/payments/useExpectedAmounts";
import { useToast } from "../../hooks/useToast";
import { AmountEntrySheet, type AmountEntry } from "./AmountEntrySheet";

const keyPrefixes = { refund: "manage:refunds", retained: "payments:retention" } as const;

interface RefundSheetProps {
  kind: RefundEntryKind;
  booking: Pick<Booking, "id" | "method" | "refundDueCents">;
  attendeeName: string;
  onClose: () => void;
}

export function RefundSheet({ kind, booking, attendeeName, onClose }: RefundSheetProps) {
  const { t } = useTranslation(["manage", "payments"]);
  const { showToast } = useToast();
  const [recordRefundEntry] = useRecordRefundEntryMutation();
  const { expectedAmounts, handleConflict } = useExpectedAmounts({ refundDueCents: booking.refundDueCents });
  const keyPrefix = keyPrefixes[kind];

  async function submitEntry(entry: AmountEntry) {
    const expectedRefundDueCents = expectedAmounts.refundDueCents;
    await recordRefundEntry({ ...entry, kind, bookingId: booking.id, expectedRefundDueCents })
      .unwrap()
      .catch(handleConflict);
    showToast(t(`${keyPrefix}.recorded`));
  }

  return (
    <AmountEntrySheet
      title={t(`${keyPrefix}.mark`)}
      subtitle={attendeeName}
      amountLabel={t(`${keyPrefix}.amount`)}
      amountHint={t(`${keyPrefix}.amountHint`)}
      submitLabel={t(`${keyPrefix}.submit`)}
      defaultAmountCents={booking.refundDueCents}
      defaultMethod={kind === "refund" ? booking.method : undefined}
      requiresReason={kind === "retained"}
      onSubmit={submitEntry}
      onClose={onClose}
    />
  );
}
