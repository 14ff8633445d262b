import { chatPhrases } from "@rueda/dev-api/seed/chatPhrases";
import { screen } from "@testing-library/react-native";

import { chooseMessageAction, createChatFixture } from "../support/chatSteps";
import { pressButton, pressText, setSwitch } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

const { beachRueda, dressCode, welcome } = chatPhrases;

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

  /** Camille, whose language is French, sends `text`, and the user translates it to `languageName`. */
  async function translatePeerText(text, languageName, beforeTranslating) {
    const { peerChat, renderChat } = await createChatFixture();
    await peerChat.sendMessage({ text });
    await renderChat();
    await beforeTranslating?.();
    await chooseMessageAction(text, "Translate");
    await pressText(languageName);
  }

  test("offers a source language for a text that is detected as the target language", async () => {
    await translatePeerText(beachRueda.fr, "Français");
    await screen.findByText("Already in Français");

    await pressText("Choose the original language");
    await pressText("Italiano");

    expect(await screen.findByText("Italiano → Français")).toBeOnTheScreen();
  });

  test("keeps a manual translation across a tab switch", async () => {
    await translatePeerText(beachRueda.fr, "Deutsch");
    await screen.findByText(beachRueda.de);

    await pressText("Admin chat");
    await screen.findByText(/^Ask the organisers/);
    await pressText("Event chat");

    expect(await screen.findByText(beachRueda.de)).toBeOnTheScreen();
  });

  test("loads a translation that failed offline on reconnection", async () => {
    await translatePeerText(beachRueda.fr, "Deutsch", () => network.setOffline(true));
    await screen.findByText("Couldn't translate. Try again");

    await network.setOffline(false);

    expect(await screen.findByText(beachRueda.de)).toBeOnTheScreen();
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
