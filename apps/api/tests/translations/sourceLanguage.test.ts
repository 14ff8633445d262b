import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { range } from "es-toolkit";

import {
  TranslationCache,
  TRANSLATOR_QUEUE_OPTIONS
} from "../../src/modules/translations/application/TranslationCache.ts";
import { createChatFixture } from "../chat/chatFixtures.ts";
import { api, createBookingFixture, createUser, fakes, requireData } from "../support/harness.ts";

const TEXT = "Tu es où ?";

/** Detects every text as `detectedSource`, and prefixes a translation with its source language. */
function mockTranslator(context, detectedSource) {
  return context.mock.method(
    fakes.translator,
    "translateText",
    async ({ text, source = detectedSource, target }) => ({
      text: source === target ? text : `from ${source}: ${text}`,
      source
    })
  ).mock;
}

/** The message's sender has the language `fr`. */
async function createMessageFixture(context, detectedSource) {
  const { sender, recipient } = await createChatFixture();
  const { id: messageId } = await sender.chat.sendMessage({ text: TEXT });
  return {
    translatorMock: mockTranslator(context, detectedSource),
    translateToSpanish: (options = {}) =>
      requireData(recipient.attendee.post("/translate", { messageId, target: "es", ...options }))
  };
}

async function createAnnouncementFixture(context) {
  const { attendee, event } = await createBookingFixture();
  const sender = await createUser({ role: "staff", language: "fr" });
  const { id } = await requireData(
    sender.post(`/events/${event.id}/announcements`, { title: "Bus", body: TEXT })
  );
  mockTranslator(context, "es");
  return (options = {}) =>
    requireData(attendee.post(`/announcements/${id}/translation`, { target: "es", ...options }));
}

test("translates from the sender's language when detection gives the target", async (context) => {
  const { translateToSpanish } = await createMessageFixture(context, "es");

  assert.deepEqual(await translateToSpanish(), { text: `from fr: ${TEXT}`, source: "fr" });
});

test("accepts a detected target language for an automatic translation", async (context) => {
  const { translateToSpanish } = await createMessageFixture(context, "es");
  await translateToSpanish();

  assert.deepEqual(await translateToSpanish({ isAutomatic: true }), { text: TEXT, source: "es" });
});

test("caches a detected target language", async (context) => {
  const { translateToSpanish, translatorMock } = await createMessageFixture(context, "es");
  await translateToSpanish({ isAutomatic: true });

  await translateToSpanish({ isAutomatic: true });

  assert.equal(translatorMock.callCount(), 1);
});

for (const source of ["ca", "nl", "ru"]) {
  test(`translates from ${source}, which is not a language of the app`, async (context) => {
    const { translateToSpanish } = await createMessageFixture(context, source);

    assert.deepEqual(await translateToSpanish(), { text: `from ${source}: ${TEXT}`, source });
  });
}

test("translates from the requested source instead of the cached detection", async (context) => {
  const { translateToSpanish } = await createMessageFixture(context, "pt");
  await translateToSpanish();

  assert.equal((await translateToSpanish({ source: "it" })).source, "it");
});

test("does not serve one reader's requested source as the detected one", async (context) => {
  const { translateToSpanish } = await createMessageFixture(context, "pt");
  await translateToSpanish({ source: "it" });

  assert.equal((await translateToSpanish()).source, "pt");
});

test("translates an announcement from its sender's language when detection gives the target", async (context) => {
  const translateToSpanish = await createAnnouncementFixture(context);

  assert.deepEqual(await translateToSpanish(), { title: "from fr: Bus", body: `from fr: ${TEXT}` });
});

test("translates an announcement from the requested source", async (context) => {
  const translateToSpanish = await createAnnouncementFixture(context);

  assert.deepEqual(await translateToSpanish({ source: "it" }), {
    title: "from it: Bus",
    body: `from it: ${TEXT}`
  });
});

test("refuses a translation while the translator's queue is full", async (context) => {
  const { promise, resolve } = Promise.withResolvers();
  context.mock.method(fakes.translator, "translateText", () => promise);
  const cache = new TranslationCache(api.dependencies);
  const { concurrency, maxWaitingCount } = TRANSLATOR_QUEUE_OPTIONS;

  const results = range(concurrency + maxWaitingCount + 1).map(() =>
    cache.getTranslation({ recordId: randomUUID(), field: "text", text: TEXT, target: "es" })
  );

  await assert.rejects(Promise.race(results), { code: "SERVER_BUSY" });
  resolve({ text: TEXT, source: "es" });
  await Promise.allSettled(results);
});
