import { randomUUID } from "node:crypto";

import { requireData } from "@rueda/dev-api/client/ApiClient";
import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { fillField, pressButton, pressLabel } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { findTabBar } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

/** The event's collaborator has booked for Bea Soler. */
async function createStudentFixture(eventFields = {}) {
  const { collaborator, roomOption } = await fixtures.createEventFixture(eventFields);
  const attendee = { name: "Bea Soler", phone: "600 11 22 33" };
  const { id } = await requireData(
    collaborator.createBooking({ roomOptionId: roomOption.id, method: "cash", attendee })
  );
  const createLink = () => requireData(collaborator.post(`/bookings/${id}/access-links`));
  return { collaborator, bookingId: id, attendeePath: `/bookings/${id}/attendee`, createLink };
}

test("sends the link by WhatsApp in the attendee's language", async () => {
  const { collaborator, bookingId, attendeePath } = await createStudentFixture();
  await requireData(collaborator.patch(attendeePath, { language: "es" }));
  const { services } = await renderApp({ user: collaborator, path: `/bookings/${bookingId}` });

  await pressButton("Send link by WhatsApp");

  await waitFor(() => expect(services.links.openUrl).toHaveBeenCalled());
  const url = decodeURIComponent(services.links.openUrl.mock.lastCall[0]);
  expect(url).toMatch(/^https:\/\/wa.me\/34600112233\?text=¡Hola, Bea Soler!.*\nhttp\S+\/b\/[\w-]{19}\n/);
});

test("turns off the link", async () => {
  const { collaborator, bookingId, attendeePath, createLink } = await createStudentFixture();
  await createLink();
  await renderApp({ user: collaborator, path: `/bookings/${bookingId}` });

  await pressButton("Turn off the link");
  await pressButton("Turn off");

  expect(await screen.findByText("The link no longer works")).toBeOnTheScreen();
  expect((await requireData(collaborator.get(attendeePath))).linkCreatedAt).toBeNull();
});

test("corrects the contact details", async () => {
  const { collaborator, bookingId } = await createStudentFixture();
  await renderApp({ user: collaborator, path: `/bookings/${bookingId}` });

  await pressButton(/Name and contact details/);
  await fillField(/^Phone/, "");
  await fillField(/^E-mail/, "Bea@rueda.test");
  await pressButton("Save");

  expect(await screen.findByText("bea@rueda.test")).toBeOnTheScreen();
});

test("claims the booking of a link that was opened before signing up", async () => {
  const { bookingId, createLink } = await createStudentFixture({ conditions: "No refunds." });
  await renderApp({ path: `/b/${(await createLink()).code}` });

  await pressButton("Create an account");
  await fillField("Full name", "Beatriz Soler");
  await fillField("Phone", "600 11 22 33");
  await fillField("E-mail", `${bookingId}@rueda.test`);
  await fillField("Password", TEST_PASSWORD);
  await pressLabel(/^I accept/);
  await pressButton("Create account");
  await pressLabel("I accept the booking conditions");
  await pressButton("Add to my bookings");

  expect(await screen.findByText("The booking is yours")).toBeOnTheScreen();
  expect((await fixtures.staff.getBooking(bookingId)).attendeeName).toBe("Beatriz Soler");
});

test("finds the booking of a typed code after a wrong one", async () => {
  const { code } = await (await createStudentFixture()).createLink();
  await renderApp({ user: await fixtures.createUser(), path: "/claim" });
  await fillField("Code or link", "AAAA");
  await pressButton("Continue");
  await screen.findByText(/This code doesn't work/);

  await fillField("Code or link", code.toLowerCase());
  await pressButton("Continue");

  expect(await screen.findByText("Bea Soler")).toBeOnTheScreen();
});

test("opens a link while the app is running", async () => {
  const { code } = await (await createStudentFixture()).createLink();
  await renderApp({ user: await fixtures.createUser(), path: "/" });
  await findTabBar();

  await act(async () => router.navigate(`/b/${code}`));

  expect(await screen.findByText("Bea Soler")).toBeOnTheScreen();
});

test("accepts a transfer only with the booking conditions", async () => {
  const conditions = "No refunds.";
  const eventFixture = await fixtures.createEventFixture({ conditions });
  const { attendee, booking } = await fixtures.createBookingFixture({
    eventFixture,
    acceptedConditions: conditions
  });
  const recipient = await fixtures.createUser();
  await requireData(
    attendee.post(`/bookings/${booking.id}/transfers`, { id: randomUUID(), email: recipient.user.email })
  );
  await renderApp({ user: recipient, path: "/bookings" });
  await pressButton("Accept");
  await pressButton("Confirm");
  await screen.findByRole("alert");

  await pressLabel("I accept the booking conditions");
  await pressButton("Confirm");

  await waitFor(async () =>
    expect(await requireData(recipient.get("/me/transfers"))).toMatchObject([{ state: "accepted" }])
  );
});

test("tells a booker who deletes their account that the companion's booking stays", async () => {
  const eventFixture = await fixtures.createEventFixture();
  const companion = {
    id: randomUUID(),
    name: "Bea Soler",
    roomOptionId: eventFixture.roomOption.id,
    extras: []
  };
  const { attendee } = await fixtures.createBookingFixture({ eventFixture, companions: [companion] });
  await renderApp({ user: attendee, path: "/profile" });

  await pressButton(/Delete (my )?account/);

  expect(await screen.findByText(/The bookings you made for Bea Soler stay/)).toBeOnTheScreen();
});
