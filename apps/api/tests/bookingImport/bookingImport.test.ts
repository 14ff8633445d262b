import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { sumBy } from "es-toolkit";
import iconv from "iconv-lite";

import {
  advanceClock,
  createBookingFixture,
  createEventFixture,
  createUser,
  database,
  getEvent,
  requireData,
  runConcurrently,
  runJob,
  staff
} from "../support/harness.ts";

const HEADER =
  "Nombre;Apellidos;Móvil;Correo;Habitación;Comparte con;Precio;Pagado;Colaborador;Observaciones";
const seasonLines = [
  "Eva;Peña Ruiz;600 00 00 01;Eva@Example.com ;Doble;Óscar Gil;179 €;60,50;Yoel;",
  "Óscar;Gil;+34600000002;;doble ;Eva Peña;179,00;179;;Celíaco",
  "Eva;Peña Ruiz;600000003;;INDIVIDUAL;;349;;;",
  "Léa;Roux;0033 6 00 00 00 04;;Pase;;0;-;;Artista"
];

function createSeasonEvent(capacity = 10) {
  const pricesByType = { single: 30_000, shared_double: 20_000, pass: 9_000 };
  const roomOptions = Object.entries(pricesByType).map(([type, priceCents]) => ({
    type,
    priceCents,
    capacity
  }));
  return createEventFixture({ roomOptions });
}

/** Uploads `lines` as Spanish Excel saves them, between a title and a total. */
function uploadLines(event, lines, query = {}, route = "import") {
  const text = ["RESERVAS 2027;;;;;;;;;", HEADER, ...lines, "TOTAL;;;;;;707;239,50;;"].join("\r\n");
  const path = `/events/${event.id}/bookings/${route}?${new URLSearchParams(query)}`;
  return staff.uploadFile(path, iconv.encode(text, "windows-1252"), "reservas.csv");
}

const loadBookings = (rows) => Promise.all(rows.map((row) => staff.getBooking(row.bookingId)));

async function importSeason() {
  const fixture = await createSeasonEvent();
  const rows = await requireData(uploadLines(fixture.event, seasonLines));
  return { ...fixture, rows, bookings: await loadBookings(rows) };
}

async function countBookedBeds(event) {
  return sumBy((await getEvent(event.id)).roomOptions, (option) => option.booked);
}

