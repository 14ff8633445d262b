export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}
