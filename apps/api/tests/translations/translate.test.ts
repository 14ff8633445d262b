import assert from "node:assert/strict";
import { test } from "node:test";

import { ApiClient } from "@rueda/dev-api/client/ApiClient";
import { chatPhrases } from "@rueda/dev-api/seed/chatPhrases";

import { createChatFixture, uploadPhoto } from "../chat/chatFixtures.ts";
import {
  createBookingFixture,
  createUser,
  fakes,
  requireData,
  runConcurrently,
  staff,
  startSecondApi
} from "../support/harness.ts";

const { beachRueda, dressCode, welcome } = chatPhrases;

/** The message's sender has the language `fr`. */
async function createTranslationFixture(context, text = beachRueda.fr) {
  const { sender, recipient } = await createChatFixture();
  const message = await sender.chat.sendMessage({ text });
  const translatorMock = context.mock.method(fakes.translator, "translateText").mock;

  function translateMessage(target, baseUrl = staff.baseUrl) {
    return new ApiClient(baseUrl, recipient.attendee.accessToken).post("/translate", {
      messageId: message.id,
      target
    });
  }
  return { translateMessage, translatorMock };
}

async function createAnnouncementFixture() {
  const { attendee, event } = await createBookingFixture();
  const { id } = await requireData(
    staff.post(`/events/${event.id}/announcements`, { title: dressCode.es, body: welcome.es })
  );
  return { attendee, path: `/announcements/${id}/translation` };
}

test("translates a French message to Spanish", async (context) => {
  const { translateMessage } = await createTranslationFixture(context);

  assert.deepEqual((await translateMessage("es")).data, { text: beachRueda.es, source: "fr" });
});

test("calls the translator once for 50 concurrent requests", async (context) => {
  const { translateMessage, translatorMock } = await createTranslationFixture(context);

  const responses = await runConcurrently(50, () => translateMessage("es"));

  assert.deepEqual(new Set(responses.map(({ data }) => data.text)), new Set([beachRueda.es]));
  assert.equal(translatorMock.callCount(), 1);
});

test("serves a cached translation on another process", async (context) => {
  const { translateMessage, translatorMock } = await createTranslationFixture(context);
  await translateMessage("es");

  await requireData(translateMessage("es", (await startSecondApi(context)).url));

  assert.equal(translatorMock.callCount(), 1);
});

test("caches each target language separately", async (context) => {
  const { translateMessage } = await createTranslationFixture(context);
  await translateMessage("es");

  assert.equal((await translateMessage("de")).data.text, beachRueda.de);
});

test("detects a language other than the sender's", async (context) => {
  const { translateMessage } = await createTranslationFixture(context, beachRueda.de);

  assert.equal((await translateMessage("es")).data.source, "de");
});

test("returns a text in the target language unchanged", async (context) => {
  const { translateMessage } = await createTranslationFixture(context, welcome.es);

  assert.deepEqual((await translateMessage("es")).data, { text: welcome.es, source: "es" });
});

test("returns a text without letters without calling the translator", async (context) => {
  const { translateMessage, translatorMock } = await createTranslationFixture(context, "💃 22:00");

  assert.equal((await translateMessage("es")).data.text, "💃 22:00");
  assert.equal(translatorMock.callCount(), 0);
});

test("does not cache a translator failure", async (context) => {
  const { translateMessage, translatorMock } = await createTranslationFixture(context);
  translatorMock.mockImplementationOnce(() => Promise.reject(new Error("connection refused")));

  assert.equal((await translateMessage("es")).error.code, "TRANSLATOR_UNAVAILABLE");
  assert.equal((await translateMessage("es")).data.text, beachRueda.es);
});

test("reports the feature as unavailable without a translator", async (context) => {
  const { translateMessage } = await createTranslationFixture(context);
  const secondApi = await startSecondApi(context, { translator: null });

  assert.equal((await translateMessage("es", secondApi.url)).error.code, "FEATURE_UNAVAILABLE");
});

test("refuses an unsupported target", async (context) => {
  const { translateMessage } = await createTranslationFixture(context);

  assert.equal((await translateMessage("nl")).error.code, "VALIDATION_FAILED");
});

test("refuses a message without text", async () => {
  const { sender } = await createChatFixture();
  const { id } = await sender.chat.sendMessage({ photoUrl: await uploadPhoto(sender.attendee) });

  assert.equal(
    (await staff.post("/translate", { messageId: id, target: "es" })).error.code,
    "VALIDATION_FAILED"
  );
});

test("translates an announcement for a recipient", async () => {
  const { attendee, path } = await createAnnouncementFixture();

  assert.deepEqual((await attendee.post(path, { target: "de" })).data, {
    title: dressCode.de,
    body: welcome.de
  });
});

test("refuses to translate an announcement for a user who did not receive it", async () => {
  const { path } = await createAnnouncementFixture();
  const user = await createUser();

  assert.equal((await user.post(path, { target: "de" })).status, 404);
});
