import type { CollaboratorDancer } from "@rueda/shared/schemas/collaboratorDancers";
import { useTranslation } from "react-i18next";

import { FormSheet } from "../../components/forms/FormSheet";
import { MoneyField } from "../../components/forms/MoneyField";
import { createAmountFormSchema } from "../../components/payments/createAmountFormSchema";
import { DetailRow } from "../../components/ui/DetailRow";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useFormatters } from "../../i18n/useFormatters";

interface AmountSheetProps {
  dancer: CollaboratorDancer;
  amountCents: number;
  onChange: (amountCents: number) => void;
  onClose: () => void;
}

/** Edits the amount of one entry. It records nothing. */
export function AmountSheet({ dancer, amountCents, onChange, onClose }: AmountSheetProps) {
  const { t } = useTranslation(["payments", "common"]);
  const { formatAmountInput, formatMoney } = useFormatters();
  const form = useZodForm(createAmountFormSchema(dancer.outstandingCents), {
    amountCents: formatAmountInput(amountCents)
  });

  return (
    <FormSheet
      form={form}
      title={dancer.name}
      subtitle={dancer.reference}
      submitLabel={t("common:actions.continue")}
      onSubmit={(values) => onChange(values.amountCents)}
      onClose={onClose}
    >
      <DetailRow label={t("cash.outstanding")} value={formatMoney(dancer.outstandingCents)} />
      <MoneyField control={form.control} name="amountCents" label={t("cash.amount")} isLarge autoFocus />
    </FormSheet>
  );
}
