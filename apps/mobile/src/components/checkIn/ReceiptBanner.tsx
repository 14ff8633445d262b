import type { Receipt } from "@rueda/shared/schemas/payments";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFormatters } from "../../i18n/useFormatters";
import { Banner } from "../ui/Banner";

export function ReceiptBanner({ receipt: { amountCents, receiptNo } }: { receipt: Receipt }) {
  const { t } = useTranslation(["entry", "payments"]);
  const { formatMoney } = useFormatters();
  const title = t("payments:cash.recorded", { amount: formatMoney(amountCents) });
  useAnnouncement(title);

  return <Banner tone="success" title={title} message={t("debt.receipt", { receiptNo })} />;
}
