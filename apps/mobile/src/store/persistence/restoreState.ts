import { omitBy, pick } from "es-toolkit";

import type { RootState } from "../rootReducer";
import { UNREADABLE_SLICE } from "./createStorageDriver";
import { migratePersistedState, type PersistedState } from "./migrations";

/** These hold work that has not reached the server, so no later request can restore them. */
const QUEUE_SLICE_NAMES: (keyof RootState)[] = ["scanQueue", "chatOutbox", "device"];

/** An unreadable slice starts empty. When the state cannot be migrated, only the queues are kept. */
export function restoreState(storedState: Record<string, unknown>, initialState: RootState): PersistedState {
  const state = { ...initialState, ...omitBy(storedState, (slice) => slice === UNREADABLE_SLICE) };
  const stateWithQueues = { ...initialState, ...pick(state, QUEUE_SLICE_NAMES) };
  if (storedState.persistence === UNREADABLE_SLICE) return stateWithQueues;

  try {
    return migratePersistedState(state);
  } catch (error) {
    console.warn("The stored state cannot be migrated", error);
    return stateWithQueues;
  }
}
