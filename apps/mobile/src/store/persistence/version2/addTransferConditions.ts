import type { PersistedState } from "../migrations";
import { mapCachedResponses } from "./mapCachedResponses";

export function addTransferConditions(state: PersistedState): PersistedState {
  return mapCachedResponses(state, ["getMyTransfers"], (transfers: object[]) =>
    transfers.map((transfer) => ({ ...transfer, conditions: null, roomOptionName: null }))
  );
}
