import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  attachPhoto,
  chooseMessageAction,
  createChatFixture,
  sendText,
  waitUntilRemoved
} from "../support/chatSteps";
import { fillField, pressButton, pressLabel, pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp, setAppState } from "../support/renderApp";
import { fixtures } from "../support/testApi";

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
