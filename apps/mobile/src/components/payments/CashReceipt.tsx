import type { Receipt } from "@rueda/shared/schemas/payments";
import Check from "lucide-react-native/icons/check";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { useShareReceipt } from "../../hooks/payments/useShareReceipt";
import { useFormatters } from "../../i18n/useFormatters";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Stack } from "../ui/Stack";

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
