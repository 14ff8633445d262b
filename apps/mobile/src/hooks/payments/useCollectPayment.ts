import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { BookingPaymentRequest } from "@rueda/shared/schemas/payments";

import { useRecordBankPaymentMutation } from "../../api/bankPaymentsApi";
import { useRecordCashPaymentMutation } from "../../api/paymentsApi";
import { useCurrentUser } from "../accounts/useCurrentUser";

/** The methods whose money stays in the collaborator's own cash account. */
export const collectedMethods = ["cash", "bizum"] as const;
export type CollectedMethod = (typeof collectedMethods)[number];

/** Records money that the user receives now. `timeZone` is the event's. */
export function useCollectPayment(method: CollectedMethod, timeZone: string) {
  const collectedBy = useCurrentUser().id;
  const [recordCashPayment, cashResult] = useRecordCashPaymentMutation();
  const [recordBankPayment, bizumResult] = useRecordBankPaymentMutation();

  function collectPayment(request: BookingPaymentRequest) {
    if (method === "cash") return recordCashPayment(request).unwrap();
    return recordBankPayment({
      ...request,
      method,
      collectedBy,
      receivedDate: getLocalDate(new Date(), timeZone)
    }).unwrap();
  }

  const { data: payment, isLoading } = method === "cash" ? cashResult : bizumResult;
  return { collectPayment, payment, isLoading };
}
