import assert from "node:assert/strict";
import { test } from "node:test";

import { desc, eq, sql } from "drizzle-orm";

import { selectJsonObject, selectJsonRow, selectJsonRows } from "../../src/database/jsonRows.ts";
import { bookings, instalments } from "../../src/modules/bookings/infrastructure/tables.ts";
import { events } from "../../src/modules/events/index.ts";
import { payments } from "../../src/modules/payments/infrastructure/tables.ts";
import { createBookingFixture, database } from "../support/harness.ts";

const { booking } = await createBookingFixture({ paidCents: 100 });

for (const [name, table] of Object.entries({ bookings, events, payments })) {
  test(`selectJsonRow returns the same row of ${name} as a plain select`, async () => {
    const [expectedRow] = await database.select().from(table);

    const [{ row }] = await database.select({ row: selectJsonRow(table) }).from(table);

    assert.deepEqual(row, expectedRow);
  });
}

test("selectJsonObject returns the same values as a plain select", async () => {
  const columns = { id: bookings.id, nextDueDate: bookings.nextDueDate, prices: bookings.earlierRoomPrices };
  const [expectedValues] = await database.select(columns).from(bookings);

  const [{ values }] = await database.select({ values: selectJsonObject(columns) }).from(bookings);

  assert.deepEqual(values, expectedValues);
});

async function selectAsColumn(query) {
  const [{ rows }] = await database.select({ rows: selectJsonRows(query) }).from(bookings);
  return rows;
}

test("selectJsonRows returns the rows of its query, in order", async () => {
  const query = database
    .select()
    .from(instalments)
    .where(eq(instalments.bookingId, booking.id))
    .orderBy(desc(instalments.index));

  assert.deepEqual(await selectAsColumn(query), await query);
});

test("selectJsonRows returns an empty array when no row matches", async () => {
  const query = database
    .select()
    .from(instalments)
    .where(sql`false`);

  assert.deepEqual(await selectAsColumn(query), []);
});
