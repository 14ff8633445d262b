import { ChatClient } from "@rueda/dev-api/client/ChatClient";
import { getAdminChannel, getEventChannel } from "@rueda/shared/rules/chatChannels";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createPickedFile } from "./fakeDeviceServices";
import { fillField, pressButton } from "./interactions";
import { renderApp } from "./renderApp";
import { waitUntilIdle } from "./sessionSteps";
import { fixtures } from "./testApi";

const ONE_PIXEL_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";

const chatClients: ChatClient[] = [];
afterEach(() => Promise.all(chatClients.splice(0).map((client) => client.socket.close())));

/** Another person's device. It is closed after the test. */
export async function openChatClient(user, channel) {
  const client = await ChatClient.open(user, channel);
  chatClients.push(client);
  return client;
}

/** `attendee` uses the app. `peerChat` writes in the event chat as Camille, and `staffChat` in the admin chat. */
export async function createChatFixture() {
  const eventFixture = await fixtures.createEventFixture();
  const { event } = eventFixture;
  const [{ attendee, booking }, { attendee: peer }] = await Promise.all([
    fixtures.createConfirmedAttendee(eventFixture),
    fixtures.createConfirmedAttendee(eventFixture, { name: "Camille Lefèvre", language: "fr" })
  ]);
  const channel = getEventChannel(event.id);
  const adminChannel = getAdminChannel(event.id, attendee.id);
  const peerChat = await openChatClient(peer, channel);
  const staffChat = await openChatClient(fixtures.staff, adminChannel);

  async function renderChat(tab = "event") {
    const path = `/events/${event.id}/chat?tab=${tab}`;
    const app = await renderApp({ user: attendee, path });
    await screen.findByLabelText("Message");
    await waitUntilIdle(app.store);
    return { ...app, path };
  }

  /** Reads the event chat up to `sequence` on another device of `attendee`. */
  async function markRead(sequence) {
    (await openChatClient(attendee, channel)).sendRead(sequence);
    await waitFor(async () =>
      expect((await attendee.get(`/channels/${channel}`)).data.readSequence).toBe(sequence)
    );
  }

  return { event, attendee, booking, peer, channel, adminChannel, peerChat, staffChat, renderChat, markRead };
}

export async function listStoredTexts(channel) {
  const { data: messages } = await fixtures.staff.get(`/channels/${channel}/messages`);
  return messages.map((message) => message.text);
}

export async function sendText(text) {
  await fillField("Message", text);
  await pressButton("Send");
}

export async function chooseMessageAction(text, action) {
  await fireEvent(await screen.findByText(text), "longPress");
  await pressButton(action);
}

export async function attachPhoto(
  services,
  sourceLabel = "Choose from library",
  content = Buffer.from(ONE_PIXEL_PNG, "base64")
) {
  const photo = createPickedFile("photo.png", "image/png", content);
  services.photoPicker.pickPhoto.mockResolvedValueOnce({ status: "picked", photo });
  await pressButton("Add a photo");
  await pressButton(sourceLabel);
}

export function waitUntilRemoved(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}
