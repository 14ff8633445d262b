import type { Email, Mailer } from "@rueda/api/ports/mailer";

export class FakeMailer implements Mailer {
  readonly emails: Email[] = [];

  async sendEmail(email: Email): Promise<void> {
    this.emails.push(email);
  }
}
