import { screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { selectTimeline } from "../../src/store/chat/timelinesSlice";
import { createChatFixture, listStoredTexts, sendText } from "../support/chatSteps";
import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

describe("delivery", () => {
  test("stores one row and shows one bubble when the acknowledgement is lost", async () => {
    const { channel, renderChat } = await createChatFixture();
    const { store } = await renderChat();
    // A history page that contains the message would acknowledge it before the resend.
    network.interceptRoute(`GET /channels/${channel}/messages`, { status: 503 });
    await waitUntilIdle(store);
    const sentIds = [];
    const { send } = WebSocket.prototype;
    const sendSpy = jest.spyOn(WebSocket.prototype, "send").mockImplementation(function (data) {
      send.call(this, data);
      const { type, id } = JSON.parse(data);
      // A closing socket discards incoming frames.
      if (type === "message" && sentIds.push(id) === 1) this.close();
    });

    await sendText("Hola");
    await screen.findByLabelText("Sent").finally(() => sendSpy.mockRestore());

    expect(sentIds).toEqual([sentIds[0], sentIds[0]]);
    expect(screen.getAllByText("Hola")).toHaveLength(1);
    expect(await listStoredTexts(channel)).toEqual(["Hola"]);
  });

  test("holds 120 messages sent while disconnected and 1 sent during catch-up, in order, once each", async () => {
    const { channel, staffChat, renderChat } = await createChatFixture();
    const { store } = await renderChat();
    network.setSocketDown(true);
    const texts = range(1, 122).map((index) => `Message ${index}`);
    for (const text of texts.slice(0, 120)) await staffChat.sendMessage({ channel, text });

    const sendRequest = fetch;
    const fetchSpy = jest.spyOn(globalThis, "fetch").mockImplementation(async (url, init) => {
      const response = await sendRequest(url, init);
      if (url.includes("afterRevision")) {
        fetchSpy.mockRestore();
        await staffChat.sendMessage({ channel, text: "Message 121" });
        await screen.findByText("Message 121");
      }
      return response;
    });
    network.setSocketDown(false);

    await waitFor(() =>
      expect(selectTimeline(store.getState(), channel).messages.map(({ text }) => text)).toEqual(texts)
    );
  });

  test("delivers the outbox once, in order, after a restart on another screen", async () => {
    const { channel, renderChat } = await createChatFixture();
    const { restartApp } = await renderChat();
    network.setSocketDown(true);
    await sendText("First");
    await sendText("Second");
    expect(await screen.findAllByText("Sending…")).toHaveLength(2);

    const { store } = await restartApp();
    network.setSocketDown(false);
    await waitFor(() => expect(store.getState().chatOutbox).toEqual([]));

    expect(await listStoredTexts(channel)).toEqual(["First", "Second"]);
  });

  test("disables sending offline and keeps the history and the draft across a restart", async () => {
    const { peerChat, renderChat } = await createChatFixture();
    await peerChat.sendMessage({ text: "Salut" });
    const { restartApp, path } = await renderChat();
    await fillField("Message", "Hola");

    await network.setOffline(true);
    await restartApp({ path });

    expect(await screen.findByText("Salut")).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hola");
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("keeps a refused message with its reason and sends it on retry", async () => {
    const { event, attendee, renderChat } = await createChatFixture();
    const mutePath = `/events/${event.id}/mutes/${attendee.id}`;
    await renderChat();
    network.setSocketDown(true);
    await sendText("Hola");
    await fixtures.staff.put(mutePath);
    network.setSocketDown(false);

    await pressText(/^Not sent\. The organisers have muted you/);
    await fixtures.staff.delete(mutePath);
    await pressButton("Try again");

    expect(await screen.findByLabelText("Sent")).toBeOnTheScreen();
  });

  test("removes a message and its quote that were deleted while disconnected", async () => {
    const { peer, peerChat, renderChat } = await createChatFixture();
    const { id } = await peerChat.sendMessage({ text: "Chambre 214" });
    await peerChat.sendMessage({ text: "Oups", replyToId: id });
    await renderChat();
    await screen.findAllByText("Chambre 214");

    network.setSocketDown(true);
    await peer.delete(`/messages/${id}`);
    network.setSocketDown(false);

    expect(await screen.findAllByText("Message deleted")).toHaveLength(2);
    expect(screen.queryByText("Chambre 214")).toBeNull();
  });

  test("closes the event chat when the booking is cancelled", async () => {
    const fixture = await createChatFixture();
    await fixture.peerChat.sendMessage({ text: "Salut" });
    const { store } = await fixture.renderChat();

    await fixtures.cancelBooking(fixture);

    expect(await screen.findByText("This chat isn't open to you")).toBeOnTheScreen();
    expect(JSON.stringify(store.getState())).not.toContain("Salut");
  });
});
