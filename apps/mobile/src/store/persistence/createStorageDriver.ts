import { debounce, retry } from "es-toolkit";

import { chunkedStorage } from "./chunkedStorage";

const READ_RETRY_COUNT = 2;
const WRITE_RETRY_INTERVAL_MS = 2_000;

/** Replaces a slice that cannot be read. A rejection would make redux-remember discard every slice. */
export const UNREADABLE_SLICE = Symbol("unreadable slice");

async function readSlice(key: string): Promise<unknown> {
  try {
    const json = await retry(() => chunkedStorage.getItem(key), READ_RETRY_COUNT);
    return json === null ? null : JSON.parse(json);
  } catch (error) {
    console.warn(`The stored slice ${key} is unreadable`, error);
    return UNREADABLE_SLICE;
  }
}

/**
 * A redux-remember driver that takes and returns slices, not JSON. It retries a failed write until it succeeds,
 * because redux-remember writes a slice again only after its next change.
 */
export function createStorageDriver(onWriteResult: (hasWriteFailed: boolean) => void) {
  const unsavedSlices = new Map<string, unknown>();
  const scheduleRetry = debounce(() => {
    for (const [key, slice] of unsavedSlices) void writeSlice(key, slice);
  }, WRITE_RETRY_INTERVAL_MS);

  async function writeSlice(key: string, slice: unknown): Promise<void> {
    unsavedSlices.set(key, slice);
    try {
      await chunkedStorage.setItem(key, JSON.stringify(slice));
    } catch {
      scheduleRetry();
      return onWriteResult(true);
    }
    // A later write of `key` may be in progress.
    if (unsavedSlices.get(key) === slice) unsavedSlices.delete(key);
    if (unsavedSlices.size === 0) onWriteResult(false);
  }

  return { getItem: readSlice, setItem: writeSlice };
}
