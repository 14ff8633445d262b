import { fireEvent, screen } from "@testing-library/react-native";

import {
  chooseMessageAction,
  createChatFixture,
  listStoredTexts,
  sendText,
  waitUntilRemoved
} from "../support/chatSteps";
import { pressButton, pressText, setSwitch } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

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
