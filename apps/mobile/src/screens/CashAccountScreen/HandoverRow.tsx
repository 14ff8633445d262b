import type { CashHandover } from "@rueda/shared/schemas/cashLedger";
import { compact } from "es-toolkit";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";
import { IconButton } from "../../components/ui/IconButton";
import { ListRow } from "../../components/ui/ListRow";
import { useFormatters } from "../../i18n/useFormatters";

interface HandoverRowProps {
  handover: CashHandover;
  timeZone: string | undefined;
  onVoid?: () => void;
}

export function HandoverRow({ handover, timeZone, onVoid }: HandoverRowProps) {
  const { t } = useTranslation("ledger");
  const { formatDateTime, formatMoney } = useFormatters();
  const amount = formatMoney(handover.amountCents);
  const isVoided = handover.voidedAt !== null;
  const byline = compact([handover.receiverName, formatDateTime(handover.createdAt, timeZone)]).join(" · ");

  return (
    <ListRow
      icon={HandCoins}
      tone={isVoided ? "neutral" : "success"}
      title={amount}
      subtitle={compact([handover.note, byline]).join("\n")}
      trailing={
        isVoided ? (
          <Badge label={t("handovers.voided")} tone="danger" />
        ) : (
          onVoid && (
            <IconButton
              icon={Undo2}
              color="textMuted"
              label={t("handovers.void", { amount })}
              onPress={onVoid}
            />
          )
        )
      }
    />
  );
}
