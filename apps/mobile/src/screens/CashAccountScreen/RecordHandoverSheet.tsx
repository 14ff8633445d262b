import type { CashAccount } from "@rueda/shared/schemas/cashLedger";
import { useTranslation } from "react-i18next";

import { useRecordCashHandoverMutation, type CashAccountKey } from "../../api/cashLedgerApi";
import { AmountEntrySheet, type AmountEntry } from "../../components/payments/AmountEntrySheet";
import { useExpectedAmounts } from "../../hooks/payments/useExpectedAmounts";
import { useToast } from "../../hooks/useToast";

interface RecordHandoverSheetProps {
  accountKey: CashAccountKey;
  account: CashAccount;
  onClose: () => void;
}

export function RecordHandoverSheet({ accountKey, account, onClose }: RecordHandoverSheetProps) {
  const { t } = useTranslation("ledger");
  const { showToast } = useToast();
  const [recordCashHandover] = useRecordCashHandoverMutation();
  const { expectedAmounts, handleConflict } = useExpectedAmounts({ heldCents: account.heldCents });

  async function submitHandover(entry: AmountEntry) {
    await recordCashHandover({ ...entry, accountKey, expectedHeldCents: expectedAmounts.heldCents })
      .unwrap()
      .catch(handleConflict);
    showToast(t("handovers.recorded"));
  }

  return (
    <AmountEntrySheet
      title={t("handovers.record")}
      subtitle={account.collaborator.name}
      amountLabel={t("handovers.amount")}
      amountHint={t("handovers.amountHint")}
      submitLabel={t("handovers.submit")}
      defaultAmountCents={account.heldCents}
      onSubmit={submitHandover}
      onClose={onClose}
    />
  );
}
