import assert from "node:assert/strict";
import { test } from "node:test";

import { exportTableNames } from "@rueda/shared/schemas/exports";

import { createBookingFixture, createEventFixture, createUser } from "../support/harness.ts";
import { fetchExport, readCsvExport, readXlsxExport } from "./exportFiles.ts";

const csvFieldsByName = {
  'Muñoz, "Pepe"': '"Muñoz, ""Pepe"""',
  "=1+1": `"'=1+1"`,
  "@SUM(A1)": `"'@SUM(A1)"`,
  "<b>Ana</b> & Co": "<b>Ana</b> & Co"
};

for (const [name, expectedField] of Object.entries(csvFieldsByName)) {
  test(`writes the name ${JSON.stringify(name)} as an intact XLSX text cell`, async () => {
    const { event } = await createBookingFixture({ attendee: await createUser({ name }) });

    const [row] = await readXlsxExport(event, "bookings");

    assert.equal(row.Name, name);
  });

  test(`writes the name ${JSON.stringify(name)} as an inert CSV field`, async () => {
    const { event, booking } = await createBookingFixture({ attendee: await createUser({ name }) });

    const text = await (await fetchExport(event, "bookings.csv")).text();

    assert.ok(text.includes(`\r\n${booking.reference},${expectedField},`), text);
  });
}

test("escapes a formula that contains a line break in CSV", async () => {
  const { event } = await createBookingFixture({ attendee: await createUser({ city: "=1+1\nCádiz" }) });

  const [row] = await readCsvExport(event, "bookings");

  assert.equal(row.city, "'=1+1\nCádiz");
});

for (const table of exportTableNames) {
  test(`writes only the header of an empty ${table} table`, async () => {
    const { event } = await createEventFixture();

    assert.match(await (await fetchExport(event, `${table}.csv`)).text(), /^\w+(,\w+)+$/);
    assert.deepEqual(await readXlsxExport(event, table), []);
  });
}

test("writes an amount as an XLSX number in euros", async () => {
  const { event } = await createBookingFixture({ totalCents: 125_050 });

  const [row] = await readXlsxExport(event, "bookings");

  assert.equal(row.Total, 1250.5);
});

test("writes a due date as an XLSX date", async () => {
  const { event } = await createBookingFixture();

  const [row] = await readXlsxExport(event, "bookings");

  assert.deepEqual(row["Next due date"], new Date("2027-01-15"));
});

test("writes an instant as an XLSX date in the event's time zone", async () => {
  const { event } = await createBookingFixture();

  const [row] = await readXlsxExport(event, "bookings");

  assert.deepEqual(row.Booked, new Date("2027-01-15T12:00Z"));
});

test("writes an instant to CSV with the event's UTC offset", async () => {
  const { event } = await createBookingFixture();

  const [row] = await readCsvExport(event, "bookings");

  assert.match(row.bookedAt, /^2027-01-15T12:\d\d:\d\d\+01:00$/);
});

test("translates XLSX headers and terms into the staff member's language", async () => {
  const { event } = await createBookingFixture();
  const spanishStaff = await createUser({ role: "staff", language: "es" });

  const [row] = await readXlsxExport(event, "bookings", spanishStaff);

  assert.partialDeepStrictEqual(row, { Estado: "Pendiente", Alojamiento: "Individual" });
});

test("starts a CSV file with the UTF-8 byte order mark", async () => {
  const { event } = await createEventFixture();

  const content = await (await fetchExport(event, "bookings.csv")).bytes();

  assert.deepEqual([...content.slice(0, 3)], [0xef, 0xbb, 0xbf]);
});

for (const [name, expectedFileName] of [
  ['¡Cádiz "2027"\r\n../💃', "cadiz-2027-bookings.csv"],
  ["Сальса", "bookings.csv"]
]) {
  test(`derives a safe file name from the event name ${JSON.stringify(name)}`, async () => {
    const { event } = await createEventFixture({ name });

    const { headers } = await fetchExport(event, "bookings.csv");

    assert.equal(headers.get("content-disposition"), `attachment; filename="${expectedFileName}"`);
  });
}

test("refuses an export to a collaborator of the event", async () => {
  const { event, collaborator } = await createEventFixture();

  const response = await fetchExport(event, "bookings.csv", collaborator);

  assert.equal(response.status, 403);
});
