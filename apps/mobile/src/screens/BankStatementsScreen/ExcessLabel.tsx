import type { CreditShare } from "@rueda/shared/schemas/bankStatements";
import { sumBy } from "es-toolkit";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";

import { IconLabel } from "../../components/ui/IconLabel";
import { useFormatters } from "../../i18n/useFormatters";

/** Names the part of `shares` that exceeds their bookings' balances. */
export function ExcessLabel({ shares }: { shares: CreditShare[] }) {
  const { t } = useTranslation("bankStatements");
  const { formatMoney } = useFormatters();
  const excessCents = sumBy(shares, (share) =>
    Math.max(0, share.amountCents - share.booking.outstandingCents)
  );
  if (excessCents === 0) return null;

  return (
    <IconLabel
      icon={Undo2}
      variant="caption"
      color="accentText"
      label={t("excess", { amount: formatMoney(excessCents) })}
    />
  );
}
