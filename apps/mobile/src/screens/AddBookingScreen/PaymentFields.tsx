import type { EventDetail } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { DiscountCodeField } from "../../components/bookingForm/DiscountCodeField";
import { MoneyField } from "../../components/forms/MoneyField";
import { SelectField } from "../../components/forms/SelectField";
import { CashAssignmentPrompt } from "../../components/payments/CashAssignmentPrompt";
import { paymentMethodIcons } from "../../components/payments/paymentMethodIcons";
import { Section } from "../../components/ui/Section";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import type { DiscountCodeEntry } from "../../hooks/bookings/useDiscountCode";
import { usePaymentMethods } from "../../hooks/payments/usePaymentMethods";
import type { AddBookingControl, AddBookingValues } from "./addBookingSchema";

interface PaymentFieldsProps {
  event: EventDetail;
  control: AddBookingControl;
  values: AddBookingValues;
  discountCode: DiscountCodeEntry;
  /** True when the user has entered cash but is not a collaborator of the event yet. */
  isAssignmentMissing: boolean;
}

export function PaymentFields({
  event,
  control,
  values,
  discountCode,
  isAssignmentMissing
}: PaymentFieldsProps) {
  const { t } = useTranslation(["booking", "payments"]);
  const isStaff = useCurrentUser().role === "staff";
  const methods = usePaymentMethods();

  return (
    <Section title={t("add.payment")}>
      {isStaff && (
        <MoneyField
          control={control}
          name="agreedPriceCents"
          label={t("add.agreedPrice")}
          hint={t("add.agreedPriceHint")}
          isOptional
        />
      )}
      <DiscountCodeField event={event} entry={discountCode} roomOptionIds={[values.choices.roomOptionId]} />
      <MoneyField
        control={control}
        name="cashCents"
        label={t("add.cash")}
        hint={t("add.cashHint")}
        isOptional
      />
      {isAssignmentMissing && <CashAssignmentPrompt eventId={event.id} />}
      {methods.length > 1 && (
        <SelectField
          control={control}
          name="method"
          label={t("form.method")}
          options={methods.map((method) => ({
            value: method,
            label: t(`payments:methods.${method}`),
            icon: paymentMethodIcons[method]
          }))}
        />
      )}
      {isStaff && values.method === "cash" && event.collaborators.length > 0 && (
        <SelectField
          control={control}
          name="collaboratorId"
          label={t("form.collaborator")}
          isOptional
          options={event.collaborators.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </Section>
  );
}
