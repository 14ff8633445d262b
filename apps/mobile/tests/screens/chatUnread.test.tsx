import { screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { selectChatSummary } from "../../src/store/chat/summariesSlice";
import { createChatFixture, sendText, waitUntilRemoved } from "../support/chatSteps";
import { pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp, setAppState } from "../support/renderApp";
import { waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

// FlashList's Jest setup fits this many rows in the viewport.
const VISIBLE_ROW_COUNT = 9;

const listChatRequests = () => network.requests.filter((request) => /channels|chats|location/.test(request));

describe("reading", () => {
  /** The user has read 10 of 80 messages, so the first unread one is not in the latest page. */
  async function renderPartlyReadChat() {
    const { attendee, channel, staffChat, renderChat, markRead } = await createChatFixture();
    for (const sequence of range(1, 81))
      await staffChat.sendMessage({ channel, text: `Message ${sequence}` });
    await markRead(10);
    return { ...(await renderChat()), attendee, channel };
  }

  test("opens at the first unread message", async () => {
    await renderPartlyReadChat();

    expect(await screen.findByText("Message 11")).toBeOnTheScreen();
    expect(screen.getByText("New messages")).toBeOnTheScreen();
    expect(screen.queryByText("Message 80")).toBeNull();
  });

  test("marks only the messages on screen as read", async () => {
    const { attendee, channel, store } = await renderPartlyReadChat();
    const expectedSummary = { readSequence: 10 + VISIBLE_ROW_COUNT, unreadCount: 70 - VISIBLE_ROW_COUNT };

    await waitFor(async () =>
      expect((await attendee.get(`/channels/${channel}`)).data).toMatchObject(expectedSummary)
    );

    expect(selectChatSummary(store.getState(), channel)).toMatchObject(expectedSummary);
  });
});

describe("pushes", () => {
  test("selects the push's tab in a chat that was opened on that tab and switched", async () => {
    const { event, adminChannel, renderChat } = await createChatFixture();
    const { services } = await renderChat("admin");
    await pressText("Event chat");
    await screen.findByRole("tab", { name: "Event chat", selected: true });

    await services.notifications.emitTap({ kind: "chat_message", eventId: event.id, channel: adminChannel });

    expect(await screen.findByRole("tab", { name: "Admin chat", selected: true })).toBeOnTheScreen();
  });

  test("suppresses a chat's pushes only while it is open", async () => {
    const { adminChannel, renderChat } = await createChatFixture();
    const { services } = await renderChat("admin");
    const data = { kind: "chat_message", channel: adminChannel };
    expect(services.notifications.isSuppressed(data)).toBe(true);

    await pressText("Event chat");

    await waitFor(() => expect(services.notifications.isSuppressed(data)).toBe(false));
  });
});

describe("unread counts", () => {
  test("My bookings counts each chat's unread messages", async () => {
    const { attendee, peerChat, staffChat } = await createChatFixture();
    await peerChat.sendMessage({ text: "Salut" });
    await renderApp({ user: attendee, path: "/bookings" });
    await screen.findByText("Event chat: 1 unread");

    await staffChat.sendMessage({ text: "Welcome" });

    expect(await screen.findByText("Admin chat: 1 unread")).toBeOnTheScreen();
  });

  test("a deleted message leaves no count on My bookings", async () => {
    const { attendee, staffChat } = await createChatFixture();
    const { id } = await staffChat.sendMessage({ text: "Wrong dancer" });
    await renderApp({ user: attendee, path: "/bookings" });
    await screen.findByText("Admin chat: 1 unread");

    await fixtures.staff.delete(`/messages/${id}`);

    await waitUntilRemoved("Admin chat: 1 unread");
  });

  test("Manage counts an unread admin chat until its message is deleted", async () => {
    const { event, peer, peerChat } = await createChatFixture();
    await renderApp({ user: fixtures.staff, path: "/manage" });
    const { id } = await peerChat.sendMessage({
      channel: `admin:${event.id}:${peer.id}`,
      text: "Une question"
    });
    await screen.findByLabelText("1 unread");

    await peer.delete(`/messages/${id}`);

    await waitFor(() => expect(screen.queryByLabelText("1 unread")).toBeNull());
  });
});

describe("reconnection", () => {
  /** Interrupts the connection of an open chat. Afterwards, `network.requests` holds only later requests. */
  async function reconnectChat({ peerChat, renderChat }, whileOffline) {
    await peerChat.sendMessage({ text: "Salut" });
    const { store } = await renderChat();
    await setAppState("background");
    await network.setOffline(true);
    await waitFor(() => expect(network.isSocketReady()).toBe(false));
    await whileOffline?.();
    network.requests.length = 0;

    await network.setOffline(false);
    await setAppState("active");
    // A typing frame arrives only after the subscription is restored.
    await waitFor(() => {
      peerChat.sendTyping();
      expect(screen.getByText("Camille is typing…")).toBeOnTheScreen();
    });
    await waitUntilIdle(store);
  }

  test("sends no chat request when nothing changed", async () => {
    await reconnectChat(await createChatFixture());

    expect(listChatRequests()).toEqual([]);
  });

  test("loads a missed message with two requests", async () => {
    const fixture = await createChatFixture();

    await reconnectChat(fixture, () => fixture.peerChat.sendMessage({ text: "On danse ?" }));

    expect(screen.getByText("On danse ?")).toBeOnTheScreen();
    expect(listChatRequests()).toHaveLength(2);
  });

  test("sends the read cursor of a chat that was read and closed offline", async () => {
    const { attendee, adminChannel, staffChat, renderChat } = await createChatFixture();
    const { store } = await renderChat("admin");
    await pressText("Event chat");
    await staffChat.sendMessage({ text: "Welcome" });
    await screen.findByRole("tab", { name: /Admin chat\s*1/ });
    await network.setOffline(true);
    await pressText("Admin chat");
    await waitFor(() => expect(selectChatSummary(store.getState(), adminChannel).readSequence).toBe(1));
    await pressText("Event chat");
    await waitUntilRemoved("Welcome");

    await network.setOffline(false);

    await waitFor(async () =>
      expect((await attendee.get(`/channels/${adminChannel}`)).data.unreadCount).toBe(0)
    );
  });

  test("shows a read tick that was missed", async () => {
    const { staffChat, renderChat } = await createChatFixture();
    await renderChat("admin");
    await sendText("Hola");
    await screen.findByLabelText("Sent");

    network.setSocketDown(true);
    staffChat.sendRead(1);
    await staffChat.flushFrames();
    network.setSocketDown(false);

    expect(await screen.findByLabelText("Read")).toBeOnTheScreen();
  });
});

test("replaces the lock screen with the event chat when the booking is confirmed", async () => {
  const { attendee, booking, event } = await fixtures.createBookingFixture();
  await renderApp({ user: attendee, path: `/events/${event.id}/chat?tab=event` });
  await screen.findByText("This chat isn't open to you");

  await attendee.payByCard(booking.id, 100);

  expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});
