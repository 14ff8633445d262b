import { createTransport } from "nodemailer";

import { EmailRefusedError, type Mailer } from "../../../ports/mailer.ts";

export interface SmtpOptions {
  url: string;
  from: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 10_000;

/** In SMTP, a 5xx reply is permanent and a 4xx reply is temporary. */
function throwDeliveryError(error: Error & { responseCode?: number }): never {
  const { responseCode = 0 } = error;
  throw responseCode >= 500
    ? new EmailRefusedError(`SMTP responseCode ${responseCode}`, { cause: error })
    : error;
}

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
    async sendEmail(email) {
      await transport.sendMail({ ...email, from }).catch(throwDeliveryError);
    }
  };
}
