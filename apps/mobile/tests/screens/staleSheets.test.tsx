import { requireData } from "@rueda/dev-api/client/ApiClient";
import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressText, setSwitch } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { renderWithoutSignals } from "../support/renderWithoutSignals";
import { fixtures } from "../support/testApi";

test("cancelling a booking that was just paid asks again", async () => {
  const { booking, collaborator } = await fixtures.createBookingFixture();
  await renderWithoutSignals(fixtures.staff, `/manage/bookings/${booking.id}`);
  await pressButton("Cancel booking");
  await requireData(collaborator.createCashPayment(booking.id, { amountCents: 10_000 }));

  await pressButton("Cancel the booking");

  expect(await screen.findByText(/changed from €300.00 to €200.00/)).toBeOnTheScreen();
});

test("deleting a venue point that was just renamed asks again with its new name", async () => {
  const { event } = await fixtures.createEventFixture();
  const fields = { name: "Pool", kind: "class", lat: 40.4066, lng: -3.6903 };
  const { id } = await requireData(fixtures.staff.post(`/events/${event.id}/venue-points`, fields));
  await renderWithoutSignals(fixtures.staff, `/manage/events/${event.id}/venue`);
  await pressText("Pool");
  await pressButton("Delete place");
  await requireData(fixtures.staff.put(`/venue-points/${id}`, { ...fields, name: "Main hall" }));

  await pressButton("Delete");
  await screen.findByText(/Someone changed this/);
  await screen.findByText(/Delete.*Main hall/);
  await pressButton("Delete");

  expect(await screen.findByText("No places yet")).toBeOnTheScreen();
});

test("an error stays visible when the refetch removes its sheet", async () => {
  const eventFixture = await fixtures.createEventFixture();
  const { attendee, booking } = await fixtures.createBookingFixture({
    eventFixture,
    method: "cash",
    collaboratorId: eventFixture.collaborator.id
  });
  await renderWithoutSignals(attendee, `/bookings/${booking.id}`);
  await pressButton("Choose someone else");
  await screen.findByRole("radio");
  await requireData(fixtures.staff.post(`/bookings/${booking.id}/cancellation`));

  await pressButton("Save");
  await waitFor(() => expect(screen.queryByRole("button", { name: "Save" })).toBeNull());

  expect(await screen.findByText("This booking was cancelled or has expired.")).toBeOnTheScreen();
});

test("staff include a booking that is reported as paid in a release", async () => {
  await requireData(fixtures.staff.patch("/organiser-settings", { bizumPhone: "+34600111222" }));
  const { attendee, booking, event } = await fixtures.createBookingFixture({ method: "bizum" });
  await requireData(attendee.post(`/bookings/${booking.id}/payment-report`));
  await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}/bookings` });

  await pressButton("Release unpaid bookings");
  await pressText(/Said they've paid/);
  await pressButton("Release 1 booking");
  await setSwitch("Also release those who say they've paid (1)", true);
  await pressButton("Release now");

  expect(await screen.findByText("1 booking released")).toBeOnTheScreen();
});
