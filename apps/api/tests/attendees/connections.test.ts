import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { connectUsers } from "@rueda/dev-api/client/connectUsers";
import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { eq } from "drizzle-orm";

import { blocks, connections } from "../../src/modules/attendees/index.ts";
import {
  cancelBooking,
  createConfirmedAttendee,
  createUser,
  database,
  requireData
} from "../support/harness.ts";
import { createAttendeesFixture } from "./attendeeFixtures.ts";

async function listRequestNotifications(user) {
  const notifications = await requireData(user.get("/me/notifications"));
  return notifications.filter((notification) => notification.kind === "connection_request");
}

function countStoredConnections(eventId) {
  return database.$count(connections, eq(connections.eventId, eventId));
}

/** Ana has sent María a request. */
async function createRequestFixture() {
  const fixture = await createAttendeesFixture();
  const connection = await requireData(fixture.sendRequest(fixture.ana, fixture.maria));
  return { ...fixture, connection, connectionPath: `/connections/${connection.id}` };
}

describe("requesting", () => {
  test("notifies the recipient in the recipient's language", async () => {
    const { ana, addAttendee, sendRequest } = await createAttendeesFixture();
    const javier = await addAttendee({ language: "es", listed: true });

    await sendRequest(ana, javier);

    const [notification] = await listRequestNotifications(javier);
    assert.equal(notification.body, "Ana García quiere conectar contigo en Cádiz Salsa Weekend.");
  });

  test("returns the first connection for a repeat and notifies once", async () => {
    const { ana, maria, connection, sendRequest } = await createRequestFixture();

    const repeat = await sendRequest(ana, maria);

    assert.deepEqual(repeat.data, connection);
    assert.equal((await listRequestNotifications(maria)).length, 1);
  });

  test("turns two concurrent opposite requests into one accepted connection", async () => {
    const { ana, maria, sendRequest, listConnections } = await createAttendeesFixture();

    await Promise.all([sendRequest(ana, maria), sendRequest(maria, ana)]);

    assert.deepEqual(
      (await listConnections(ana)).map((connection) => connection.state),
      ["accepted"]
    );
  });

  test("rejects toUserId equal to the sender", async () => {
    const { ana, sendRequest } = await createAttendeesFixture();

    assert.equal((await sendRequest(ana, ana)).error.code, "VALIDATION_FAILED");
  });

  test("rejects a recipient without a booking", async () => {
    const { ana, sendRequest } = await createAttendeesFixture();

    assert.equal((await sendRequest(ana, await createUser({ listed: true }))).error.code, "NOT_FOUND");
  });

  test("rejects a sender without a booking", async () => {
    const { ana, sendRequest } = await createAttendeesFixture();

    assert.equal((await sendRequest(await createUser(), ana)).error.code, "BOOKING_REQUIRED");
  });

  test("discloses an unlisted sender's profile to the recipient", async () => {
    const { ana, addAttendee, sendRequest, getProfile } = await createAttendeesFixture();
    const jonas = await addAttendee({ name: "Jonas Müller" });

    await sendRequest(jonas, ana);

    assert.equal((await getProfile(ana, jonas)).data.name, "Jonas Müller");
  });

  test("does not disclose an unlisted recipient's profile to the sender", async () => {
    const { ana, addAttendee, sendRequest, getProfile, listConnections } = await createAttendeesFixture();
    const jonas = await addAttendee({ name: "Jonas Müller" });

    await requireData(sendRequest(ana, jonas));

    assert.equal((await getProfile(ana, jonas)).error.code, "NOT_FOUND");
    assert.deepEqual(await listConnections(ana), []);
  });
});

describe("answering", () => {
  test("lists an accepted connection for both users", async () => {
    const { ana, maria, connectionPath, listConnections } = await createRequestFixture();

    await maria.patch(connectionPath, { state: "accepted" });

    assert.partialDeepStrictEqual(await listConnections(ana), [
      { state: "accepted", peer: { id: maria.id } }
    ]);
    assert.partialDeepStrictEqual(await listConnections(maria), [
      { state: "accepted", peer: { id: ana.id } }
    ]);
  });

  test("refuses an acceptance by the sender", async () => {
    const { ana, connectionPath } = await createRequestFixture();

    assert.equal((await ana.patch(connectionPath, { state: "accepted" })).error.code, "FORBIDDEN");
  });

  test("refuses an acceptance by a third attendee", async () => {
    const { addAttendee, connectionPath } = await createRequestFixture();
    const jonas = await addAttendee();

    assert.equal((await jonas.patch(connectionPath, { state: "accepted" })).error.code, "NOT_FOUND");
  });

  test("keeps a request declined when its sender removes and repeats it", async () => {
    const { ana, maria, connectionPath, sendRequest } = await createRequestFixture();
    await maria.patch(connectionPath, { state: "declined" });

    await ana.delete(connectionPath);

    assert.equal((await sendRequest(ana, maria)).data.state, "declined");
  });

  test("lets the user who declined send a new request", async () => {
    const { ana, maria, connectionPath, sendRequest } = await createRequestFixture();
    await maria.patch(connectionPath, { state: "declined" });

    const { data } = await sendRequest(maria, ana);

    assert.partialDeepStrictEqual(data, { state: "requested", fromUserId: maria.id });
  });
});

