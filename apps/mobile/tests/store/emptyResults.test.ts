import { requireData } from "@rueda/dev-api/client/ApiClient";

import { findEmptyResult } from "../../src/api/client/emptyResults";
import { fixtures } from "../support/testApi";

async function findAssumedResult(user, path) {
  return findEmptyResult(path, (await requireData(user.get("/me/changes"))).emptyTags);
}

test.each([
  "/me/bookings",
  "/me/crew-assignments",
  "/me/notifications/unread-count",
  "/me/transfers",
  "/me/waitlist-entries"
])("assumes what %s answers a new user", async (path) => {
  const user = await fixtures.createUser();

  expect((await findAssumedResult(user, path)).data).toEqual(await requireData(user.get(path)));
});

test("assumes what the server answers for a booking without a room", async () => {
  const { attendee, booking } = await fixtures.createBookingFixture();
  const path = `/bookings/${booking.id}/room-assignment`;

  expect((await findAssumedResult(attendee, path)).data).toEqual(await requireData(attendee.get(path)));
});

test("assumes nothing about the bookings of a user who has one", async () => {
  const { attendee } = await fixtures.createBookingFixture();

  expect(await findAssumedResult(attendee, "/me/bookings")).toBeUndefined();
});

test("assumes nothing about the rooms that staff read", async () => {
  const { booking } = await fixtures.createBookingFixture();

  expect(await findAssumedResult(fixtures.staff, `/bookings/${booking.id}/room-assignment`)).toBeUndefined();
});
