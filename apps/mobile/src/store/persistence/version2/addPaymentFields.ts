import type { PersistedState } from "../migrations";
import { mapCachedResponses } from "./mapCachedResponses";

function addItemFields(state: PersistedState, endpointName: string, fields: object): PersistedState {
  return mapCachedResponses(state, [endpointName], (items: object[]) =>
    items.map((item) => ({ ...item, ...fields }))
  );
}

export function addPaymentFields(state: PersistedState): PersistedState {
  const bookingFields = { retainedCents: 0, pendingPaymentId: null, pendingPaymentCents: 0 };
  const stateWithBookings = addItemFields(state, "getMyBookings", bookingFields);
  return addItemFields(stateWithBookings, "getMyTransfers", { refundDueCents: 0 });
}
