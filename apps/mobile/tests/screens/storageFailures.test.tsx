import { screen, waitFor } from "@testing-library/react-native";
import { mapValues } from "es-toolkit";

import { startSession } from "../../src/store/accounts/sessionThunks";
import { scanQueued } from "../../src/store/checkIn/scanQueueSlice";
import { STORAGE_KEY_PREFIX } from "../../src/store/createStore";
import { chunkedStorage } from "../../src/store/persistence/chunkedStorage";
import { FORMAT_VERSION } from "../../src/store/persistence/migrations";
import { persistedSlices } from "../../src/store/rootReducer";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";
import { openStore } from "../support/testStore";

const FAILURE_TEXT = /^Rueda can't save on this phone/;
const scan = { id: "scan-1", eventId: "event-1", scannerId: "user-1" };

function buildQueues() {
  return { scanQueue: [scan], chatOutbox: [{ id: "message-1", senderId: fixtures.staff.id, text: "Hola" }] };
}

/** Stores the queues, and the raw text of each slice in `jsonBySliceName`. */
async function storeState(jsonBySliceName = {}) {
  const rows = { ...mapValues(buildQueues(), (queue) => JSON.stringify(queue)), ...jsonBySliceName };
  for (const [name, json] of Object.entries(rows))
    await chunkedStorage.setItem(STORAGE_KEY_PREFIX + name, json);
}

describe("an unreadable slice", () => {
  const otherSliceNames = persistedSlices
    .map(({ reducerPath }) => reducerPath)
    .filter((name) => name !== "scanQueue" && name !== "chatOutbox");

  beforeEach(() => jest.spyOn(console, "warn").mockImplementation());
  afterEach(() => console.warn.mockRestore());

  test.each(otherSliceNames)("keeps the queues when it is %s", async (sliceName) => {
    await storeState({ [sliceName]: "{" });

    expect((await openStore()).getState()).toMatchObject(buildQueues());
  });

  test("keeps the account when it is the offline cache", async () => {
    await storeState({ account: JSON.stringify({ user: fixtures.staff.user }), offlineCache: "{" });

    expect((await openStore()).getState().account.user).toEqual(fixtures.staff.user);
  });

  test("keeps the queues of a newer formatVersion", async () => {
    await storeState({ persistence: JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }) });

    expect((await openStore()).getState()).toMatchObject(buildQueues());
  });

  test("is read again after a read error", async () => {
    await storeState();
    const getItem = jest.spyOn(chunkedStorage, "getItem");
    persistedSlices.forEach(() => getItem.mockRejectedValueOnce(new Error("database is locked")));

    const store = await openStore();
    getItem.mockRestore();

    expect(store.getState()).toMatchObject(buildQueues());
  });

  test.each([
    ["their sender", 1, () => fixtures.staff],
    ["another user", 0, () => fixtures.createUser()]
  ])("when %s signs in afterwards, leaves %i unsent messages", async (_name, expectedCount, getUser) => {
    await storeState({ account: "{" });
    const store = await openStore();

    await store.dispatch(startSession(await getUser()));

    expect(store.getState().chatOutbox).toHaveLength(expectedCount);
  });
});

test("shows a failed write until a retry has saved the latest scans", async () => {
  const { store } = await renderApp();
  const setItem = jest.spyOn(chunkedStorage, "setItem").mockRejectedValue(new Error("disk is full"));
  store.dispatch(scanQueued(scan));
  await screen.findByText(FAILURE_TEXT);
  store.dispatch(scanQueued({ ...scan, id: "scan-2" }));
  await waitFor(() =>
    expect(setItem).toHaveBeenCalledWith(expect.anything(), expect.stringContaining("scan-2"))
  );

  setItem.mockRestore();

  await waitFor(() => expect(screen.queryAllByText(FAILURE_TEXT).length).toBe(0));
  const storedScans = JSON.parse(await chunkedStorage.getItem(`${STORAGE_KEY_PREFIX}scanQueue`));
  expect(storedScans).toMatchObject([{ id: "scan-1" }, { id: "scan-2" }]);
});
