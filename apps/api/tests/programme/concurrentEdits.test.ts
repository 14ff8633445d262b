import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { createRoute, listRoutes } from "../bus/busFixtures.ts";
import { createEventFixture, requireData, runConcurrently, staff } from "../support/harness.ts";

const coordinates = { lat: 40.4066, lng: -3.6903 };

function openEventCollection(event, name) {
  const path = `/events/${event.id}/${name}`;
  return { path, listRecords: () => requireData(staff.get(path)) };
}

// The instants have an offset, so they differ as text from the stored ones.
const resources = {
  "programme session": {
    buildBody: (title) => ({
      title,
      room: "Salón",
      start: "2027-04-03T10:00:00+02:00",
      end: "2027-04-03T11:00:00+02:00"
    }),
    openCollection: (event) => openEventCollection(event, "programme"),
    updateRecord: (id, body) => staff.put(`/programme-sessions/${id}`, body)
  },
  "venue point": {
    buildBody: (name) => ({ ...coordinates, name, kind: "class" }),
    openCollection: (event) => openEventCollection(event, "venue-points"),
    updateRecord: (id, body) => staff.put(`/venue-points/${id}`, body)
  },
  "bus route": {
    buildBody: (name) => ({ name }),
    openCollection: (event) => openEventCollection(event, "bus-routes"),
    updateRecord: (id, body) => staff.patch(`/bus-routes/${id}`, body)
  },
  "bus stop": {
    buildBody: (name) => ({ ...coordinates, name, time: "2027-04-03T10:00:00+02:00" }),
    async openCollection(event) {
      const route = await createRoute(event, "From Madrid");
      return {
        path: `/bus-routes/${route.id}/stops`,
        listRecords: async () => (await listRoutes(staff, event))[0].stops
      };
    },
    updateRecord: (id, body) => staff.put(`/bus-stops/${id}`, body)
  }
};

for (const [resourceName, { buildBody, openCollection, updateRecord }] of Object.entries(resources)) {
  async function createRecordFixture() {
    const { path, listRecords } = await openCollection((await createEventFixture()).event);
    const id = randomUUID();
    return {
      sendCreate: (name) => staff.post(path, { ...buildBody(name), id }),
      sendUpdate: (name) => updateRecord(id, { ...buildBody(name), expectedVersion: 1 }),
      listNames: async () => (await listRecords()).map((record) => record.name ?? record.title)
    };
  }

  describe(resourceName, () => {
    test("stores one record for a repeated id", async () => {
      const { sendCreate, listNames } = await createRecordFixture();

      await runConcurrently(3, () => requireData(sendCreate("First")));

      assert.deepEqual(await listNames(), ["First"]);
    });

    test("rejects a repeated id with another body", async () => {
      const { sendCreate } = await createRecordFixture();
      await sendCreate("First");

      assert.equal((await sendCreate("Second")).error.code, "IDEMPOTENCY_CONFLICT");
    });

    test("stores only one of two edits with the same expectedVersion", async () => {
      const { sendCreate, sendUpdate, listNames } = await createRecordFixture();
      await sendCreate("First");

      const responses = await runConcurrently(2, (index) => sendUpdate(`Edit ${index}`));

      const errorCodes = responses.map((response) => response.error?.code);
      assert.deepEqual(errorCodes.toSorted(), ["VERSION_CONFLICT", undefined]);
      assert.deepEqual(await listNames(), [`Edit ${errorCodes.indexOf(undefined)}`]);
    });

    test("accepts the repeat of an edit whose response was lost", async () => {
      const { sendCreate, sendUpdate } = await createRecordFixture();
      await sendCreate("First");
      await requireData(sendUpdate("Second"));

      assert.equal((await sendUpdate("Second")).status, 200);
    });
  });
}
