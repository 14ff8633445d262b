import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { MIN_BANK_PAYMENT_CENTS } from "@rueda/shared/rules/payments";
import { getNextPaymentCents } from "@rueda/shared/rules/nextPayment";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { BankMethod } from "@rueda/shared/schemas/organiser";
import { bankPaymentRequestSchema, type BankPaymentRequest } from "@rueda/shared/schemas/payments";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRecordBankPaymentMutation } from "../../api/bankPaymentsApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useExpectedAmounts } from "../../hooks/payments/useExpectedAmounts";
import { useNow } from "../../hooks/useNow";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { DateTimeField } from "../forms/DateTimeField";
import { FormSheet } from "../forms/FormSheet";
import { MoneyField } from "../forms/MoneyField";
import { SelectField } from "../forms/SelectField";
import { TextField } from "../forms/TextField";
import { SegmentedControl } from "../ui/SegmentedControl";
import { createAmountFormSchema, optionalNoteSchema } from "./createAmountFormSchema";

function createFormSchema(outstandingCents: number) {
  const { method, receivedDate, collectedBy } = bankPaymentRequestSchema.shape;
  return createAmountFormSchema(outstandingCents, MIN_BANK_PAYMENT_CENTS).extend({
    method,
    receivedDate,
    collectedBy,
    note: optionalNoteSchema
  });
}

interface BankPaymentSheetProps {
  booking: Booking;
  /** The configured methods. At least one. */
  methods: BankMethod[];
  onClose: () => void;
}

/** Staff record a transfer or a Bizum that has arrived. */
export function BankPaymentSheet({ booking, methods, onClose }: BankPaymentSheetProps) {
  const { t } = useTranslation(["payments", "manage"]);
  const { formatAmountInput, formatMoney } = useFormatters();
  const { showToast } = useToast();
  const collaborators = useGetEventQuery(booking.eventId).currentData?.collaborators ?? [];
  const [recordBankPayment] = useRecordBankPaymentMutation();
  const { expectedAmounts, handleConflict } = useExpectedAmounts({
    outstandingCents: booking.outstandingCents
  });
  const { outstandingCents } = expectedAmounts;
  const today = getLocalDate(useNow(), booking.event.timeZone);
  const id = useRequestId();
  const form = useZodForm(createFormSchema(outstandingCents), {
    amountCents: formatAmountInput(getNextPaymentCents(booking)),
    method: methods.find((method) => method === booking.method) ?? methods[0],
    receivedDate: today,
    collectedBy: null,
    note: ""
  });
  const { control } = form;
  const { field: methodField } = useController({ control, name: "method" });
  const isBizum = methodField.value === "bizum";

  async function submitPayment(values: Omit<BankPaymentRequest, "id">) {
    await recordBankPayment({
      ...values,
      id,
      bookingId: booking.id,
      collectedBy: isBizum ? values.collectedBy : null,
      expectedOutstandingCents: outstandingCents
    })
      .unwrap()
      .catch(handleConflict);
    showToast(t("cash.recorded", { amount: formatMoney(values.amountCents) }));
  }

  return (
    <FormSheet
      form={form}
      title={booking.attendeeName}
      subtitle={`${t(`methods.${methodField.value}`)} · ${booking.paymentReference}`}
      submitLabel={t("bankPayment.submit")}
      onSubmit={submitPayment}
      onClose={onClose}
    >
      {methods.length > 1 && (
        <SegmentedControl
          options={methods.map((value) => ({ value, label: t(`methods.${value}`) }))}
          value={methodField.value}
          onChange={methodField.onChange}
        />
      )}
      <MoneyField
        control={control}
        name="amountCents"
        label={t("bankPayment.amount")}
        hint={`${t("cash.outstanding")}: ${formatMoney(outstandingCents)}`}
        isLarge
      />
      <DateTimeField
        control={control}
        name="receivedDate"
        mode="date"
        label={t("receipt.receivedDate")}
        maximumDate={today}
      />
      {isBizum && collaborators.length > 0 && (
        <SelectField
          control={control}
          name="collectedBy"
          label={t("bankPayment.receiver")}
          hint={t("bankPayment.receiverHint")}
          options={[
            { value: null, label: t("bankPayment.organiserAccount") },
            ...collaborators.map((collaborator) => ({ value: collaborator.id, label: collaborator.name }))
          ]}
        />
      )}
      <TextField control={control} name="note" label={t("manage:note")} isOptional />
    </FormSheet>
  );
}
