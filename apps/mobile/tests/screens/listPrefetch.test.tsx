import { requireData } from "@rueda/dev-api/client/ApiClient";
import { waitFor } from "@testing-library/react-native";
import { range, uniq } from "es-toolkit";

import { baseApi } from "../../src/api/client/baseApi";
import { MAX_STORED_LIST_COUNT } from "../../src/store/checkIn/listLimits";
import { createDoorFixture, openScanner } from "../support/doorSteps";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

async function createRunningEvent() {
  const fixture = await createDoorFixture();
  await fixtures.startEvent(fixture.event);
  return fixture;
}

function countDownloadedLists() {
  return uniq(network.requests.filter((route) => route.endsWith("/guests"))).length;
}

test("staff with many running events download no guest list that would evict the open scanner's", async () => {
  await Promise.all(range(MAX_STORED_LIST_COUNT).map(createRunningEvent));
  const doorCrew = await fixtures.createUser({ role: "staff" });

  const { store } = await openScanner({ ...(await createDoorFixture()), doorCrew });
  await waitFor(() => expect(countDownloadedLists()).toBeGreaterThan(1));
  await waitFor(() => expect(store.dispatch(baseApi.util.getRunningQueriesThunk())).toEqual([]));

  expect(countDownloadedLists()).toBe(MAX_STORED_LIST_COUNT);
});

test("staff with many running events download the guest list of the door that they are assigned to", async () => {
  const eventFixtures = await Promise.all(range(MAX_STORED_LIST_COUNT).map(createRunningEvent));
  // Events with the same dates are listed in id order.
  const eventId = eventFixtures
    .map(({ event }) => event.id)
    .sort()
    .at(-1);
  const user = await fixtures.createUser({ role: "staff" });
  await requireData(fixtures.staff.put(`/events/${eventId}/crew/door/${user.id}`));

  const { store } = await renderApp({ user });
  await waitFor(() => expect(countDownloadedLists()).toBeGreaterThan(1));
  await waitFor(() => expect(store.dispatch(baseApi.util.getRunningQueriesThunk())).toEqual([]));

  const middlewareState = store.dispatch(baseApi.util.getMiddlewareState());
  expect(middlewareState.getSubscriptionCount(`downloadGuestList("${eventId}")`)).toBe(1);
});
