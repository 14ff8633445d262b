import assert from "node:assert/strict";
import { test } from "node:test";

import { fastify } from "fastify";

import { LibreTranslateTranslator } from "../../src/modules/translations/index.ts";

const request = { text: "On danse ? <3", source: "fr", target: "es" };

/** Serves LibreTranslate's `POST /translate` under a path prefix on loopback. */
async function createServerFixture(context, respond = () => ({ translatedText: "¿Bailamos? <3" })) {
  const bodies = [];
  const server = fastify({ forceCloseConnections: true });
  server.post("/libre/translate", async ({ body }, reply) => {
    bodies.push(body);
    return respond(reply);
  });
  context.after(() => server.close());
  return { bodies, url: `${await server.listen({ host: "127.0.0.1", port: 0 })}/libre` };
}

test("returns translatedText", async (context) => {
  const { url } = await createServerFixture(context);

  assert.deepEqual(await new LibreTranslateTranslator({ url }).translateText(request), {
    text: "¿Bailamos? <3",
    source: "fr"
  });
});

async function translateWithDetection(context, detectedLanguage) {
  const { url, bodies } = await createServerFixture(context, () => ({
    translatedText: "¿Dónde estás?",
    detectedLanguage
  }));
  const translation = await new LibreTranslateTranslator({ url }).translateText({
    text: "Waar ben je?",
    target: "es"
  });
  return { translation, body: bodies[0] };
}

test("requests detection when there is no source", async (context) => {
  const { body } = await translateWithDetection(context, { language: "nl", confidence: 90 });

  assert.equal(body.source, "auto");
});

test("returns the detected language", async (context) => {
  const { translation } = await translateWithDetection(context, { language: "nl", confidence: 90 });

  assert.deepEqual(translation, { text: "¿Dónde estás?", source: "nl" });
});

test("returns the original text when detection has a confidence of 0", async (context) => {
  const { translation } = await translateWithDetection(context, { language: "en", confidence: 0 });

  assert.deepEqual(translation, { text: "Waar ben je?", source: "es" });
});

test("sends the text, both languages, the text format and the API key", async (context) => {
  const { url, bodies } = await createServerFixture(context);

  await new LibreTranslateTranslator({ url, apiKey: "test-key" }).translateText(request);

  assert.deepEqual(bodies, [
    { q: "On danse ? <3", source: "fr", target: "es", format: "text", api_key: "test-key" }
  ]);
});

test("omits api_key when none is configured", async (context) => {
  const { url, bodies } = await createServerFixture(context);

  await new LibreTranslateTranslator({ url }).translateText(request);

  assert.equal("api_key" in bodies[0], false);
});

test("accepts a url with a trailing slash", async (context) => {
  const { url } = await createServerFixture(context);

  await assert.doesNotReject(new LibreTranslateTranslator({ url: `${url}/` }).translateText(request));
});

for (const [status, error] of [
  [400, "fr is not supported"],
  [403, "Invalid API key"],
  [429, "Slowdown"],
  [500, "Cannot translate text"]
]) {
  test(`rejects with the server's error on status ${status}`, async (context) => {
    const { url } = await createServerFixture(context, (reply) => reply.status(status).send({ error }));

    await assert.rejects(
      new LibreTranslateTranslator({ url }).translateText(request),
      new RegExp(`${status}.*${error}`)
    );
  });
}

test("rejects a response without translatedText", async (context) => {
  const { url } = await createServerFixture(context, () => ({}));

  await assert.rejects(new LibreTranslateTranslator({ url }).translateText(request), /translatedText/);
});

test("rejects when the server does not respond within timeoutMs", async (context) => {
  const { url } = await createServerFixture(context, () => Promise.withResolvers().promise);

  await assert.rejects(new LibreTranslateTranslator({ url, timeoutMs: 50 }).translateText(request), {
    name: "TimeoutError"
  });
});
