import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { Card } from "../Card";
import { DetailRow } from "../DetailRow";
import { ErrorBanner } from "../ErrorBanner";
import { Stack } from "../Stack";
import { Text } from "../Text";
import { useFormatters } from "../../i18n/useFormatters";

interface CashReviewProps {
  amountCents: number;
  outstandingCents: number;
  error: unknown;
  onConfirm: () => unknown;
  onEdit: () => void;
}

export function CashReview({ amountCents, outstandingCents, error, onConfirm, onEdit }: CashReviewProps) {
  const { t } = useTranslation("payments");
  const { formatMoney } = useFormatters();

  return (
    <>
      <Card>
        <DetailRow label={t("cash.amount")} value={formatMoney(amountCents)} isStrong />
        <DetailRow label={t("receipt.remaining")} value={formatMoney(outstandingCents - amountCents)} />
      </Card>
      <Text color="textMuted">{t("cash.finalHint")}</Text>
      <ErrorBanner error={error} />
      <Stack gap="sm">
        <Button label={t("cash.confirm", { amount: formatMoney(amountCents) })} onPress={onConfirm} />
        <Button label={t("cash.changeAmount")} variant="secondary" onPress={onEdit} />
      </Stack>
    </>
  );
}
