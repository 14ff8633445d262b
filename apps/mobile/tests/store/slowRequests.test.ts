import { act, waitFor } from "@testing-library/react-native";

import { accountsApi } from "../../src/api/accountsApi";
import { eventsApi } from "../../src/api/eventsApi";
import { selectUser } from "../../src/store/accounts/accountSlice";
import { signOut } from "../../src/store/accounts/sessionThunks";
import { network } from "../support/network";
import { renderApp, setAppState } from "../support/renderApp";
import { waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";
import { openStore } from "../support/testStore";

const { getProfile, updateProfile } = accountsApi.endpoints;
const { getEvent } = eventsApi.endpoints;

test("refetches an invalidated query while an unrelated request is pending", async () => {
  const { event } = await fixtures.createEventFixture();
  const store = await openStore({ user: await fixtures.createUser() });
  await store.dispatch(getEvent.initiate(event.id));
  network.interceptRoute("GET /me", "no-response");
  void store.dispatch(getProfile.initiate());
  await fixtures.staff.patch(`/events/${event.id}`, { name: "Renamed" });

  store.dispatch(eventsApi.util.invalidateTags(["Event"]));

  await waitFor(() => expect(getEvent.select(event.id)(store.getState()).data.name).toBe("Renamed"));
  expect(getProfile.select()(store.getState()).status).toBe("pending");
});

test("keeps a saved profile when the response to an earlier request arrives later", async () => {
  const store = await openStore({ user: await fixtures.createUser() });
  let update;
  network.delayResponse("GET /me", () => (update = store.dispatch(updateProfile.initiate({ city: "Lyon" }))));

  await store.dispatch(getProfile.initiate());
  await update;

  expect(selectUser(store.getState()).city).toBe("Lyon");
});

test.each([
  ["the return to the foreground", () => setAppState("background").then(() => setAppState("active"))],
  ["the reconnection", () => network.setOffline(true).then(() => network.setOffline(false))]
])("refetches a query that was pending during %s", async (_name, resumeApp) => {
  const user = await fixtures.createUser();
  network.delayResponse("GET /me", () => user.patch("/me", { city: "Lyon" }).then(resumeApp));

  const { store } = await renderApp({ user });

  await waitFor(() => expect(selectUser(store.getState()).city).toBe("Lyon"));
});

test("does not refetch a pending query after a sign-out", async () => {
  const { store } = await renderApp({ user: await fixtures.createUser() });
  await waitUntilIdle(store);
  network.interceptRoute("GET /me", "no-response");
  const query = store.dispatch(getProfile.initiate(undefined, { forceRefetch: true }));
  await setAppState("active");

  await act(() => store.dispatch(signOut()).then(() => query));

  expect(getProfile.select()(store.getState()).status).toBe("uninitialized");
});
