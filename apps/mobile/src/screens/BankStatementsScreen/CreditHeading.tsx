import type { CreditLine } from "@rueda/shared/schemas/bankStatements";

import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";

/** A credit as the bank printed it. */
export function CreditHeading({
  credit,
  variant
}: {
  credit: CreditLine;
  variant: "heading" | "bodyStrong";
}) {
  const { formatMoney, formatDate } = useFormatters();

  return (
    <Stack gap="xs">
      <Row justify="space-between" wrap>
        <Text variant={variant} isTabular>
          {formatMoney(credit.amountCents)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDate(credit.date)}
        </Text>
      </Row>
      {credit.description ? <Text variant="caption">{credit.description}</Text> : null}
    </Stack>
  );
}
