import { screen } from "@testing-library/react-native";

import { startRecorder } from "../journeys/recorder";
import { pressButton } from "../support/interactions";
import { network } from "../support/network";
import { queueCheckoutOutcome } from "../support/paymentSteps";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

const BUSY_MESSAGE = "Rueda is very busy. We'll keep trying for you.";

test("says that the server is busy and repeats the booking with the same id", async () => {
  const { event, roomOption } = await fixtures.createEventFixture();
  const user = await fixtures.createUser();
  const recorder = startRecorder();
  const { services, store } = await renderApp({
    user,
    path: `/events/${event.id}/book?roomOptionId=${roomOption.id}`
  });
  queueCheckoutOutcome(services, "succeed");
  const restoreRoute = network.interceptRoute("POST /bookings", {
    status: 503,
    body: { error: { code: "SERVER_BUSY", message: "the booking queue is full" } }
  });

  await pressButton(/^Book and pay/);
  await screen.findByText(BUSY_MESSAGE);
  restoreRoute();
  await pressButton("Done");

  const { writes } = await recorder.finishStep(store);
  const { data: bookings } = await user.get("/me/bookings");
  const sentIds = writes.flatMap(({ path, body }) => (path === "/bookings" ? body.id : []));
  expect(sentIds.length).toBeGreaterThan(1);
  expect([...new Set(sentIds)]).toEqual(bookings.map((booking) => booking.id));
  expect(screen.queryByText(BUSY_MESSAGE)).toBeNull();
});
