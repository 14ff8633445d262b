import { screen, waitFor } from "@testing-library/react-native";

import { fillField } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

test("finds a guest by phone number without a connection", async () => {
  const eventFixture = await fixtures.createEventFixture();
  await fixtures.createConfirmedAttendee(eventFixture, { name: "Ana García" });
  await fixtures.createConfirmedAttendee(eventFixture, { name: "Seán O'Brien", phone: "+33612345678" });
  await renderApp({ user: fixtures.staff, path: `/manage/events/${eventFixture.event.id}/guest-list` });
  await screen.findByText("Ana García");
  await network.setOffline(true);

  await fillField("Name or booking number", "06 12 34 56 78");

  await waitFor(() => expect(screen.queryByText("Ana García")).toBeNull());
  expect(screen.getByText("Seán O'Brien")).toBeOnTheScreen();
});
