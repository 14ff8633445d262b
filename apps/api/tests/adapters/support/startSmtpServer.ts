import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A loopback SMTP server that records parsed messages and logins, until the test ends. */
export async function startSmtpServer(testContext, options = {}) {
  const messages = [];
  const logins = [];
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    closeTimeout: 1,
    onAuth({ username, password }, _session, callback) {
      logins.push({ username, password });
      callback(null, { user: username });
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), recipients });
      callback();
    },
    ...options
  });
  testContext.after(() => new Promise((resolve) => server.close(resolve)));

  await once(server.listen(0, "127.0.0.1"), "listening");
  return { host: `127.0.0.1:${server.server.address().port}`, messages, logins };
}
