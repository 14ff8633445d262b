import assert from "node:assert/strict";
import { test } from "node:test";

import { noop } from "es-toolkit";

import { createSmtpMailer } from "../../src/modules/notifications/infrastructure/smtpMailer.ts";
import { EmailRefusedError } from "../../src/ports/mailer.ts";
import { startSmtpServer } from "./support/startSmtpServer.ts";

const from = "Rueda <hola@rueda.test>";
const email = { to: "ana@rueda.test", subject: "Tu código", text: "Quedan 120,50 € por pagar 💃" };

test("delivers the sender, the recipient and non-ASCII text", async (testContext) => {
  const { host, messages } = await startSmtpServer(testContext);

  await createSmtpMailer({ url: `smtp://${host}`, from }).sendEmail(email);

  const [message] = messages;
  assert.deepEqual(message.from.value, [{ name: "Rueda", address: "hola@rueda.test" }]);
  assert.deepEqual({ to: message.to.text, subject: message.subject, text: message.text.trim() }, email);
});

test("adds no header for a line break in the subject", async (testContext) => {
  const { host, messages } = await startSmtpServer(testContext);
  const subject = "Hola\r\nBcc: other@rueda.test";

  await createSmtpMailer({ url: `smtp://${host}`, from }).sendEmail({ ...email, subject });

  assert.deepEqual(messages[0].recipients, [email.to]);
  assert.equal(messages[0].bcc, undefined);
});

test("authenticates after STARTTLS with the URL's decoded credentials", async (testContext) => {
  const { host, logins } = await startSmtpServer(testContext, {
    disabledCommands: [],
    allowInsecureAuth: false
  });
  // The test server's certificate is self-signed.
  const url = `smtp://hola%40rueda.test:p%2Fss@${host}?tls.rejectUnauthorized=false`;

  await createSmtpMailer({ url, from }).sendEmail(email);

  assert.deepEqual(logins, [{ username: "hola@rueda.test", password: "p/ss" }]);
});

test("sends no credentials to a server without TLS", async (testContext) => {
  const { host, logins } = await startSmtpServer(testContext);

  await assert.rejects(createSmtpMailer({ url: `smtp://user:secret@${host}`, from }).sendEmail(email));

  assert.deepEqual(logins, []);
});

async function sendToRefusingServer(testContext, responseCode, message) {
  const { host } = await startSmtpServer(testContext, {
    onRcptTo: (_address, _session, callback) => callback(Object.assign(new Error(message), { responseCode }))
  });
  return createSmtpMailer({ url: `smtp://${host}`, from }).sendEmail(email);
}

test("rejects with EmailRefusedError when the server refuses the recipient", async (testContext) => {
  await assert.rejects(
    sendToRefusingServer(testContext, 550, "unknown mailbox"),
    (error) => error instanceof EmailRefusedError && /unknown mailbox/.test(error.cause.message)
  );
});

test("rejects with a retryable error when the server defers the recipient", async (testContext) => {
  await assert.rejects(sendToRefusingServer(testContext, 451, "try later"), { responseCode: 451 });
});

test("rejects after timeoutMs without a greeting", async (testContext) => {
  const { host } = await startSmtpServer(testContext, { onConnect: noop });
  const mailer = createSmtpMailer({ url: `smtp://${host}`, from, timeoutMs: 200 });

  await assert.rejects(mailer.sendEmail(email), { code: "ETIMEDOUT" });
});
