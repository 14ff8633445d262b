import assert from "node:assert/strict";
import { test } from "node:test";

import {
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  staff
} from "../support/harness.ts";
import { deleteAccount } from "./accountFixtures.ts";

function demoteUser(user) {
  return requireData(staff.put(`/users/${user.id}/role`, { role: "attendee" }));
}

for (const removeCollaborator of [deleteAccount, demoteUser]) {
  test(`reassigns a collaborator's cash bookings on ${removeCollaborator.name}`, async () => {
    const [collaborator, colleague] = [
      await createUser({ role: "collaborator" }),
      await createUser({ role: "collaborator" })
    ];
    const eventFixture = await createEventFixture({
      collaborator,
      collaboratorIds: [collaborator.id, colleague.id]
    });
    const { booking } = await createBookingFixture({
      eventFixture,
      method: "cash",
      collaboratorId: collaborator.id
    });

    await removeCollaborator(collaborator);

    assert.equal((await staff.getBooking(booking.id)).collaboratorId, colleague.id);
  });
}
