import { createTransport } from "nodemailer";

import type { Mailer } from "../../../ports/mailer.ts";

export interface SmtpOptions {
  url: string;
  from: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ url, from, timeoutMs = DEFAULT_TIMEOUT_MS }: SmtpOptions): Mailer {
  const transport = createTransport({
    url,
    // Credentials are never sent over an unencrypted connection.
    requireTLS: new URL(url).username !== "",
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs
  });

  return {
    async sendEmail({ to, subject, text }) {
      await transport.sendMail({ from, to, subject, text });
    }
  };
}
