import { MIN_PAYMENT_CENTS } from "@rueda/shared/limits";
import { getMaxInstalmentCount, type PaymentTerms } from "@rueda/shared/rules/instalments";
import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/useFormatters";
import { InstalmentTimeline } from "../bookings/InstalmentTimeline";
import { Banner } from "../ui/Banner";
import { ChipRow } from "../ui/ChipRow";
import { Section } from "../ui/Section";
import type { PriceQuote } from "./buildPriceQuote";

interface InstalmentPlanSectionProps {
  terms: PaymentTerms;
  quote: Pick<PriceQuote, "instalments" | "minPaymentCents"> | null;
  instalmentCount: number;
  onChange: (instalmentCount: number) => void;
}

export function InstalmentPlanSection({
  terms,
  quote,
  instalmentCount,
  onChange
}: InstalmentPlanSectionProps) {
  const { t } = useTranslation("booking");
  const { formatPrice } = useFormatters();
  const maxInstalmentCount = getMaxInstalmentCount(terms, useNow());
  const options = range(1, maxInstalmentCount + 1).map((count) => ({
    value: count,
    label: t("form.instalmentCount", { count })
  }));
  const minPaymentCents = quote?.minPaymentCents ?? terms.minFirstPaymentCents;

  return (
    <Section title={t("form.plan")} description={t("form.planHint")}>
      <ChipRow options={options} value={Math.min(instalmentCount, maxInstalmentCount)} onChange={onChange} />
      {terms.minFirstPaymentCents > MIN_PAYMENT_CENTS && minPaymentCents > 0 && (
        <Banner message={t("form.minFirstPayment", { amount: formatPrice(minPaymentCents) })} />
      )}
      {quote && <InstalmentTimeline instalments={quote.instalments} />}
    </Section>
  );
}
