import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetCashAccountQuery, type CashAccountKey } from "../../api/cashLedgerApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { CashMetrics } from "../../components/payments/CashMetrics";
import { Button } from "../../components/ui/Button";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Stack } from "../../components/ui/Stack";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useSheet } from "../../hooks/sheets/useSheet";
import { CollectedPaymentList } from "./CollectedPaymentList";
import { HandoverList } from "./HandoverList";
import { RecordHandoverSheet } from "./RecordHandoverSheet";

const listNames = ["payments", "handovers"] as const;

/** Staff and the collaborator see this same screen. Only staff get its actions. */
export function CashAccountScreen(accountKey: CashAccountKey) {
  const { t } = useTranslation(["ledger", "manage"]);
  const isStaff = useCurrentUser().role === "staff";
  const { currentData: event } = useGetEventQuery(accountKey.eventId);
  const accountQuery = useGetCashAccountQuery(accountKey);
  const [listName, setListName] = useState<(typeof listNames)[number]>(isStaff ? "handovers" : "payments");
  const { openSheet, closeSheet, sheetProps } = useSheet();

  const account = accountQuery.currentData;
  const List = listName === "payments" ? CollectedPaymentList : HandoverList;

  return (
    <Screen
      title={account?.collaborator.name || t("manage:tools.cash-ledger")}
      subtitle={event?.name}
      isScrollable={false}
      footer={
        isStaff &&
        account && (
          <Button label={t("handovers.record")} isDisabled={account.heldCents <= 0} onPress={openSheet} />
        )
      }
    >
      <QueryView query={accountQuery}>
        {(figures) => (
          <List
            accountKey={accountKey}
            heldCents={figures.heldCents}
            timeZone={event?.timeZone}
            isStaff={isStaff}
            header={
              <Stack gap="lg">
                <CashMetrics {...figures} />
                <SegmentedControl
                  options={listNames.map((value) => ({ value, label: t(`${value}.title`) }))}
                  value={listName}
                  onChange={setListName}
                />
              </Stack>
            }
          />
        )}
      </QueryView>
      {account && sheetProps.isVisible && (
        <RecordHandoverSheet accountKey={accountKey} account={account} onClose={closeSheet} />
      )}
    </Screen>
  );
}
