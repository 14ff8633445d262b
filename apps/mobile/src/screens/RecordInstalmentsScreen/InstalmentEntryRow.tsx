import type { CollaboratorDancer } from "@rueda/shared/schemas/collaboratorDancers";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { CheckboxRow } from "../../components/ui/CheckboxRow";
import { Text } from "../../components/ui/Text";
import { useDueLabel } from "../../hooks/collaboratorDancers/useDueLabel";
import { useErrorMessage } from "../../i18n/useErrorMessage";
import { useFormatters } from "../../i18n/useFormatters";
import type { ColorName } from "../../theme/tokens";
import type { InstalmentEntry } from "./useInstalmentEntries";

interface InstalmentEntryRowProps {
  dancer: CollaboratorDancer;
  entry: InstalmentEntry | undefined;
  onSelect: () => void;
  onDeselect: () => void;
  onEditAmount: (amountCents: number) => void;
}

export function InstalmentEntryRow({
  dancer,
  entry,
  onSelect,
  onDeselect,
  onEditAmount
}: InstalmentEntryRowProps) {
  const { t } = useTranslation(["dancers", "entry"]);
  const { formatPrice } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const dueLabel = useDueLabel(dancer);

  const isSent = entry?.state === "recorded" || entry?.state === "unconfirmed";
  const isChecked = isSent || entry?.state === "selected";
  const amountCents = isChecked ? entry.amountCents : dancer.nextPaymentCents;
  const amount = formatPrice(amountCents);

  function getSubtitleProps(): { subtitle: string; subtitleColor?: ColorName } {
    const { receiptNo, error } = entry?.outcome ?? {};
    if (receiptNo) return { subtitle: t("entry:debt.receipt", { receiptNo }), subtitleColor: "success" };
    if (error) return { subtitle: getErrorMessage(error), subtitleColor: "danger" };
    if (isSent) return { subtitle: t("instalments.unconfirmed"), subtitleColor: "accentText" };
    return { subtitle: dueLabel, subtitleColor: dancer.overdueDays > 0 ? "danger" : undefined };
  }

  return (
    <CheckboxRow
      title={dancer.name || dancer.reference}
      {...getSubtitleProps()}
      isChecked={isChecked}
      isDisabled={isSent || amountCents === 0}
      onPress={isChecked ? onDeselect : onSelect}
      trailing={
        isSent ? (
          <Text variant="bodyStrong" isTabular>
            {amount}
          </Text>
        ) : (
          <Button
            variant="secondary"
            isCompact
            label={amount}
            accessibilityLabel={t("instalments.changeAmount", { amount, name: dancer.name })}
            isDisabled={dancer.outstandingCents === 0}
            onPress={() => onEditAmount(amountCents)}
          />
        )
      }
    />
  );
}
