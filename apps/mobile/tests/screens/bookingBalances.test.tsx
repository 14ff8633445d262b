import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import { fireEvent, screen } from "@testing-library/react-native";

import { viewControls } from "../support/fakeDeviceServices/fakeViews";
import { fillField, pressButton, pressText } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

describe("instalments", () => {
  afterEach(() => fixtures.setServerTime(new Date()));

  function createPlanFixture() {
    return fixtures.createBookingFixture({ totalCents: 43_000, instalmentCount: 4, paidCents: 12_750 });
  }

  test("Change booking previews the instalments", async () => {
    const { booking } = await createPlanFixture();
    await renderApp({ user: fixtures.staff, path: `/manage/bookings/${booking.id}/change` });

    await fillField("Discount", "35");

    expect(screen.getAllByRole("listitem").at(-1)).toHaveTextContent(/€72\.50/);
  });

  test("staff move a due date", async () => {
    const { attendee, booking } = await createPlanFixture();
    const dueDate = addDaysToDate(booking.instalments[1].dueDate, 10);
    await renderApp({ user: fixtures.staff, path: `/manage/bookings/${booking.id}` });

    await pressButton("Move a due date");
    await pressButton(/^New due date/);
    await viewControls.confirmDateTime(dueDate);
    await pressButton("Save");
    await screen.findAllByText("Due date moved");

    expect((await attendee.getBooking(booking.id)).instalments[1].dueDate).toBe(dueDate);
  });

  test("the Overdue list and My booking show the sum of two overdue instalments", async () => {
    await fixtures.setServerTime("2027-01-15T11:00:00Z");
    const { attendee, booking, event } = await createPlanFixture();
    await fixtures.setServerTime("2027-03-20T11:00:00Z");

    await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}/bookings?filter=overdue` });
    expect(await screen.findByText("€195 overdue · 33 days late")).toBeOnTheScreen();

    await renderApp({ user: attendee, path: `/bookings/${booking.id}` });
    expect(await screen.findByText("€195 overdue · 33 days late")).toBeOnTheScreen();
  });
});

test("a cash dancer chooses another collaborator and writes to them on WhatsApp", async () => {
  const eventFixture = await fixtures.createEventFixture();
  const marta = await fixtures.createUser({
    name: "Marta Ruiz",
    city: "Málaga",
    phone: "+34600111003",
    role: "collaborator"
  });
  await fixtures.staff.put(`/events/${eventFixture.event.id}/collaborators/${marta.id}`);
  const { attendee, booking } = await fixtures.createBookingFixture({
    eventFixture,
    method: "cash",
    collaboratorId: eventFixture.collaborator.id
  });
  const { services } = await renderApp({ user: attendee, path: `/bookings/${booking.id}` });

  await pressButton("Choose someone else");
  await pressText("Málaga");
  await pressButton("Save");
  await pressButton("WhatsApp Marta Ruiz");

  expect(services.links.openUrl).toHaveBeenCalledWith("https://wa.me/34600111003");
});

test("staff release all unpaid bookings but one", async () => {
  const eventFixture = await fixtures.createEventFixture();
  for (const name of ["Bot One", "Bot Two", "Bea Soler"]) {
    await fixtures.createBookingFixture({ eventFixture, attendee: await fixtures.createUser({ name }) });
  }
  await renderApp({ user: fixtures.staff, path: `/manage/events/${eventFixture.event.id}/bookings` });

  await pressButton("Release unpaid bookings");
  await pressText("Select all (3)");
  await fireEvent.press(screen.getByRole("checkbox", { name: /Bea Soler/, checked: true }));
  await pressButton("Release 2 bookings");
  await pressButton("Release now");
  await screen.findByText("2 bookings released");

  const { data } = await fixtures.staff.get(`/events/${eventFixture.event.id}/bookings?filter=active`);
  expect(data).toMatchObject([{ name: "Bea Soler" }]);
});