describe("a first import", () => {
  test("books each row at its agreed price, with what it has paid", async () => {
    const { bookings, collaborator } = await importSeason();

    assert.partialDeepStrictEqual(bookings, [
      {
        attendeeName: "Eva Peña Ruiz",
        roomPriceCents: 17_900,
        paidCents: 6_050,
        status: "confirmed",
        collaboratorId: collaborator.id
      },
      { attendeeName: "Óscar Gil", roomPriceCents: 17_900, paidCents: 17_900, status: "paid" },
      { attendeeName: "Eva Peña Ruiz", roomPriceCents: 34_900, paidCents: 0, status: "pending" },
      { attendeeName: "Léa Roux", roomPriceCents: 0, paidCents: 0, status: "paid" }
    ]);
  });

  test("makes the rest due on lastDueDate", async () => {
    const { bookings, event } = await importSeason();

    assert.deepEqual(
      bookings[0].instalments.map(({ dueDate }) => dueDate),
      [event.lastDueDate]
    );
  });

  test("pairs roommates", async () => {
    const { bookings } = await importSeason();

    const room = await requireData(staff.get(`/bookings/${bookings[0].id}/room-assignment`));

    assert.equal(room.roommateName, "Óscar Gil");
  });

  test("stores the note as a staff note", async () => {
    const { bookings } = await importSeason();

    assert.equal((await requireData(staff.get(`/bookings/${bookings[1].id}/note`))).text, "Celíaco");
  });

  test("creates no receipt, cash entry, notification or e-mail", async () => {
    const countEffects = async () =>
      (
        await database.execute(`select
          (select count(*) from receipts) as receipts,
          (select count(collected_by) from payments) as cash_entries,
          (select count(*) from notifications) as notifications,
          (select count(*) from pgboss.job where name like 'deliver-%') as deliveries`)
      ).rows;
    const { event } = await createSeasonEvent();
    const expectedCounts = await countEffects();

    await requireData(uploadLines(event, seasonLines));

    assert.deepEqual(await countEffects(), expectedCounts);
  });

  test("expires no booking, even after its opening balance is voided", async () => {
    const { bookings, event } = await importSeason();
    const [openingBalance] = await requireData(staff.get(`/bookings/${bookings[0].id}/payments`));
    await requireData(staff.post(`/payments/${openingBalance.id}/void`, { note: "Never paid" }));

    advanceClock({ days: 20 });
    await runJob("expire-bookings");

    assert.equal(await countBookedBeds(event), 4);
    assert.partialDeepStrictEqual(await staff.getBooking(bookings[0].id), { paidCents: 0, expiresAt: null });
  });

  test("stores nothing for dryRun", async () => {
    const { event } = await createSeasonEvent();

    assert.equal((await requireData(uploadLines(event, seasonLines, { dryRun: true }))).length, 4);
    assert.equal(await countBookedBeds(event), 0);
  });

  const refusals = [
    ["ROOM_FULL", "Pau;Soler;;;Doble;;;;;"],
    ["IMPORT_ROWS_INVALID", "Pau;Soler;;;Pase;;gratis;;;"],
    ["IMPORT_VALUES_UNMAPPED", "Pau;Soler;;;Suite;;;;;"]
  ];
  for (const [expectedCode, line] of refusals) {
    test(`books no row when one causes ${expectedCode}`, async () => {
      const { event } = await createSeasonEvent(2);

      assert.equal((await uploadLines(event, [...seasonLines, line])).error.code, expectedCode);
      assert.equal(await countBookedBeds(event), 0);
    });
  }

  test("books one of two files that compete for the last beds", async () => {
    const { event } = await createSeasonEvent(3);

    const responses = await runConcurrently(2, (index) =>
      uploadLines(event, [`Pau;Soler ${index};;;Doble;;;50;;`, `Noa;Paz ${index};;;Doble;;;50;;`])
    );

    assert.deepEqual(
      responses.flatMap(({ error }) => error?.code ?? []),
      ["ROOM_FULL"]
    );
    assert.equal(await countBookedBeds(event), 2);
  });

  test("rejects the version of a preview whose price has changed", async () => {
    const { event, roomOption } = await createSeasonEvent();
    const lines = ["Pau;Soler;;;Individual;;;;;"];
    const { version } = await requireData(uploadLines(event, lines, {}, "import-preview"));
    await requireData(staff.patch(`/room-options/${roomOption.id}`, { priceCents: 31_000 }));

    assert.equal(
      (await uploadLines(event, lines, { expectedVersion: version })).error.code,
      "VERSION_CONFLICT"
    );
  });

  test("does not book a dancer again who has booked in the app", async () => {
    const eventFixture = await createSeasonEvent();
    const attendee = await createUser({ name: "Óscar Gil", phone: "600000002" });
    const { booking } = await createBookingFixture({ eventFixture, attendee });

    const rows = await requireData(uploadLines(eventFixture.event, seasonLines));

    assert.partialDeepStrictEqual(rows[1], { state: "existing", bookingId: booking.id });
  });
});

describe("a second import", () => {
  test("changes no claimed or cancelled booking", async () => {
    const { event, rows } = await importSeason();
    const { code } = await requireData(staff.post(`/bookings/${rows[0].bookingId}/access-links`));
    await requireData((await createUser({ name: "Evita" })).post("/me/booking-claims", { code }));
    await requireData(staff.post(`/bookings/${rows[2].bookingId}/cancellation`));
    const expectedBookings = await loadBookings(rows);

    const secondRows = await requireData(uploadLines(event, seasonLines));

    assert.deepEqual(await loadBookings(secondRows), expectedBookings);
  });

  test("books only the added row of a reordered file with an edited amount", async () => {
    const { event, bookings } = await importSeason();
    const editedLines = seasonLines.map((line) => line.replace("60,50", "120")).toReversed();

    const [addedRow, ...knownRows] = await requireData(
      uploadLines(event, ["Pau;Soler;;;Pase;;;;;", ...editedLines])
    );

    assert.equal(addedRow.state, "new");
    assert.deepEqual(await loadBookings(knownRows), bookings.toReversed());
  });

  test("books each row once when it runs beside the first", async () => {
    const { event } = await createSeasonEvent();

    await runConcurrently(3, () => requireData(uploadLines(event, seasonLines)));

    assert.equal(await countBookedBeds(event), 4);
  });

  test("remembers the mapped values", async () => {
    const { event, roomOption, collaborator } = await createSeasonEvent();
    await requireData(
      uploadLines(event, ["Pau;Soler;;;Suite;;;;El Cubano;"], {
        optionMapping: JSON.stringify({ suite: roomOption.id, baja: null }),
        collaboratorMapping: JSON.stringify({ "el cubano": collaborator.id })
      })
    );

    const rows = await requireData(
      uploadLines(event, ["Noa;Paz;;;SUITE;;;;el cubano;", "Leo;Mas;;;Baja;;;;;"])
    );

    assert.partialDeepStrictEqual(rows, [
      { state: "new", roomOptionId: roomOption.id, collaboratorId: collaborator.id },
      { state: "skipped", bookingId: null }
    ]);
  });
});
