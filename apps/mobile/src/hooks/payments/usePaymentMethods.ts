import { paymentMethods, type PaymentMethod } from "@rueda/shared/schemas/bookings";

import { useGetConfigQuery } from "../../api/configApi";

/** The methods that this deployment has configured. `cash` is always listed, but needs a collaborator. */
export function usePaymentMethods(): PaymentMethod[] {
  const features = useGetConfigQuery().data?.features;
  const availability = {
    card: features?.cardPayments ?? true,
    cash: true,
    bank_transfer: features?.bankTransfer,
    bizum: features?.bizum
  };
  return paymentMethods.filter((method) => availability[method]);
}
