import type { CashHandover } from "@rueda/shared/schemas/cashLedger";
import { useTranslation } from "react-i18next";

import { useVoidCashHandoverMutation } from "../../api/cashLedgerApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useFormatters } from "../../i18n/useFormatters";

export function VoidHandoverSheet({ handover, onClose }: { handover: CashHandover; onClose: () => void }) {
  const { t } = useTranslation("ledger");
  const { formatMoney } = useFormatters();
  const [voidCashHandover] = useVoidCashHandoverMutation();

  return (
    <ConfirmSheet
      isVisible
      title={t("handovers.voidTitle")}
      message={t("handovers.voidMessage", { amount: formatMoney(handover.amountCents) })}
      confirmLabel={t("handovers.voidConfirm")}
      isDestructive
      onConfirm={() => voidCashHandover(handover.id).unwrap()}
      onClose={onClose}
    />
  );
}
