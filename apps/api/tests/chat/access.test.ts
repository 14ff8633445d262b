import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { getAdminChannel, getEventChannel, getStaffChannel } from "@rueda/shared/rules/chatChannels";

import {
  advanceClock,
  cancelBooking,
  createBookingFixture,
  createUser,
  requireData,
  runJob,
  SocketClient,
  staff
} from "../support/harness.ts";
import { ChatClient, createChatFixture, listMessages, uploadPhoto } from "./chatFixtures.ts";

/** `message` is in the sender's admin chat, of which `outsider` is not a member. */
async function createPrivateMessageFixture() {
  const { sender, recipient, event } = await createChatFixture();
  const chat = await ChatClient.open(sender.attendee, sender.adminChannel);
  const message = await chat.sendMessage({
    text: "Je suis allergique aux noix",
    photoUrl: await uploadPhoto(sender.attendee)
  });
  return { event, sender, outsider: recipient, message };
}

/** Asserts that `getError(existingId)` is NOT_FOUND, and differs from an unknown id's error only in the id. */
async function assertNothingRevealed(existingId, getError) {
  async function getErrorResponse(id) {
    const { code, message } = await getError(id);
    return { code, message: message.replaceAll(id, "<id>") };
  }
  const error = await getErrorResponse(existingId);
  assert.equal(error.code, "NOT_FOUND");
  assert.deepEqual(error, await getErrorResponse(randomUUID()));
}

test("refuses the event chat to a pending booking", async () => {
  const { attendee, event } = await createBookingFixture();
  const socket = await SocketClient.open(attendee);

  assert.equal((await socket.subscribe(getEventChannel(event.id))).code, "BOOKING_REQUIRED");
});

test("lists only the admin chat for a pending booking", async () => {
  const { attendee, event } = await createBookingFixture();

  const summaries = await requireData(attendee.get(`/events/${event.id}/chats`));

  assert.deepEqual(
    summaries.map(({ channel }) => channel),
    [getAdminChannel(event.id, attendee.id)]
  );
});

test("refuses the event chat's history to a collaborator without a booking", async () => {
  const { eventFixture, channel } = await createChatFixture();

  const response = await eventFixture.collaborator.get(`/channels/${channel}/messages`);

  assert.equal(response.error.code, "BOOKING_REQUIRED");
});

test("refuses the admin chat to a user who never booked", async () => {
  const { event } = await createBookingFixture();
  const user = await createUser();
  const chat = await ChatClient.open(user, getAdminChannel(event.id, user.id));

  await assert.rejects(chat.sendMessage({ text: "Hola" }), { code: "BOOKING_REQUIRED" });
});

test("refuses staff the channel of an unknown event", async () => {
  const chat = await ChatClient.open(staff, getEventChannel(randomUUID()));

  await assert.rejects(chat.sendMessage({ text: "Hola" }), { code: "NOT_FOUND" });
});

test("refuses the staff channel to an attendee", async () => {
  const { sender, event } = await createChatFixture();

  assert.equal((await sender.chat.socket.subscribe(getStaffChannel(event.id))).code, "FORBIDDEN");
});

test("delivers no event message after a connected attendee's booking is cancelled", async () => {
  const { sender, recipient } = await createChatFixture();

  await cancelBooking(recipient);
  await sender.chat.sendMessage({ text: "members only" });
  await recipient.chat.flushFrames();

  assert.deepEqual(recipient.chat.listReceivedMessages(), []);
});

test("refuses event messages after a connected attendee's booking is cancelled", async () => {
  const { sender } = await createChatFixture();

  await cancelBooking(sender);

  await assert.rejects(sender.chat.sendMessage({ text: "Salut" }), { code: "BOOKING_REQUIRED" });
});

test("keeps the admin chat open after cancellation", async () => {
  const { sender } = await createChatFixture();
  const chat = await ChatClient.subscribe(sender.attendee, sender.adminChannel);
  const staffChat = await ChatClient.open(staff, sender.adminChannel);

  await cancelBooking(sender);
  await chat.sendMessage({ text: "Et mon remboursement ?" });
  const { id } = await staffChat.sendMessage({ text: "Demain" });

  assert.equal((await chat.waitForMessage(id)).text, "Demain");
});

test("keeps the admin chat open after expiry", async () => {
  const { attendee, event, booking } = await createBookingFixture();
  advanceClock({ hours: 2 });
  await runJob("expire-bookings");
  assert.equal((await attendee.getBooking(booking.id)).status, "expired");
  const chat = await ChatClient.open(attendee, getAdminChannel(event.id, attendee.id));

  await assert.doesNotReject(chat.sendMessage({ text: "My card was declined" }));
});

test("shares an admin chat between all staff", async () => {
  const { message } = await createPrivateMessageFixture();
  const colleague = await createUser({ role: "staff" });

  assert.deepEqual(await listMessages(colleague, message.channel), [message]);
});

test("refuses a subscription to another attendee's admin channel", async () => {
  const { event, sender, outsider } = await createPrivateMessageFixture();

  await assertNothingRevealed(sender.id, (id) =>
    outsider.chat.socket.subscribe(getAdminChannel(event.id, id))
  );
});

test("refuses the history of another attendee's admin channel", async () => {
  const { event, sender, outsider } = await createPrivateMessageFixture();

  await assertNothingRevealed(
    sender.id,
    async (id) => (await outsider.attendee.get(`/channels/${getAdminChannel(event.id, id)}/messages`)).error
  );
});

for (const frame of [
  { type: "message", id: randomUUID(), text: "Hola" },
  { type: "read", sequence: 1 },
  { type: "typing" }
]) {
  test(`refuses a ${frame.type} frame for another attendee's admin channel`, async () => {
    const { event, sender, outsider } = await createPrivateMessageFixture();
    const { socket } = outsider.chat;

    await assertNothingRevealed(sender.id, (id) => {
      socket.sendFrame({ ...frame, channel: getAdminChannel(event.id, id) });
      return socket.waitForFrame("error");
    });
  });
}

test("refuses a photo from another attendee's admin channel", async () => {
  const { message, outsider } = await createPrivateMessageFixture();

  await assertNothingRevealed(
    message.photoUrl.split("/").at(-1),
    async (id) => (await outsider.attendee.get(`/photos/${id}`)).error
  );
});

test("refuses a replyToId from another attendee's admin channel", async () => {
  const { message, outsider } = await createPrivateMessageFixture();

  await assertNothingRevealed(message.id, (replyToId) =>
    outsider.chat.sendMessage({ text: "Hola", replyToId }).catch((error) => error)
  );
});

test("refuses to translate a message from another attendee's admin channel, even when cached", async () => {
  const { message, outsider } = await createPrivateMessageFixture();
  await requireData(staff.post("/translate", { messageId: message.id, target: "es" }));

  await assertNothingRevealed(
    message.id,
    async (messageId) => (await outsider.attendee.post("/translate", { messageId, target: "es" })).error
  );
});

test("refuses to delete a message from another attendee's admin channel", async () => {
  const { message, outsider } = await createPrivateMessageFixture();

  await assertNothingRevealed(
    message.id,
    async (id) => (await outsider.attendee.delete(`/messages/${id}`)).error
  );
});

test("refuses staff a quote of an admin message in the event chat", async () => {
  const { message, event } = await createPrivateMessageFixture();
  const chat = await ChatClient.open(staff, getEventChannel(event.id));

  await assert.rejects(chat.sendMessage({ text: "Hola", replyToId: message.id }), { code: "NOT_FOUND" });
});
