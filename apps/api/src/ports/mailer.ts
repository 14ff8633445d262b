export interface Email {
  to: string;
  subject: string;
  text: string;
  /** The same content as `text`. */
  html?: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

/** The server refused the e-mail in a way that a retry cannot change. */
export class EmailRefusedError extends Error {}
