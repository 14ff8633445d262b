import { ChatClient } from "@rueda/dev-api/client/ChatClient";
import { getAdminChannel, getEventChannel } from "@rueda/shared/rules/chatChannels";
import sharp from "sharp";

import { createConfirmedAttendee, createEventFixture, requireData } from "../support/harness.ts";

export { ChatClient };

/** A confirmed attendee whose `chat` is subscribed to the event channel. */
export async function createMember(eventFixture, profile = {}) {
  const { attendee, booking, event } = await createConfirmedAttendee(eventFixture, profile);
  const chat = await ChatClient.subscribe(attendee, getEventChannel(event.id));
  return { attendee, booking, chat, id: attendee.id, adminChannel: getAdminChannel(event.id, attendee.id) };
}

/** An event chat with two members. */
export async function createChatFixture() {
  const eventFixture = await createEventFixture();
  const [sender, recipient] = await Promise.all([
    createMember(eventFixture, { name: "Camille Lefèvre", language: "fr" }),
    createMember(eventFixture, { name: "Javier Muñoz", language: "es" })
  ]);
  const { event } = eventFixture;
  return { eventFixture, event, channel: getEventChannel(event.id), sender, recipient };
}

export function listMessages(user, channel, query = "") {
  return requireData(user.get(`/channels/${channel}/messages?${query}`));
}

export async function sendTexts(chat, texts) {
  const messages = [];
  for (const text of texts) messages.push(await chat.sendMessage({ text }));
  return messages;
}

export async function getChatSummary(user, event, channel) {
  const summaries = await requireData(user.get(`/events/${event.id}/chats`));
  return summaries.find((summary) => summary.channel === channel);
}

export function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: "orange" } }).jpeg();
}

export async function uploadPhoto(user, image = createImage()) {
  return (await requireData(user.uploadFile("/photos", await image.toBuffer(), "photo.jpg"))).photoUrl;
}
