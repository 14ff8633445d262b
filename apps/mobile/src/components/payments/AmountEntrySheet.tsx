import { typedAmountSchema } from "@rueda/shared/rules/money";
import { paymentMethods, type PaymentMethod } from "@rueda/shared/schemas/bookings";
import { amountCentsSchema, noteSchema } from "@rueda/shared/schemas/fields";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useZodForm } from "../../hooks/forms/useZodForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";
import { FormSheet } from "../forms/FormSheet";
import { MoneyField } from "../forms/MoneyField";
import { SelectField } from "../forms/SelectField";
import { TextField } from "../forms/TextField";
import { optionalNoteSchema } from "./createAmountFormSchema";

const entryFormSchema = z.object({
  amountCents: typedAmountSchema.pipe(amountCentsSchema),
  method: z.enum(paymentMethods).optional(),
  note: optionalNoteSchema
});

const explainedEntryFormSchema = entryFormSchema.extend({ note: noteSchema });

export type AmountEntry = z.infer<typeof entryFormSchema> & { id: string };

interface AmountEntrySheetProps {
  title: string;
  subtitle: string;
  amountLabel: string;
  amountHint: string;
  submitLabel: string;
  defaultAmountCents: number;
  /** Adds a field for the method. */
  defaultMethod?: PaymentMethod;
  /** Makes the note a required reason, which the attendee is told. */
  requiresReason?: boolean;
  onSubmit: (entry: AmountEntry) => Promise<void>;
  onClose: () => void;
}

/** Records money that was moved outside the app: an amount with a note. */
export function AmountEntrySheet({
  amountLabel,
  amountHint,
  defaultAmountCents,
  defaultMethod,
  requiresReason,
  onSubmit,
  ...sheetProps
}: AmountEntrySheetProps) {
  const { t } = useTranslation(["manage", "payments"]);
  const { formatAmountInput } = useFormatters();
  const schema = requiresReason ? explainedEntryFormSchema : entryFormSchema;
  const form = useZodForm(schema, {
    amountCents: formatAmountInput(defaultAmountCents),
    method: defaultMethod,
    note: ""
  });
  const id = useRequestId();

  return (
    <FormSheet form={form} onSubmit={(values) => onSubmit({ ...values, id })} {...sheetProps}>
      <MoneyField control={form.control} name="amountCents" label={amountLabel} hint={amountHint} isLarge />
      {defaultMethod && (
        <SelectField
          control={form.control}
          name="method"
          label={t("payments:receipt.method")}
          options={paymentMethods.map((value) => ({ value, label: t(`payments:methods.${value}`) }))}
        />
      )}
      {requiresReason ? (
        <TextField control={form.control} name="note" label={t("void.reason")} hint={t("void.reasonHint")} />
      ) : (
        <TextField control={form.control} name="note" label={t("note")} isOptional />
      )}
    </FormSheet>
  );
}
