import { screen } from "@testing-library/react-native";

import { pressButton, setSwitch } from "../support/interactions";
import { network } from "../support/network";
import { createProgrammeFixture, sonClass } from "../support/programmeFixture";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

async function saveEntries({ calendar }) {
  await pressButton("Save to my calendar");
  await screen.findByText("Saved to your calendar");
  return calendar.replaceEntries.mock.lastCall[1];
}

/** Opens the calendar sheet of a booking with three €100 instalments, of which €150 is paid. */
async function openBookingCalendar() {
  await fixtures.setServerTime("2027-03-01T11:00Z");
  const fixture = await fixtures.createBookingFixture({
    totalCents: 30_000,
    instalmentCount: 3,
    paidCents: 15_000
  });
  const { services } = await renderApp({ user: fixture.attendee, path: `/bookings/${fixture.booking.id}` });
  await pressButton("Add to calendar");
  return { ...fixture, services };
}

test("saves the event and the unpaid due dates from My booking", async () => {
  const { event, services } = await openBookingCalendar();

  expect(await saveEntries(services)).toMatchObject([
    { key: "event", title: event.name, start: event.startDate },
    { key: "instalment-1", title: `Pay €50.00 · ${event.name}`, start: "2027-04-01" },
    { key: "instalment-2", title: `Pay €100.00 · ${event.name}`, start: "2027-05-01" }
  ]);
});

test("omits the due dates when they are switched off", async () => {
  const { event, services } = await openBookingCalendar();

  await setSwitch("2 due dates", false);

  expect(await saveEntries(services)).toMatchObject([{ title: event.name }]);
});

test("saves the favourite sessions from the Programme while offline", async () => {
  const { sessions, openProgramme } = await createProgrammeFixture([
    sonClass,
    { ...sonClass, title: "Rumba", room: "Patio" }
  ]);
  const { services } = await openProgramme();
  await pressButton("Favourite: Son");
  await network.setOffline(true);

  await pressButton("Add to calendar");

  const entries = await saveEntries(services);
  expect(entries.filter(({ key }) => key.startsWith("session-"))).toMatchObject([
    { key: `session-${sessions[0].id}`, title: "Son", start: "2027-04-03T08:00:00.000Z" }
  ]);
});

test("offers Settings when the calendar permission is denied", async () => {
  const { services } = await openBookingCalendar();
  services.calendar.replaceEntries.mockResolvedValue("permission_denied");

  await pressButton("Save to my calendar");
  await pressButton("Open Settings");

  expect(services.links.openSettings).toHaveBeenCalledTimes(1);
});
