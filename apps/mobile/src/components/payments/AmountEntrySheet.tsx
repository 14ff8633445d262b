import { typedAmountSchema } from "@rueda/shared/rules/money";
import { amountCentsSchema, noteSchema } from "@rueda/shared/schemas/fields";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useZodForm } from "../../hooks/forms/useZodForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";
import { FormSheet } from "../forms/FormSheet";
import { MoneyField } from "../forms/MoneyField";
import { TextField } from "../forms/TextField";

const entryFormSchema = z.object({
  amountCents: typedAmountSchema.pipe(amountCentsSchema),
  note: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(noteSchema.optional())
});

export type AmountEntry = z.infer<typeof entryFormSchema> & { id: string };

interface AmountEntrySheetProps {
  title: string;
  subtitle: string;
  amountLabel: string;
  amountHint: string;
  submitLabel: string;
  defaultAmountCents: number;
  onSubmit: (entry: AmountEntry) => Promise<void>;
  onClose: () => void;
}

/** Records money that changed hands outside the app: an amount with an optional note. */
export function AmountEntrySheet({
  amountLabel,
  amountHint,
  defaultAmountCents,
  onSubmit,
  ...sheetProps
}: AmountEntrySheetProps) {
  const { t } = useTranslation("manage");
  const { formatAmountInput } = useFormatters();
  const form = useZodForm(entryFormSchema, { amountCents: formatAmountInput(defaultAmountCents), note: "" });
  const id = useRequestId();

  return (
    <FormSheet form={form} onSubmit={(values) => onSubmit({ ...values, id })} {...sheetProps}>
      <MoneyField control={form.control} name="amountCents" label={amountLabel} hint={amountHint} isLarge />
      <TextField control={form.control} name="note" label={t("note")} isOptional />
    </FormSheet>
  );
}
