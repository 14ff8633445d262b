import { waitFor } from "@testing-library/react-native";
import { subHours } from "date-fns/subHours";

import { eventsApi } from "../../src/api/eventsApi";
import { draftChanged } from "../../src/store/chat/draftsSlice";
import { STORAGE_KEY_PREFIX } from "../../src/store/createStore";
import { chunkedStorage } from "../../src/store/persistence/chunkedStorage";
import { FORMAT_VERSION } from "../../src/store/persistence/migrations";
import { network } from "../support/network";
import { setDeviceTime } from "../support/setDeviceTime";
import { fixtures } from "../support/testApi";
import { openStore } from "../support/testStore";

const { getEvent } = eventsApi.endpoints;

/** Fetches an event that no component subscribes to. */
async function cacheEvent() {
  const { event } = await fixtures.createEventFixture();
  const store = await openStore({ user: await fixtures.createUser() });
  const fetchEvent = () =>
    store.dispatch(getEvent.initiate(event.id, { subscribe: false, forceRefetch: true }));
  const readName = (currentStore) => getEvent.select(event.id)(currentStore.getState()).data?.name;
  await fetchEvent();
  return { event, store, fetchEvent, readName };
}

test.each([
  ["tag invalidation", eventsApi.util.invalidateTags(["Event"])],
  ["focus", eventsApi.internalActions.onFocus()],
  ["reconnection", eventsApi.internalActions.onOnline()]
])("keeps an unused entry after %s", async (_name, action) => {
  const { event, store, readName } = await cacheEvent();

  store.dispatch(action);

  expect(readName(store)).toBe(event.name);
});

test.each([401, 403, 404, 503])(
  "restores an entry after a proxy answers its refetch with %i",
  async (status) => {
    const { event, fetchEvent, readName } = await cacheEvent();
    network.interceptRoute(`GET /events/${event.id}`, { status });

    await fetchEvent();

    expect(readName(await openStore())).toBe(event.name);
  }
);

test("does not restore an entry whose last refetch was answered with a 404", async () => {
  const { event, fetchEvent, readName } = await cacheEvent();
  await fixtures.staff.patch(`/events/${event.id}`, { status: "draft" });

  await fetchEvent();

  expect(readName(await openStore())).toBeUndefined();
});

test("restores a local update of an entry", async () => {
  const { event, store, readName } = await cacheEvent();

  store.dispatch(
    eventsApi.util.updateQueryData("getEvent", event.id, (data) => ({ ...data, name: "Renamed" }))
  );

  expect(readName(await openStore())).toBe("Renamed");
});

test.each([
  ["a newer formatVersion", JSON.stringify({ formatVersion: FORMAT_VERSION + 1 })],
  ["invalid JSON", "{"]
])("starts signed out with an empty cache when the stored state has %s", async (_name, storedJson) => {
  const consoleSpy = jest.spyOn(console, "warn").mockImplementation();
  await chunkedStorage.setItem(`${STORAGE_KEY_PREFIX}offlineCache`, JSON.stringify({ query: { data: 1 } }));
  await chunkedStorage.setItem(`${STORAGE_KEY_PREFIX}account`, JSON.stringify({ user: fixtures.staff.user }));
  await chunkedStorage.setItem(`${STORAGE_KEY_PREFIX}persistence`, storedJson);

  const { auth, offlineCache } = (await openStore()).getState();
  consoleSpy.mockRestore();

  expect([auth.status, offlineCache]).toEqual(["signedOut", {}]);
});

test("saves a change after the device clock is set back", async () => {
  const store = await openStore({ user: await fixtures.createUser() });
  setDeviceTime(subHours(new Date(), 1).toISOString());

  store.dispatch(draftChanged({ channel: "event:1", text: "Hola" }));

  await waitFor(async () =>
    expect(await chunkedStorage.getItem(`${STORAGE_KEY_PREFIX}chatDrafts`)).toContain("Hola")
  );
});
