import { waitFor } from "@testing-library/react-native";

import { accountApi } from "../../src/api/accountApi";
import { eventsApi } from "../../src/api/eventsApi";
import { selectUser } from "../../src/store/accountSlice";
import { network } from "../support/network";
import { fixtures } from "../support/testApi";
import { openStore } from "../support/testStore";

const { getProfile, updateProfile } = accountApi.endpoints;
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
  const sendRequest = fetch;
  let update;
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockImplementation(async (url, init) => {
    fetchSpy.mockRestore();
    const staleResponse = await sendRequest(url, init);
    update = store.dispatch(updateProfile.initiate({ city: "Lyon" }));
    await update;
    return staleResponse;
  });

  await store.dispatch(getProfile.initiate());
  await update;

  expect(selectUser(store.getState()).city).toBe("Lyon");
});
