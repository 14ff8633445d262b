import { useTranslation } from "react-i18next";

import { SwitchRow } from "../ui/SwitchRow";
import type { PaymentSelection } from "./usePaymentSelection";

/** Renders nothing unless the booking and a companion both have a balance. */
export function CompanionSwitch({ selection }: { selection: PaymentSelection }) {
  const { t } = useTranslation("payments");
  if (!selection.canExcludeCompanions) return null;

  return (
    <SwitchRow
      title={t("pay.forGroup")}
      value={selection.includesCompanions}
      onChange={selection.setIncludesCompanions}
    />
  );
}
