import type { RefundEntryKind } from "@rueda/shared/schemas/payments";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { Row } from "../ui/Row";

export function RefundButtons({ onSelect }: { onSelect: (kind: RefundEntryKind) => void }) {
  const { t } = useTranslation(["manage", "payments"]);

  return (
    <Row gap="sm" wrap>
      <Button
        label={t("refunds.mark")}
        variant="secondary"
        isCompact
        grow
        onPress={() => onSelect("refund")}
      />
      <Button
        label={t("payments:retention.open")}
        variant="ghost"
        isCompact
        grow
        onPress={() => onSelect("retained")}
      />
    </Row>
  );
}