describe("removing", () => {
  for (const side of ["ana", "maria"]) {
    test(`lets the ${side === "ana" ? "sender" : "recipient"} remove an accepted connection`, async () => {
      const fixture = await createAttendeesFixture();
      const { id } = await connectUsers(fixture.eventId, fixture.ana, fixture.maria);

      await fixture[side].delete(`/connections/${id}`);

      assert.equal(await countStoredConnections(fixture.eventId), 0);
    });
  }

  test("refuses a removal by a third attendee", async () => {
    const { addAttendee, connectionPath } = await createRequestFixture();
    const jonas = await addAttendee();

    assert.equal((await jonas.delete(connectionPath)).error.code, "NOT_FOUND");
  });

  test("omits a peer whose booking is cancelled", async () => {
    const { eventFixture, eventId, ana, listConnections } = await createAttendeesFixture();
    const peerFixture = await createConfirmedAttendee(eventFixture, { listed: true });
    await connectUsers(eventId, ana, peerFixture.attendee);

    await cancelBooking(peerFixture);

    assert.deepEqual(await listConnections(ana), []);
  });
});

describe("blocking", () => {
  test("ends the connection", async () => {
    const { eventId, ana, maria } = await createAttendeesFixture();
    await connectUsers(eventId, ana, maria);

    await maria.put(`/me/blocks/${ana.id}`);

    assert.equal(await countStoredConnections(eventId), 0);
  });

  test("hides each user from the other's list", async () => {
    const { ana, maria, listNames } = await createAttendeesFixture();

    await maria.put(`/me/blocks/${ana.id}`);

    assert.deepEqual(await listNames(ana), ["Ana García"]);
    assert.deepEqual(await listNames(maria), ["María de la Cruz Díaz"]);
  });

  test("refuses a request from the blocked user without revealing the block", async () => {
    const { ana, maria, sendRequest } = await createAttendeesFixture();
    await maria.put(`/me/blocks/${ana.id}`);

    assert.equal((await sendRequest(ana, maria)).error.code, "NOT_FOUND");
  });

  test("leaves no request that was sent concurrently", async () => {
    const { eventId, ana, maria, sendRequest } = await createAttendeesFixture();

    await Promise.all([sendRequest(ana, maria), maria.put(`/me/blocks/${ana.id}`)]);

    assert.equal(await countStoredConnections(eventId), 0);
  });

  test("lists the blocked user for the blocker only", async () => {
    const { ana, maria } = await createAttendeesFixture();

    await maria.put(`/me/blocks/${ana.id}`);

    assert.deepEqual((await maria.get("/me/blocks")).data, [
      { id: ana.id, name: "Ana García", photoUrl: null }
    ]);
    assert.deepEqual((await ana.get("/me/blocks")).data, []);
  });

  test("allows a request again after unblocking", async () => {
    const { ana, maria, sendRequest } = await createAttendeesFixture();
    await maria.put(`/me/blocks/${ana.id}`);

    await maria.delete(`/me/blocks/${ana.id}`);

    assert.equal((await sendRequest(ana, maria)).data.state, "requested");
  });
});

describe("account deletion", () => {
  test("deletes the user's connections", async () => {
    const { eventId, ana, maria } = await createAttendeesFixture();
    await connectUsers(eventId, ana, maria);

    await requireData(maria.delete("/me", { password: TEST_PASSWORD }));

    assert.equal(await countStoredConnections(eventId), 0);
  });

  test("deletes the blocks that name the user", async () => {
    const { ana, maria } = await createAttendeesFixture();
    await requireData(ana.put(`/me/blocks/${maria.id}`));

    await requireData(maria.delete("/me", { password: TEST_PASSWORD }));

    assert.equal(await database.$count(blocks, eq(blocks.blockerId, ana.id)), 0);
  });
});
