import { randomUUID } from "node:crypto";

import { requireData } from "@rueda/dev-api/client/ApiClient";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { parseBookingNumber } from "@rueda/shared/rules/nameSearch";
import { formatPaymentReference } from "@rueda/shared/rules/paymentReference";
import { fireEvent, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { createPickedFile } from "../support/fakeDeviceServices";
import { fillField, pressButton, pressText } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

const PATH = "/manage/bank-statements";

const getToday = async () => getLocalDate(await fixtures.getServerTime(), "Europe/Madrid");

/** One credit of €60 today for each description. */
async function buildStatement(descriptions) {
  const today = await getToday();
  return ["Fecha;Concepto;Importe", ...descriptions.map((text) => `${today};${text};60,00`)].join("\r\n");
}

async function openWaitingCredit(description) {
  await requireData(
    fixtures.staff.uploadFile("/bank-statements", await buildStatement([description]), "banco.csv")
  );
  await renderApp({ user: fixtures.staff, path: PATH });
}

async function createNamedBooking(name) {
  return (await fixtures.createBookingFixture({ attendee: await fixtures.createUser({ name }) })).booking;
}

const getPaidCents = async (booking) => (await fixtures.staff.getBooking(booking.id)).paidCents;

afterEach(async () => {
  for (const { id } of await requireData(fixtures.staff.get("/bank-credits"))) {
    await requireData(fixtures.staff.post(`/bank-credits/${id}/dismissal`, { reason: "ignored" }));
  }
});

test("confirms a suggestion with one tap", async () => {
  const booking = await createNamedBooking("Zoé Lemaire");
  await openWaitingCredit("TRANSFERENCIA DE LEMAIRE ZOE");

  await pressButton("Confirm");

  expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
  expect(await getPaidCents(booking)).toBe(6_000);
});

test("resolves a credit as Already recorded without paying it again", async () => {
  const booking = await createNamedBooking("Rosa Vidal");
  const payment = { id: randomUUID(), method: "bizum", amountCents: 6_000, receivedDate: await getToday() };
  await requireData(fixtures.staff.post(`/bookings/${booking.id}/bank-payments`, payment));
  await openWaitingCredit(booking.paymentReference);

  await pressButton("Already recorded");

  expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
  expect(await getPaidCents(booking)).toBe(6_000);
});

test("splits a credit between two bookings", async () => {
  const bookings = [await createNamedBooking("Olga Mir"), await createNamedBooking("Nil Ferrer")];
  await openWaitingCredit("ACADEMIA EL SOLAR");

  await pressButton("Assign or split");
  await pressButton(/Olga Mir/);
  await fillField(`Amount for ${bookings[0].reference}`, "45");
  await pressButton("Split with another booking");
  await pressButton(/Nil Ferrer/);
  await pressButton("Record 2 payments");

  expect(await screen.findByText("Payment recorded")).toBeOnTheScreen();
  expect(await Promise.all(bookings.map(getPaidCents))).toEqual([4_500, 1_500]);
});

test("undoes ignoring a credit", async () => {
  await openWaitingCredit("SUBVENCIÓN MUNICIPAL");
  await pressButton("Ignore");
  await screen.findByText("Nothing to review");

  await pressText("Done");
  await screen.findByText("Ignored");
  await fireEvent.press(screen.getAllByRole("button", { name: "Undo" })[0]);

  await screen.findByText("Moved to To review");
  expect(await requireData(fixtures.staff.get("/bank-credits"))).toMatchObject([
    { description: "SUBVENCIÓN MUNICIPAL" }
  ]);
});

test("names an old Excel file as the cause of a refusal", async () => {
  const { services } = await renderApp({ user: fixtures.staff, path: PATH });
  const content = Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0);
  services.documentPicker.pickDocument.mockResolvedValue(
    createPickedFile("banco.xls", "application/vnd.ms-excel", content)
  );

  await pressButton("Import a statement");

  expect(await screen.findByText(/This is an old Excel file \(\.xls\)/)).toBeOnTheScreen();
});

test("reconciles 200 referenced transfers in 4 taps from Manage", async () => {
  const { staff } = fixtures;
  const { event } = await fixtures.createEventFixture({ capacity: 200 });
  const names = range(200).map((index) => `Dancer ${index}`);
  await requireData(
    staff.uploadFile(`/events/${event.id}/bookings/import`, ["Name", ...names].join("\n"), "list.csv")
  );
  const listBookings = () => requireData(staff.get(`/events/${event.id}/bookings?limit=200`));
  const references = (await listBookings()).map(({ reference }) =>
    formatPaymentReference(parseBookingNumber(reference))
  );
  const file = createPickedFile("banco.csv", "text/csv", await buildStatement(references));
  const { services } = await renderApp({ user: staff, path: "/manage" });
  const picker = Promise.withResolvers<typeof file>();
  services.documentPicker.pickDocument.mockReturnValue(picker.promise);

  const taps = [
    () => pressButton(/Bank statements/),
    () => pressButton("Import a statement"),
    () => picker.resolve(file),
    () => pressButton("Import 200 transfers")
  ];
  for (const tap of taps) await tap();

  expect(await screen.findByText("200 transfers matched to their bookings")).toBeOnTheScreen();
  expect((await listBookings()).map((booking) => booking.outstandingCents)).toEqual(Array(200).fill(24_000));
});
