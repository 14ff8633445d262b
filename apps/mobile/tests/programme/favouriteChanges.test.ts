import { requireData } from "@rueda/dev-api/client/ApiClient";

import { favouritesApi } from "../../src/api/favouritesApi";
import { migratePersistedState } from "../../src/store/persistence/migrations";
import { favouriteChanged, selectFavouriteChanges } from "../../src/store/programme/favouriteChangesSlice";
import { selectFavouriteIdsByEventId } from "../../src/store/programme/favouritesSlice";
import { fixtures } from "../support/testApi";
import { openStore } from "../support/testStore";

const session = { title: "Son", room: "Salón", start: "2027-04-03T08:00:00Z", end: "2027-04-03T09:00:00Z" };

/** A store with one queued favourite. */
async function openFavouriteStore() {
  const { event, attendee } = await fixtures.createBookingFixture({ paidCents: 100 });
  const { id } = await requireData(fixtures.staff.post(`/events/${event.id}/programme`, session));
  const store = await openStore({ user: attendee });
  const change = { eventId: event.id, sessionId: id, isFavourite: true };
  store.dispatch(favouriteChanged(change));
  return { store, change };
}

test("keeps a queued favourite that the server's list lacks", async () => {
  const { store, change } = await openFavouriteStore();

  await store.dispatch(favouritesApi.endpoints.listFavourites.initiate()).unwrap();

  expect(selectFavouriteIdsByEventId(store.getState())).toEqual({ [change.eventId]: [change.sessionId] });
});

test("keeps a change queued when it reverses the one being uploaded", async () => {
  const { store, change } = await openFavouriteStore();
  const upload = store.dispatch(favouritesApi.endpoints.changeFavourites.initiate({ changes: [change] }));

  store.dispatch(favouriteChanged({ ...change, isFavourite: false }));
  await upload.unwrap();

  expect(selectFavouriteChanges(store.getState())).toEqual([{ ...change, isFavourite: false }]);
});

test("queues the favourites of format version 1 for upload", () => {
  const state = { persistence: { formatVersion: 1 }, offlineCache: {}, favourites: { event: ["session"] } };

  expect(migratePersistedState(state).favouriteChanges).toEqual([
    { eventId: "event", sessionId: "session", isFavourite: true }
  ]);
});
