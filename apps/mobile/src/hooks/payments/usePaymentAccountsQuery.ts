import { isBankMethod } from "@rueda/shared/rules/bankDetails";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { useGetPaymentAccountsQuery } from "../../api/organiserApi";
import { usePaymentMethods } from "./usePaymentMethods";

/** Undefined, and without a request, unless an account is configured and one of `bookings` has a balance. */
export function usePaymentAccountsQuery(bookings: Booking[]) {
  const isNeeded =
    usePaymentMethods().some(isBankMethod) && bookings.some((booking) => booking.outstandingCents > 0);
  const query = useGetPaymentAccountsQuery(undefined, { skip: !isNeeded });
  return isNeeded ? query : undefined;
}
