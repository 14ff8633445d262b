import type { CashAccount } from "@rueda/shared/schemas/cashLedger";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";
import { Card } from "../ui/Card";
import { DetailRow } from "../ui/DetailRow";
import { Divider } from "../ui/Divider";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

export function CashMetrics({
  collectedCents,
  voidedCents,
  handedOverCents,
  heldCents,
  referredCents,
  commissionCents
}: Omit<CashAccount, "collaborator">) {
  const { t } = useTranslation("ledger");
  const { formatMoney } = useFormatters();

  return (
    <Card>
      <Stack gap="xs" accessible>
        <Text variant="label" color="textMuted">
          {t("held")}
        </Text>
        <Text variant="title" isTabular>
          {formatMoney(heldCents)}
        </Text>
        {heldCents < 0 && (
          <Text variant="caption" color="danger">
            {t("negativeHint")}
          </Text>
        )}
      </Stack>
      <Divider />
      <DetailRow label={t("collected")} value={formatMoney(collectedCents)} />
      <DetailRow label={t("voided")} value={formatMoney(voidedCents)} />
      <DetailRow label={t("handedOver")} value={formatMoney(handedOverCents)} />
      {referredCents > 0 && (
        <>
          <Divider />
          <DetailRow label={t("commission.referred")} value={formatMoney(referredCents)} />
          <DetailRow label={t("commission.title")} value={formatMoney(commissionCents)} isStrong />
          <Text variant="caption" color="textMuted">
            {t("commission.hint")}
          </Text>
        </>
      )}
    </Card>
  );
}
