import assert from "node:assert/strict";
import { test } from "node:test";

import { xor } from "es-toolkit";
import { strFromU8, unzipSync } from "fflate";
import sharp from "sharp";

import {
  exportSections,
  omittedColumns
} from "../../src/modules/dataExport/infrastructure/exportSections.ts";
import {
  createBookingFixture,
  createConfirmedAttendee,
  createUser,
  database,
  requireData
} from "../support/harness.ts";
import { addProfilePhoto } from "./accountFixtures.ts";

const STAFF_ACTION = "names who handled another person's record";

/** The columns that reference a user or a booking and select no exported row, each with its reason. */
const exemptColumns = {
  "bank_credits.imported_by": STAFF_ACTION,
  "blocks.blocked_id": "would reveal who has blocked the user",
  "boardings.scanner_id": STAFF_ACTION,
  "booking_history.actor_id": STAFF_ACTION,
  "booking_notes.booking_id": "is a private note of the staff",
  "booking_transfers.booking_id": "transfers are exported to their two parties",
  "bookings.booked_by": STAFF_ACTION,
  "bookings.collaborator_id": STAFF_ACTION,
  "bookings.referrer_id": STAFF_ACTION,
  "cash_handovers.received_by": STAFF_ACTION,
  "cash_handovers.voided_by": STAFF_ACTION,
  "imported_rows.booking_id": "holds only hashes that recognise a row of an import file",
  "password_resets.user_id": "holds only the hash of a credential",
  "access_links.booking_id": "holds only the hash of a secret",
  "payments.booking_id": "payments are exported to their payer",
  "payments.collected_by": STAFF_ACTION,
  "payments.recorded_by": STAFF_ACTION,
  "receipts.collector_id": STAFF_ACTION,
  "refunds.booking_id": "refunds are exported to their recipient",
  "refunds.recorded_by": STAFF_ACTION,
  "replaced_codes.holder_id": "holds only the hash of a credential",
  "scans.scanner_id": STAFF_ACTION
};

/** Includes the columns that are named like a user reference but have no foreign key. */
async function listReferencingColumns() {
  const { rows } = await database.execute(`
    select relname || '.' || attname as name
    from pg_attribute join pg_class on pg_class.oid = attrelid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and atttypid = 'uuid'::regtype and (
      attname ~ '((er|or|ee|ent)_id|_by)$' and attname !~ '(event|announcement|payment)_id$'
      or exists (
        select from pg_constraint
        where conrelid = attrelid and attnum = any(conkey) and confrelid in ('users'::regclass, 'bookings'::regclass)
      )
    )`);
  return ["users.id", ...rows.map(({ name }) => name)];
}

function listSelectingColumns({ table, userColumns = [], column, parent }) {
  const columns = parent === exportSections.bookings ? [column] : userColumns;
  return columns.map((name) => `${table}.${name}`);
}

async function downloadExport(user) {
  const response = await user.fetchResponse("GET", "/me/data-export");
  const files = unzipSync(await response.bytes());
  const json = strFromU8(files["data.json"]);
  return { files, json, records: JSON.parse(json) };
}

test("exports or exempts every column that references a user or a booking", async () => {
  const coveredColumns = [
    ...Object.values(exportSections).flatMap(listSelectingColumns),
    ...Object.keys(exemptColumns)
  ];

  assert.deepEqual(xor(await listReferencingColumns(), coveredColumns), []);
});

test("omits every column of an exported table that is named like a credential", async () => {
  const { rows } = await database.$client.query(
    `select table_name, column_name from information_schema.columns
     where table_schema = 'public' and table_name = any($1) and column_name ~ 'hash|token|secret'
       and column_name <> all($2)`,
    [Object.values(exportSections).map(({ table }) => table), omittedColumns]
  );

  assert.deepEqual(rows, []);
});

test("contains the profile, the booking with its event, and the payment with its receipt", async () => {
  const { attendee, booking, event } = await createBookingFixture({ paidCents: 10_000 });

  const { records } = await downloadExport(attendee);

  assert.partialDeepStrictEqual(records, {
    account: [attendee.user],
    bookings: [{ id: booking.id, paidCents: 10_000 }],
    instalments: [{ bookingId: booking.id }],
    payments: [{ amountCents: 10_000 }],
    receipts: [{ payerName: "Ana García" }],
    events: [{ id: event.id, name: event.name }]
  });
});

test("contains neither the QR token nor the password hash", async () => {
  const { attendee, booking } = await createBookingFixture();

  assert.doesNotMatch((await downloadExport(attendee)).json, new RegExp(`${booking.qrToken}|argon2`));
});

test("contains nothing of another attendee, even one who has blocked the user", async () => {
  const fixture = await createBookingFixture({ paidCents: 100 });
  const other = await createConfirmedAttendee(fixture, { name: "Lucía Oculta" });
  await requireData(other.attendee.put(`/me/blocks/${fixture.attendee.id}`));

  const { json } = await downloadExport(fixture.attendee);

  assert.doesNotMatch(json, new RegExp(`Oculta|${other.attendee.id}|${other.booking.id}`));
});

test("contains each photo as a JPEG file", async () => {
  const user = await createUser();
  const photoUrl = await addProfilePhoto(user);

  const { files } = await downloadExport(user);

  assert.equal((await sharp(files[`${photoUrl.slice(1)}.jpg`]).metadata()).format, "jpeg");
});
