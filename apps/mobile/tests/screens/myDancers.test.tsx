import { requireData } from "@rueda/dev-api/client/ApiClient";
import { fireEvent, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { randomUUID } from "node:crypto";

import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

/** Opens the Cash tab of a teacher. Each of `attendees` owes €300 in three instalments. */
async function openCashTab(attendees) {
  const { event, collaborator, roomOption } = await fixtures.createEventFixture();
  const bookings = [];
  for (const attendee of attendees) {
    const request = { roomOptionId: roomOption.id, method: "cash", instalmentCount: 3, attendee };
    bookings.push(await requireData(collaborator.createBooking(request)));
  }
  const { services } = await renderApp({ user: collaborator, path: "/cash" });
  return { event, collaborator, bookings, services };
}

async function getHeldCents({ event, collaborator }) {
  return (await requireData(collaborator.get(`/events/${event.id}/cash-accounts/${collaborator.id}`)))
    .heldCents;
}

test("writes the WhatsApp reminder in the dancer's language", async () => {
  const { services } = await openCashTab([{ name: "Jonas Weber", phone: "+4915112345678", language: "de" }]);
  await pressButton(/My dancers/);

  await pressButton("Remind Jonas Weber on WhatsApp");

  expect(decodeURIComponent(services.links.openUrl.mock.lastCall[0])).toMatch(
    /^https:\/\/wa.me\/4915112345678\?text=Hallo Jonas! Deine nächste Rate für Cádiz Salsa Weekend beträgt 100\s€/
  );
});

test("records the instalments of 15 students, ticked one by one, within 20 taps", async () => {
  const students = range(15).map((index) => ({ name: `Student ${index + 10}` }));
  const teacher = await openCashTab(students);
  const pressSpy = jest.spyOn(fireEvent, "press");

  await pressButton("Record instalments");
  await screen.findByText("Tick everyone");
  for (const { name } of students) await pressText(name);
  await pressButton("Record €1,500.00");
  await pressButton("Confirm €1,500.00");
  await screen.findByText("15 payments recorded: €1,500.00");
  await pressButton("Done");

  expect(pressSpy.mock.calls.length).toBeLessThanOrEqual(20);
  expect(await getHeldCents(teacher)).toBe(150_000);
  pressSpy.mockRestore();
});

test("records a changed amount", async () => {
  const teacher = await openCashTab([{ name: "Alba" }]);
  await pressButton("Record instalments");

  await pressButton(/change the amount for Alba/);
  await fillField("Cash received", "40");
  await pressButton("Continue");
  await pressButton("Record €40.00");
  await pressButton("Confirm €40.00");

  await screen.findByText(/^Receipt /);
  expect(await getHeldCents(teacher)).toBe(4_000);
});

test("shows each outcome when one balance changes after its row was ticked", async () => {
  const { collaborator, bookings } = await openCashTab([{ name: "Alba" }, { name: "Berta" }]);
  await pressButton("Record instalments");
  await pressButton("Tick everyone");
  await requireData(
    collaborator.createCashPayment(bookings[0].id, { id: randomUUID(), amountCents: 10_000 })
  );

  await pressButton("Record €200.00");
  await pressButton("Confirm €200.00");

  await screen.findByText("1 payment not recorded: €100.00");
  expect(screen.getByRole("checkbox", { name: /Alba/ })).toHaveTextContent(/changed from €300.00 to €200.00/);
  expect(screen.getByRole("checkbox", { name: /Berta/ })).toHaveTextContent(/Receipt /);
});

test("records each payment once when it is sent again after a lost response", async () => {
  const teacher = await openCashTab([{ name: "Alba" }, { name: "Berta" }]);
  const restoreRoute = network.interceptRoute(
    `POST /events/${teacher.event.id}/cash-payment-batches`,
    "drop-response"
  );
  await pressButton("Record instalments");
  await pressButton("Tick everyone");
  await pressButton("Record €200.00");
  await pressButton("Confirm €200.00");
  await screen.findAllByText("Not confirmed yet");
  restoreRoute();

  await pressButton("Send again");

  await screen.findByText("2 payments recorded: €200.00");
  expect(await getHeldCents(teacher)).toBe(20_000);
});
