// Each test opens a screen, changes its data as another user and touches nothing on the phone.
import { requireData } from "@rueda/dev-api/client/ApiClient";
import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

const coordinates = { lat: 40.4066, lng: -3.6903 };

async function openScreen(user, path: string, initialText: string | RegExp) {
  const { store } = await renderApp({ user, path });
  await screen.findAllByText(initialText);
  await waitUntilIdle(store);
}

async function createHubFixture() {
  const eventFixture = await fixtures.createEventFixture();
  const { attendee } = await fixtures.createConfirmedAttendee(eventFixture, { listed: true });
  const { attendee: peer } = await fixtures.createConfirmedAttendee(eventFixture, { name: "Camille Roux" });
  const event = await fixtures.startEvent(eventFixture.event);
  return { attendee, peer, event, eventPath: `/events/${event.id}` };
}

describe("in the hub", () => {
  test("shows a bus stop's new time", async () => {
    const { attendee, eventPath } = await createHubFixture();
    const route = await requireData(fixtures.staff.post(`${eventPath}/bus-routes`, { name: "Return bus" }));
    const stop = { ...coordinates, name: "Hotel entrance", time: "2097-07-03T15:00:00Z" };
    const { id } = await requireData(fixtures.staff.post(`/bus-routes/${route.id}/stops`, stop));
    await openScreen(attendee, `${eventPath}/hub/bus`, "17:00");

    await requireData(fixtures.staff.put(`/bus-stops/${id}`, { ...stop, time: "2097-07-03T16:15:00Z" }));

    expect(await screen.findByText("18:15")).toBeOnTheScreen();
  });

  test("shows a session's new title", async () => {
    const { attendee, event, eventPath } = await createHubFixture();
    const [start, end] = [`${event.endDate}T16:00:00Z`, `${event.endDate}T17:00:00Z`];
    const session = { title: "Son básico", room: "Salón", start, end };
    const { id } = await requireData(fixtures.staff.post(`${eventPath}/programme`, session));
    await openScreen(attendee, `${eventPath}/hub/programme`, "Son básico");

    await requireData(fixtures.staff.put(`/programme-sessions/${id}`, { ...session, title: "Rumba" }));

    expect(await screen.findAllByText("Rumba")).not.toHaveLength(0);
  });

  test("shows a new venue point", async () => {
    const { attendee, eventPath } = await createHubFixture();
    const addPoint = (name) =>
      requireData(fixtures.staff.post(`${eventPath}/venue-points`, { ...coordinates, kind: "class", name }));
    await addPoint("Salón Habana");
    await openScreen(attendee, `${eventPath}/hub/map`, "Salón Habana");

    await addPoint("Salón Matanzas");

    expect(await screen.findByText("Salón Matanzas")).toBeOnTheScreen();
  });

  test("shows a dancer who joins the People list", async () => {
    const { attendee, peer, eventPath } = await createHubFixture();
    await openScreen(attendee, `${eventPath}/hub/people`, "Ana García");

    await requireData(peer.patch("/me", { listed: true }));

    expect(await screen.findByText("Camille Roux")).toBeOnTheScreen();
  });
});

test("shows the room number on the booking", async () => {
  const { attendee, booking } = await fixtures.createBookingFixture({ paidCents: 100 });
  await openScreen(attendee, `/bookings/${booking.id}`, "Confirmed");

  await requireData(fixtures.staff.put(`/bookings/${booking.id}/room-number`, { roomNumber: "214" }));

  expect(await screen.findByText("Room 214")).toBeOnTheScreen();
});

test("shows a new booking's value on the dashboard", async () => {
  const eventFixture = await fixtures.createEventFixture();
  await fixtures.createBookingFixture({ eventFixture });
  await openScreen(fixtures.staff, `/manage/events/${eventFixture.event.id}`, /of €300/);

  await fixtures.createBookingFixture({ eventFixture });

  expect(await screen.findByText(/of €600/)).toBeOnTheScreen();
});

test("shows a new booking on the Cash tab", async () => {
  const eventFixture = await fixtures.createEventFixture();
  const cashRequest = { eventFixture, method: "cash", collaboratorId: eventFixture.collaborator.id };
  await fixtures.createBookingFixture(cashRequest);
  await openScreen(eventFixture.collaborator, "/cash", "Ana García");

  await fixtures.createBookingFixture({
    ...cashRequest,
    attendee: await fixtures.createUser({ name: "Jonas Weber" })
  });

  expect(await screen.findByText("Jonas Weber")).toBeOnTheScreen();
});

test("shows a new crew duty", async () => {
  const { event } = await fixtures.createEventFixture();
  const user = await fixtures.createUser();
  await openScreen(user, "/", event.name);

  await requireData(fixtures.staff.put(`/events/${event.id}/crew/door/${user.id}`));

  expect(await screen.findByText("Scan at the door")).toBeOnTheScreen();
});

test("unlocks the chat when a webhook settles the first payment", async () => {
  const { attendee, booking, event } = await fixtures.createBookingFixture();
  const payment = await requireData(attendee.createCardPayment(booking.id, { amountCents: 100 }));
  await openScreen(attendee, `/events/${event.id}/chat?tab=event`, "This chat isn't open to you");

  await requireData(fixtures.anonymous.post(`/dev/payments/${payment.id}`, { outcome: "succeed" }));

  expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});
