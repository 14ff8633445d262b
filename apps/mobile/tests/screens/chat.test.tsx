import { chatPhrases } from "@rueda/dev-api/seed/chatPhrases";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { selectTimeline } from "../../src/chat/timelinesSlice";
import {
  attachPhoto,
  chooseMessageAction,
  createChatFixture,
  listStoredTexts,
  sendText
} from "../support/chatSteps";
import { fillField, pressButton, pressLabel, pressText, setSwitch } from "../support/interactions";
import { network } from "../support/network";
import { renderApp, setAppState } from "../support/renderApp";
import { fixtures } from "../support/testApi";

const { beachRueda, dressCode, welcome } = chatPhrases;

const waitUntilRemoved = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

test("acceptance check 9: a reply with a photo shows the quote and the image, and the read tick once staff open it", async () => {
  const { event, attendee, adminChannel, staffChat, renderChat } = await createChatFixture();
  await staffChat.sendMessage({ text: "Can you send a photo of the receipt?" });
  const { services } = await renderChat("admin");

  await chooseMessageAction("Can you send a photo of the receipt?", "Reply");
  await attachPhoto(services);
  await pressButton("Send");

  expect(await screen.findByLabelText("Sent")).toBeOnTheScreen();
  expect(screen.getByHintText("Shows the original message")).toHaveTextContent(/photo of the receipt/);
  const [{ uri, headers }] = [screen.getByTestId("message-photo").props.source].flat();
  expect((await fetch(uri, { headers })).headers.get("content-type")).toBe("image/jpeg");

  await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}/chats` });
  await pressText("Ana García");
  await waitFor(async () =>
    expect((await attendee.get(`/channels/${adminChannel}/messages`)).data[1].readBy).toEqual([
      fixtures.staff.id
    ])
  );

  await renderChat("admin");
  expect(await screen.findByLabelText("Read")).toBeOnTheScreen();
});

test("acceptance check 10: a French message shows its Spanish translation below the original", async () => {
  const { peerChat, renderChat } = await createChatFixture();
  await peerChat.sendMessage({ text: beachRueda.fr });
  await renderChat();

  await chooseMessageAction(beachRueda.fr, "Translate");
  await pressText("Español");
  await screen.findByText(beachRueda.es);

  const [original, translation] = screen.getAllByText(/la rueda/);
  expect(original).toHaveTextContent(beachRueda.fr);
  expect(translation).toHaveTextContent(beachRueda.es);
});

describe("delivery", () => {
  test("stores one row and shows one bubble when the acknowledgement is lost", async () => {
    const { channel, renderChat } = await createChatFixture();
    await renderChat();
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

describe("conversation", () => {
  test("groups a sender's messages under one name and one day separator", async () => {
    const { peerChat, renderChat } = await createChatFixture();
    await renderChat();

    await peerChat.sendMessage({ text: "Salut" });
    await peerChat.sendMessage({ text: "On danse ?" });
    await screen.findByText("On danse ?");

    expect(screen.getAllByText("Camille Lefèvre")).toHaveLength(1);
    expect(screen.getAllByText("Today")).toHaveLength(1);
  });

  test("changes the sent tick to the read tick while the chat is open", async () => {
    const { staffChat, renderChat } = await createChatFixture();
    await renderChat("admin");
    await sendText("Hola");
    await screen.findByLabelText("Sent");

    staffChat.sendRead(1);

    expect(await screen.findByLabelText("Read")).toBeOnTheScreen();
  });

  test("shows who is typing until the message arrives", async () => {
    const { peerChat, renderChat } = await createChatFixture();
    await renderChat();

    peerChat.sendTyping();
    await screen.findByText("Camille is typing…");
    await peerChat.sendMessage({ text: "Salut" });
    await screen.findByText("Salut");

    await waitUntilRemoved("Camille is typing…");
  });

  test("tells the others when the user types", async () => {
    const { channel, peerChat, renderChat } = await createChatFixture();
    await peerChat.socket.subscribe(channel);
    await renderChat();

    await fillField("Message", "H");

    expect((await peerChat.socket.waitForFrame("typing")).users).toMatchObject([{ name: "Ana García" }]);
  });

  test("counts both chats in the hub's badge and clears the one that is opened", async () => {
    const { event, attendee, peerChat, staffChat } = await createChatFixture();
    await fixtures.startEvent(event);
    await peerChat.sendMessage({ text: "Salut" });
    await renderApp({ user: attendee, path: `/events/${event.id}/hub/bus` });
    await screen.findByLabelText("Chat, 1 unread");

    await staffChat.sendMessage({ text: "Welcome" });
    await pressLabel("Chat, 2 unread");

    expect(await screen.findByText("New messages")).toBeOnTheScreen();
    expect(await screen.findByLabelText("Chat, 1 unread")).toBeOnTheScreen();
  });

  test("marks a message as read only once the app returns to the foreground", async () => {
    const { channel, peerChat, renderChat } = await createChatFixture();
    await peerChat.socket.subscribe(channel);
    await renderChat();
    await setAppState("background");
    await peerChat.sendMessage({ text: "Salut" });
    await screen.findByRole("tab", { name: /Event chat\s*1/ });
    expect(peerChat.socket.frames.map(({ type }) => type)).not.toContain("read");

    await setAppState("active");

    expect((await peerChat.socket.waitForFrame("read")).sequence).toBe(1);
  });

  test("opens a link without its trailing punctuation", async () => {
    const { peerChat, renderChat } = await createChatFixture();
    await peerChat.sendMessage({ text: "Les photos (https://rueda.test/album?day=2)." });
    const { services } = await renderChat();

    await fireEvent.press(await screen.findByRole("link"));

    expect(services.links.openUrl).toHaveBeenCalledWith("https://rueda.test/album?day=2");
  });

  test("sends 2,000 emoji", async () => {
    await (await createChatFixture()).renderChat();

    await sendText("💃".repeat(2_000));

    expect(await screen.findByLabelText("Sent")).toBeOnTheScreen();
  });

  test("refuses 2,001 characters and names the limit", async () => {
    await (await createChatFixture()).renderChat();

    await fillField("Message", "a".repeat(2_001));

    expect(await screen.findByText("Too long: 2,001 of 2,000 characters.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });
});

describe("photos", () => {
  test("shows a camera photo as uploading and holds the message meanwhile", async () => {
    const { services } = await (await createChatFixture()).renderChat();
    network.interceptRoute("POST /photos", "no-response");
    await fillField("Message", "Look");

    await attachPhoto(services, "Take a photo");

    expect(await screen.findByText("Uploading…")).toBeOnTheScreen();
    expect(services.photoPicker.pickPhoto).toHaveBeenCalledWith("camera");
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("retries a failed upload", async () => {
    const { services } = await (await createChatFixture()).renderChat();
    const restoreRoute = network.interceptRoute("POST /photos", { status: 503 });
    await attachPhoto(services);
    await screen.findByRole("button", { name: "Try again" });

    restoreRoute();
    await pressButton("Try again");

    expect(await screen.findByText("Ready to send")).toBeOnTheScreen();
  });

  test("names the limit for a photo of 10 MB plus 1 byte", async () => {
    const { services } = await (await createChatFixture()).renderChat();

    await attachPhoto(services, "Choose from library", Buffer.alloc(10 * 1024 * 1024 + 1));

    expect(await screen.findByText(/10\sMB/)).toBeOnTheScreen();
  });

  test("opens a thumbnail in the full-screen viewer", async () => {
    const { services } = await (await createChatFixture()).renderChat();
    await attachPhoto(services);
    await pressButton("Send");

    await pressButton("Open photo");

    expect(await screen.findByRole("img", { name: "Photo" })).toBeOnTheScreen();
  });
});

describe("translation", () => {
  test("keeps the original after a failure and translates on retry", async () => {
    const { peerChat, renderChat } = await createChatFixture();
    await peerChat.sendMessage({ text: beachRueda.fr });
    await renderChat();
    const restoreRoute = network.interceptRoute("POST /translate", { status: 503 });
    await chooseMessageAction(beachRueda.fr, "Translate");
    await pressText("Deutsch");
    await screen.findByText("Couldn't translate. Try again");
    expect(screen.getByText(beachRueda.fr)).toBeOnTheScreen();

    restoreRoute();
    await pressText("Couldn't translate. Try again");

    expect(await screen.findByText(beachRueda.de)).toBeOnTheScreen();
  });

  test("translates incoming messages in the chat whose switch is on, and in no other", async () => {
    const { peerChat, staffChat, renderChat } = await createChatFixture();
    await staffChat.sendMessage({ text: welcome.es });
    await renderChat();
    await pressButton("Translation");
    await setSwitch("Translate this chat", true);
    await pressButton("Close");

    await peerChat.sendMessage({ text: beachRueda.fr });
    await screen.findByText(beachRueda.en);
    await pressText("Admin chat");
    await screen.findByText(welcome.es);

    expect(screen.getByRole("button", { name: "Translation" })).not.toBeSelected();
  });

  test("offers no translation when the server has no translator", async () => {
    const { peerChat, renderChat } = await createChatFixture();
    const { data: config } = await fixtures.anonymous.get("/config");
    network.interceptRoute("GET /config", {
      status: 200,
      body: { data: { ...config, features: { ...config.features, translation: false } } }
    });
    await peerChat.sendMessage({ text: "Salut" });
    await renderChat();

    await pressText("Salut");
    await screen.findByText("Reply");

    expect(screen.queryByText("Translate")).toBeNull();
  });

  test("translates an announcement from the Inbox", async () => {
    const { attendee, event } = await fixtures.createBookingFixture();
    await fixtures.staff.post(`/events/${event.id}/announcements`, { title: dressCode.es, body: welcome.es });
    await renderApp({ user: attendee, path: "/inbox" });

    await pressText(dressCode.es);
    await pressButton("Translate");
    await pressText("Italiano");

    expect(await screen.findByText(welcome.it)).toBeOnTheScreen();
  });
});

describe("moderation", () => {
  async function createReportFixture() {
    const fixture = await createChatFixture();
    const { id } = await fixture.peerChat.sendMessage({ text: "Cheap passes for sale" });
    await fixture.attendee.post(`/messages/${id}/reports`, { reason: "spam" });
    return { ...fixture, path: `/manage/events/${fixture.event.id}/reports` };
  }

  test("deletes the user's own message after a confirmation", async () => {
    const { channel, renderChat } = await createChatFixture();
    await renderChat();
    await sendText("Wrong chat");
    await screen.findByLabelText("Sent");

    await chooseMessageAction("Wrong chat", "Delete");
    await pressButton("Delete for everyone");

    expect(await screen.findByText("Message deleted")).toBeOnTheScreen();
    expect(await listStoredTexts(channel)).toEqual([null]);
  });

  test("reports a message with a reason", async () => {
    const { event, peerChat, renderChat } = await createChatFixture();
    await peerChat.sendMessage({ text: "Cheap passes for sale" });
    await renderChat();

    await chooseMessageAction("Cheap passes for sale", "Report");
    await pressText("Spam");
    await pressButton("Send report");
    await screen.findByText("Reported to the organisers");

    expect((await fixtures.staff.get(`/events/${event.id}/reported-messages`)).data).toMatchObject([
      { reasons: ["spam"] }
    ]);
  });

  test("hides a blocked user's messages and quotes of them", async () => {
    const { channel, peerChat, staffChat, renderChat } = await createChatFixture();
    const { id } = await peerChat.sendMessage({ text: "Salut" });
    await renderChat();

    await chooseMessageAction("Salut", "Block");
    await pressButton("Block");
    await waitUntilRemoved("Salut");
    await staffChat.sendMessage({ channel, text: "Welcome", replyToId: id });
    await screen.findByText("Welcome");

    expect(screen.queryByText("Salut")).toBeNull();
  });

  test("staff delete a reported message and mute its sender", async () => {
    const { channel, peerChat, path } = await createReportFixture();
    await renderApp({ user: fixtures.staff, path });

    await pressButton("Delete");
    await setSwitch("Mute Camille Lefèvre", true);
    await pressButton("Delete for everyone");
    await screen.findByText("Nothing to review");

    expect(await listStoredTexts(channel)).toEqual([null]);
    await expect(peerChat.sendMessage({ text: "Salut" })).rejects.toMatchObject({ code: "CHAT_MUTED" });
  });

  test("staff keep a reported message", async () => {
    const { channel, path } = await createReportFixture();
    await renderApp({ user: fixtures.staff, path });

    await pressButton("Keep");
    await screen.findByText("Nothing to review");

    expect(await listStoredTexts(channel)).toEqual(["Cheap passes for sale"]);
  });

  test("staff mute a sender in the event chat and unmute them from the list", async () => {
    const { event, peerChat, path } = await createReportFixture();
    await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}/chats` });
    await pressText("Event chat");
    await chooseMessageAction("Cheap passes for sale", "Mute Camille Lefèvre");
    await screen.findByText("Camille Lefèvre is muted");

    await renderApp({ user: fixtures.staff, path });
    await fireEvent.press(await screen.findByRole("tab", { name: "Muted" }));
    await pressButton("Unmute");
    await screen.findByText("Nobody is muted");

    await expect(peerChat.sendMessage({ text: "Merci" })).resolves.toMatchObject({ text: "Merci" });
  });

  test("replaces a muted user's composer with an explanation", async () => {
    const { event, attendee, renderChat } = await createChatFixture();
    await renderChat();

    await fixtures.staff.put(`/events/${event.id}/mutes/${attendee.id}`);

    expect(await screen.findByText("The organisers have muted you in this chat.")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });
});

describe("staff inbox", () => {
  test("lists an unread chat first as soon as it arrives", async () => {
    const { event, peer, peerChat, staffChat } = await createChatFixture();
    await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}/chats` });
    await screen.findByText("No messages yet");

    await peerChat.sendMessage({ channel: `admin:${event.id}:${peer.id}`, text: "Une question" });
    await staffChat.sendMessage({ text: "Welcome" });
    await screen.findByText("Carmen: Welcome");

    expect(screen.getAllByText(/Camille Lefèvre|Ana García/)[0]).toHaveTextContent("Camille Lefèvre");
    expect(screen.getByHintText("1 unread")).toHaveTextContent(/Une question/);
  });

  test("opens the attendee's booking from the conversation with one tap", async () => {
    const { event, attendee, booking } = await createChatFixture();
    await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}/chats/${attendee.id}` });

    await pressText("Booking");

    expect(await screen.findByText(new RegExp(booking.reference))).toBeOnTheScreen();
  });
});
