import { mapValues } from "es-toolkit";

import type { PersistedState } from "../migrations";
import type { OfflineCache } from "../offlineCacheSlice";

/** Applies `upgradeData` to each stored response of the endpoints in `endpointNames`. */
export function mapCachedResponses<StoredData>(
  state: PersistedState,
  endpointNames: string[],
  upgradeData: (data: StoredData) => unknown
): PersistedState {
  const offlineCache = mapValues((state.offlineCache ?? {}) as OfflineCache, (entry) =>
    endpointNames.includes(entry.endpointName ?? "")
      ? { ...entry, data: upgradeData(entry.data as StoredData) }
      : entry
  );
  return { ...state, offlineCache };
}
