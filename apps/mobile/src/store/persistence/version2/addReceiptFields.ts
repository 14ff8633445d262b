import type { PersistedState } from "../migrations";
import { mapCachedResponses } from "./mapCachedResponses";

const receiptFields = {
  organiserAddress: null,
  vatPercent: null,
  beneficiaryName: null,
  optionName: null,
  discountCode: null,
  codeDiscountCents: 0,
  busRouteNames: [],
  receivedDate: null
};

export function addReceiptFields(state: PersistedState): PersistedState {
  return mapCachedResponses(state, ["getReceipts"], (receipts: object[]) =>
    receipts.map((receipt) => ({ ...receipt, ...receiptFields }))
  );
}
