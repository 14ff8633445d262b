import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { createEventFixture, requireData, staff } from "../support/harness.ts";

const session = { title: "Son", room: "Hall", start: "2027-04-03T10:00:00Z", end: "2027-04-03T11:00:00Z" };
const point = { name: "Pool", kind: "class", lat: 40.4066, lng: -3.6903 };

/** Keyed by the path of the records. `collection` is where the event creates one. */
const resources = {
  "programme-sessions": {
    collection: "programme",
    fields: session,
    editRecord: (path) => staff.put(path, { ...session, title: "Rumba" })
  },
  "venue-points": {
    collection: "venue-points",
    fields: point,
    editRecord: (path) => staff.put(path, { ...point, name: "Bar" })
  },
  "room-options": {
    collection: "room-options",
    fields: { type: "pass", priceCents: 9_000, capacity: 10 },
    editRecord: (path) => staff.patch(path, { capacity: 20 })
  },
  extras: {
    collection: "extras",
    fields: { name: "Dinner", priceCents: 3_500, stock: 10, sizes: [] },
    editRecord: (path) => staff.patch(path, { stock: 20 })
  },
  "discount-codes": {
    collection: "discount-codes",
    fields: { code: "SALSA10", percent: 10 },
    editRecord: (path) => staff.patch(path, { percent: 20 })
  },
  events: {
    collection: "duplicate",
    fields: { name: "Next edition", startDate: "2028-07-07" },
    editRecord: (path) => staff.patch(path, { description: "New hotel" })
  }
};

for (const [resourceName, { collection, fields, editRecord }] of Object.entries(resources)) {
  async function createEditedRecord() {
    const { event } = await createEventFixture();
    const { id, version } = await requireData(staff.post(`/events/${event.id}/${collection}`, fields));
    const path = `/${resourceName}/${id}`;
    return { path, staleVersion: version, currentVersion: (await requireData(editRecord(path))).version };
  }

  describe(`DELETE /${resourceName}/:id`, () => {
    test("keeps the record for a stale expectedVersion", async () => {
      const { path, staleVersion } = await createEditedRecord();

      const response = await staff.delete(`${path}?expectedVersion=${staleVersion}`);

      assert.equal(response.error?.code, "VERSION_CONFLICT");
      assert.equal((await editRecord(path)).status, 200);
    });

    test("deletes the record for its current version", async () => {
      const { path, currentVersion } = await createEditedRecord();

      await requireData(staff.delete(`${path}?expectedVersion=${currentVersion}`));

      assert.equal((await editRecord(path)).status, 404);
    });
  });
}
