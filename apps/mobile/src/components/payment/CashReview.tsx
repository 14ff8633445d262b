import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { DetailRow } from "../../components/DetailRow";
import { ErrorBanner } from "../../components/ErrorBanner";
import { Stack } from "../../components/Stack";
import { Text } from "../../components/Text";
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
