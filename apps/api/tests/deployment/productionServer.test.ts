import assert from "node:assert/strict";
import { test } from "node:test";

import { UserClient } from "@rueda/dev-api/client/UserClient";
import { fastify } from "fastify";

import { HyperswitchSimulator } from "../adapters/support/HyperswitchSimulator.ts";
import { startGorushSimulator } from "../adapters/support/startGorushSimulator.ts";
import { startSmtpServer } from "../adapters/support/startSmtpServer.ts";
import {
  api,
  createBookingFixture,
  createUser,
  fakes,
  requireData,
  SocketClient,
  staff,
  waitUntil
} from "../support/harness.ts";
import { startServerProcess } from "../support/productionProcess.ts";

/** Starts the production server on the harness's database, and signs in to it as the owner of a booking. */
async function startServerWithBooking(testContext, environment) {
  fakes.clock.setTime(new Date());
  const fixture = await createBookingFixture();
  const server = await startServerProcess(testContext, { DATABASE_URL: api.databaseUrl, ...environment });
  return { ...fixture, server, attendee: await UserClient.signIn(server.url, fixture.attendee.user.email) };
}

async function startHyperswitch(testContext) {
  const hyperswitch = await HyperswitchSimulator.start();
  testContext.after(() => hyperswitch.close());
  return hyperswitch;
}

test("reports every feature as unavailable without adapters", async (testContext) => {
  const { attendee } = await startServerWithBooking(testContext);

  const { features } = await requireData(attendee.get("/config"));

  assert.deepEqual(features, {
    cardPayments: false,
    bankTransfer: false,
    bizum: false,
    email: false,
    push: false,
    translation: false
  });
});

test("refuses a card payment without a gateway", async (testContext) => {
  const { attendee, booking } = await startServerWithBooking(testContext);

  const response = await attendee.createCardPayment(booking.id, { amountCents: 5_000 });

  assert.equal(response.error.code, "FEATURE_UNAVAILABLE");
});

test("serves no dev route", async (testContext) => {
  const { attendee } = await startServerWithBooking(testContext);

  assert.equal((await attendee.get("/dev/emails")).status, 404);
});

test("settles a card payment from a Hyperswitch webhook", async (testContext) => {
  const hyperswitch = await startHyperswitch(testContext);
  const { server, attendee, booking } = await startServerWithBooking(testContext, hyperswitch.environment);
  const payment = await requireData(attendee.createCardPayment(booking.id, { amountCents: 5_000 }));
  hyperswitch.setStatus(payment.id, "succeeded");

  const { payload, headers } = hyperswitch.buildWebhook(payment.id);
  await fetch(`${server.url}/payments/webhook`, { method: "POST", headers, body: payload });

  assert.equal((await attendee.getBooking(booking.id)).paidCents, 5_000);
});

test("delivers a push through gorush", async (testContext) => {
  const gorush = await startGorushSimulator(testContext);
  const { attendee, booking, collaborator } = await startServerWithBooking(testContext, gorush.environment);
  await requireData(attendee.put("/me/push-token", { token: "iphone", platform: "ios" }));

  await requireData(collaborator.createCashPayment(booking.id, { amountCents: 5_000 }));

  const notification = await waitUntil(() => gorush.notifications[0]);
  assert.partialDeepStrictEqual(notification, { tokens: ["iphone"], topic: "app.rueda.mobile" });
});

test("sends a reset code through SMTP", async (testContext) => {
  const { host, messages } = await startSmtpServer(testContext);
  const environment = { SMTP_URL: `smtp://${host}`, SMTP_FROM: "hola@rueda.test" };
  const { attendee } = await startServerWithBooking(testContext, environment);
  // The attendee also gets a booking confirmation.
  const { email } = (await createUser()).user;

  await requireData(attendee.post("/auth/password-reset/request", { email }));

  assert.match(messages.find(({ recipients }) => recipients.includes(email)).text, /\d{6}/);
});

test("translates an announcement through LibreTranslate", async (testContext) => {
  const libreTranslate = fastify({ forceCloseConnections: true });
  testContext.after(() => libreTranslate.close());
  libreTranslate.post("/translate", async ({ body }) => ({ translatedText: `${body.target}: ${body.q}` }));
  const environment = { LIBRETRANSLATE_URL: await libreTranslate.listen({ host: "127.0.0.1", port: 0 }) };
  const { attendee, event } = await startServerWithBooking(testContext, environment);
  const { id } = await requireData(
    staff.post(`/events/${event.id}/announcements`, { title: "Bus", body: "The bus leaves at ten." })
  );

  const translation = await requireData(attendee.post(`/announcements/${id}/translation`, { target: "de" }));

  assert.equal(translation.body, "de: The bus leaves at ten.");
});

test("completes a request in progress before it exits on SIGTERM", async (testContext) => {
  const hyperswitch = await startHyperswitch(testContext);
  const { server, attendee, booking } = await startServerWithBooking(testContext, hyperswitch.environment);
  const gatewayResponse = Promise.withResolvers();
  hyperswitch.interceptRequest = () => gatewayResponse.promise;
  const pendingPayment = attendee.createCardPayment(booking.id, { amountCents: 5_000 });
  await waitUntil(() => hyperswitch.requests.some(({ url }) => url === "/payments"));

  const pendingExit = server.stopProcess("SIGTERM");
  await waitUntil(() => server.output.stdout.includes("shutting down"));
  gatewayResponse.resolve();

  assert.equal((await pendingPayment).status, 200);
  assert.equal((await pendingExit).exitCode, 0);
});

for (const signal of ["SIGINT", "SIGTERM"]) {
  test(`completes a request in progress when ${signal} arrives twice`, async (testContext) => {
    const hyperswitch = await startHyperswitch(testContext);
    const { server, attendee, booking } = await startServerWithBooking(testContext, hyperswitch.environment);
    const gatewayResponse = Promise.withResolvers();
    hyperswitch.interceptRequest = () => gatewayResponse.promise;
    const pendingPayment = attendee.createCardPayment(booking.id, { amountCents: 5_000 });
    await waitUntil(() => hyperswitch.requests.some(({ url }) => url === "/payments"));

    server.stopProcess(signal);
    await waitUntil(() => server.output.stdout.includes("shutting down"));
    const pendingExit = server.stopProcess(signal);
    gatewayResponse.resolve();

    assert.equal((await pendingPayment).status, 200);
    assert.equal((await pendingExit).exitCode, 0);
  });
}

test("sends a close frame to each socket before it exits on SIGTERM", async (testContext) => {
  const abnormalCloseCode = 1006;
  const { server, attendee } = await startServerWithBooking(testContext);
  const socket = await SocketClient.open(attendee);

  const { exitCode } = await server.stopProcess("SIGTERM");

  assert.equal(exitCode, 0);
  assert.notEqual(await socket.closeCode, abnormalCloseCode);
});

test("exits cleanly on SIGTERM although a socket does not answer the close frame", async (testContext) => {
  const { server, attendee } = await startServerWithBooking(testContext);
  const { socket } = await SocketClient.open(attendee);
  testContext.after(() => socket.terminate());
  socket.pause();

  assert.equal((await server.stopProcess("SIGTERM")).exitCode, 0);
});
