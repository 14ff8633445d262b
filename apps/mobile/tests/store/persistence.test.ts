import AsyncStorage from "@react-native-async-storage/async-storage";
import { range } from "es-toolkit";

import { chunkedStorage } from "../../src/store/persistence/chunkedStorage";
import { migratePersistedState } from "../../src/store/persistence/migrations";
import {
  MAX_OFFLINE_ENTRY_COUNT,
  offlineCacheSlice,
  offlineEntryStored
} from "../../src/store/persistence/offlineCacheSlice";

async function readRows() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, value]) => value);
}

afterEach(() => AsyncStorage.clear());

describe("chunkedStorage", () => {
  test("restores a 4.5 MB value from rows below 2 MB", async () => {
    const value = "€".repeat(1_500_000);

    await chunkedStorage.setItem("key", value);

    const rowSizes = (await readRows()).map((row) => Buffer.byteLength(row));
    expect(Math.max(...rowSizes)).toBeLessThan(2_000_000);
    expect(await chunkedStorage.getItem("key")).toBe(value);
  });

  test("keeps each surrogate pair in one row", async () => {
    await chunkedStorage.setItem("key", `a${"💃".repeat(300_000)}`);

    expect((await readRows()).map((row) => row.isWellFormed())).toEqual([true, true, true]);
  });

  test("removes the surplus rows of a longer previous value", async () => {
    await chunkedStorage.setItem("key", "a".repeat(1_200_000));

    await chunkedStorage.setItem("key", "b");

    expect((await AsyncStorage.getAllKeys()).toSorted()).toEqual(["key", "key.0"]);
  });
});

describe("migratePersistedState", () => {
  const migrations = ["1 to 2", "2 to 3"].map((step) => (state) => ({
    ...state,
    steps: [...state.steps, step]
  }));

  test.each([
    [1, ["1 to 2", "2 to 3"]],
    [2, ["2 to 3"]],
    [3, []]
  ])("upgrades formatVersion %i with the migrations %j", (formatVersion, expectedSteps) => {
    const state = migratePersistedState({ persistence: { formatVersion }, steps: [] }, migrations);

    expect(state).toEqual({ persistence: { formatVersion: 3 }, steps: expectedSteps });
  });
});

test("the offline cache drops its oldest entry above MAX_OFFLINE_ENTRY_COUNT", () => {
  const actions = range(MAX_OFFLINE_ENTRY_COUNT + 1).map((index) =>
    offlineEntryStored({ cacheKey: `query${index}`, entry: { fulfilledTimeStamp: index } })
  );

  const cache = actions.reduce(offlineCacheSlice.reducer, {});

  expect(Object.keys(cache)).toHaveLength(MAX_OFFLINE_ENTRY_COUNT);
  expect(cache).not.toHaveProperty("query0");
});
