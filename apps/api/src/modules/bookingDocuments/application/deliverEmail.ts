import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { EmailRefusedError } from "../../../ports/mailer.ts";
import { findContact } from "../../accounts/index.ts";
import { EMAIL_JOB_NAME, type EmailRequest } from "../../notifications/index.ts";
import { composeEmail } from "./composeEmail.ts";

export const deliverEmailJob: JobDefinition<EmailRequest> = {
  name: EMAIL_JOB_NAME,
  async run(dependencies, request) {
    const { database, mailer, logger } = dependencies;
    const recipient = await findContact(database, request.userId);
    if (!recipient?.email || !mailer) return;
    const email = await composeEmail(dependencies, recipient, request);
    if (!email) return;

    try {
      await mailer.sendEmail({ ...email, to: recipient.email });
    } catch (error) {
      if (!(error instanceof EmailRefusedError)) throw error;
      logger.error({ err: error, userId: recipient.id }, "e-mail refused permanently");
    }
  }
};
