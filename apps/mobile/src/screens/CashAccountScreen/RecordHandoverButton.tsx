import type { CashAccount } from "@rueda/shared/schemas/cashLedger";
import { useTranslation } from "react-i18next";

import { useRecordCashHandoverMutation, type CashAccountKey } from "../../api/cashLedgerApi";
import { AmountEntrySheet, type AmountEntry } from "../../components/payments/AmountEntrySheet";
import { Button } from "../../components/ui/Button";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useToast } from "../../hooks/useToast";

export function RecordHandoverButton({
  accountKey,
  account
}: {
  accountKey: CashAccountKey;
  account: CashAccount;
}) {
  const { t } = useTranslation("ledger");
  const { showToast } = useToast();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const [recordCashHandover] = useRecordCashHandoverMutation();

  async function submitHandover(entry: AmountEntry) {
    await recordCashHandover({ ...entry, accountKey }).unwrap();
    showToast(t("handovers.recorded"));
  }

  return (
    <>
      <Button label={t("handovers.record")} isDisabled={account.heldCents <= 0} onPress={openSheet} />
      {sheetProps.isVisible && (
        <AmountEntrySheet
          title={t("handovers.record")}
          subtitle={account.collaborator.name}
          amountLabel={t("handovers.amount")}
          amountHint={t("handovers.amountHint")}
          submitLabel={t("handovers.submit")}
          defaultAmountCents={account.heldCents}
          onSubmit={submitHandover}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
