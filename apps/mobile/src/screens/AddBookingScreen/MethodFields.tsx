import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField } from "../../components/forms/SelectField";
import { paymentMethodIcons } from "../../components/payments/paymentMethodIcons";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { usePaymentMethods } from "../../hooks/payments/usePaymentMethods";
import type { AddBookingControl } from "./addBookingSchema";

interface MethodFieldsProps {
  control: AddBookingControl;
  collaborators: PublicProfile[];
}

/** How the attendee pays the balance. A collaborator collects the cash of the bookings that they add. */
export function MethodFields({ control, collaborators }: MethodFieldsProps) {
  const { t } = useTranslation(["booking", "payments"]);
  const isStaff = useCurrentUser().role === "staff";
  const method = useWatch({ control, name: "method" });
  const methodOptions = usePaymentMethods().map((value) => ({
    value,
    label: t(`payments:methods.${value}`),
    icon: paymentMethodIcons[value]
  }));

  return (
    <>
      <SelectField control={control} name="method" label={t("form.method")} options={methodOptions} />
      {isStaff && method === "cash" && collaborators.length > 0 && (
        <SelectField
          control={control}
          name="collaboratorId"
          label={t("form.collaborator")}
          isOptional
          options={collaborators.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </>
  );
}
