import { useTranslation } from "react-i18next";

import type { CollectedMethod } from "../../hooks/payments/useCollectPayment";
import { useFormatters } from "../../i18n/useFormatters";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { DetailRow } from "../ui/DetailRow";
import { ErrorBanner } from "../ui/ErrorBanner";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

interface CashReviewProps {
  method: CollectedMethod;
  amountCents: number;
  outstandingCents: number;
  error: unknown;
  onConfirm: () => unknown;
  onEdit: () => void;
}

export function CashReview({
  method,
  amountCents,
  outstandingCents,
  error,
  onConfirm,
  onEdit
}: CashReviewProps) {
  const { t } = useTranslation("payments");
  const { formatMoney } = useFormatters();
  // The balance can fall below the amount after it was entered.
  const isPayable = amountCents <= outstandingCents;

  return (
    <>
      <Card>
        <DetailRow label={t(`${method}.amount`)} value={formatMoney(amountCents)} isStrong />
        {isPayable && (
          <DetailRow label={t("receipt.remaining")} value={formatMoney(outstandingCents - amountCents)} />
        )}
      </Card>
      <Text color="textMuted">{t(`${method}.finalHint`)}</Text>
      <ErrorBanner error={error} />
      <Stack gap="sm">
        <Button
          label={t("cash.confirm", { amount: formatMoney(amountCents) })}
          isDisabled={!isPayable}
          onPress={onConfirm}
        />
        <Button label={t("cash.changeAmount")} variant="secondary" onPress={onEdit} />
      </Stack>
    </>
  );
}
