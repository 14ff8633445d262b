import { groupBy, sumBy } from "es-toolkit";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import type { InstalmentEntry } from "./useInstalmentEntries";

interface InstalmentsFooterProps {
  entries: InstalmentEntry[];
  onSend: (entries: InstalmentEntry[]) => Promise<void>;
}

/** Summarises the outcomes so far and offers the next step. */
export function InstalmentsFooter({ entries, onSend }: InstalmentsFooterProps) {
  const { t } = useTranslation(["dancers", "payments", "common"]);
  const { formatMoney } = useFormatters();
  const { isOffline } = useNetworkStatus();
  const { showError } = useToast();
  const { openSheet, sheetProps } = useSheet();

  const {
    selected = [],
    unconfirmed = [],
    recorded = [],
    refused = []
  } = groupBy(entries, ({ state }) => state);
  const getTotals = (group: InstalmentEntry[]) => ({
    count: group.length,
    amount: formatMoney(sumBy(group, ({ amountCents }) => amountCents))
  });
  const recordedMessage = recorded.length > 0 && t("instalments.recorded", getTotals(recorded));
  useAnnouncement(recordedMessage);

  function renderAction() {
    if (unconfirmed.length > 0) {
      return (
        <>
          <Banner tone="danger" message={t("instalments.unconfirmedHint")} />
          <Button
            label={t("instalments.resend")}
            isDisabled={isOffline}
            onPress={() => onSend(unconfirmed).catch(showError)}
          />
        </>
      );
    }
    if (selected.length === 0 && entries.length > 0) {
      return <Button label={t("common:actions.done")} onPress={() => router.back()} />;
    }
    return (
      <Button
        label={t("instalments.record", getTotals(selected))}
        isDisabled={isOffline || selected.length === 0}
        onPress={openSheet}
      />
    );
  }

  return (
    <>
      {recordedMessage ? <Banner tone="success" message={recordedMessage} /> : null}
      {refused.length > 0 && <Banner tone="danger" message={t("instalments.refused", getTotals(refused))} />}
      {renderAction()}
      <ConfirmSheet
        title={t("instalments.confirmTitle", getTotals(selected))}
        message={t("payments:cash.finalHint")}
        confirmLabel={t("payments:cash.confirm", getTotals(selected))}
        onConfirm={() => onSend(selected)}
        {...sheetProps}
      />
    </>
  );
}
