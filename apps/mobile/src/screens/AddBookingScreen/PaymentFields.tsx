import type { EventDetail } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { DiscountCodeField } from "../../components/bookingForm/DiscountCodeField";
import { MoneyField } from "../../components/forms/MoneyField";
import { CashAssignmentPrompt } from "../../components/payments/CashAssignmentPrompt";
import { Section } from "../../components/ui/Section";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import type { DiscountCodeEntry } from "../../hooks/bookings/useDiscountCode";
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
  const { t } = useTranslation("booking");
  const isStaff = useCurrentUser().role === "staff";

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
    </Section>
  );
}
