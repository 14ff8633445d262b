import type { Receipt } from "@rueda/shared/schemas/payments";
import Check from "lucide-react-native/icons/check";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Stack } from "../Stack";
import { useFormatters } from "../../i18n/useFormatters";
import { useShareReceipt } from "../../receipts/useShareReceipt";

export function CashReceipt({ receipt, onDone }: { receipt: Receipt; onDone: () => void }) {
  const { t } = useTranslation(["payments", "common"]);
  const { formatMoney } = useFormatters();
  const shareReceipt = useShareReceipt();

  return (
    <Stack gap="sm">
      <EmptyState
        icon={Check}
        tone="success"
        title={t("cash.recorded", { amount: formatMoney(receipt.amountCents) })}
        message={t("cash.recordedHint", { receiptNo: receipt.receiptNo, name: receipt.payerName })}
      />
      <Button label={t("common:actions.done")} onPress={onDone} />
      <Button
        label={t("cash.shareReceipt")}
        icon={Share}
        variant="secondary"
        onPress={() => shareReceipt(receipt)}
      />
    </Stack>
  );
}
