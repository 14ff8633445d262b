import type { CashHandover } from "@rueda/shared/schemas/cashLedger";
import { useTranslation } from "react-i18next";

import { useVoidCashHandoverMutation } from "../../api/cashLedgerApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useExpectedAmounts } from "../../hooks/payments/useExpectedAmounts";
import { useFormatters } from "../../i18n/useFormatters";

interface VoidHandoverSheetProps {
  handover: CashHandover;
  heldCents: number;
  onClose: () => void;
}

export function VoidHandoverSheet({ handover, heldCents, onClose }: VoidHandoverSheetProps) {
  const { t } = useTranslation("ledger");
  const { formatMoney } = useFormatters();
  const [voidCashHandover] = useVoidCashHandoverMutation();
  const { expectedAmounts, handleConflict } = useExpectedAmounts({ heldCents });
  const request = { handoverId: handover.id, expectedHeldCents: expectedAmounts.heldCents };

  return (
    <ConfirmSheet
      isVisible
      title={t("handovers.voidTitle")}
      message={t("handovers.voidMessage", { amount: formatMoney(handover.amountCents) })}
      confirmLabel={t("handovers.voidConfirm")}
      isDestructive
      onConfirm={() => voidCashHandover(request).unwrap().catch(handleConflict)}
      onClose={onClose}
    />
  );
}
