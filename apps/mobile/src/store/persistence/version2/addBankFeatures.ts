import type { PersistedState } from "../migrations";
import { mapCachedResponses } from "./mapCachedResponses";

export function addBankFeatures(state: PersistedState): PersistedState {
  return mapCachedResponses(state, ["getConfig"], (config: { features: object }) => ({
    ...config,
    features: { ...config.features, bankTransfer: false, bizum: false }
  }));
}
