import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { EmailRefusedError } from "../../../ports/mailer.ts";
import { findUser } from "../../accounts/index.ts";
import type { NotificationText } from "../domain/notificationText.ts";

export const deliverEmailJob: JobDefinition<NotificationText & { userId: string }> = {
  name: "deliver-email",
  async run({ database, mailer, logger }, { userId, title, body }) {
    const user = await findUser(database, userId);
    if (!user || !mailer) return;
    try {
      await mailer.sendEmail({ to: user.email, subject: title, text: body });
    } catch (error) {
      if (!(error instanceof EmailRefusedError)) throw error;
      logger.error({ err: error, userId }, "e-mail refused permanently");
    }
  }
};
