import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { findUser } from "../../accounts/index.ts";
import type { NotificationText } from "../domain/notificationText.ts";

export const deliverEmailJob: JobDefinition<NotificationText & { userId: string }> = {
  name: "deliver-email",
  async run({ database, mailer }, { userId, title, body }) {
    const user = await findUser(database, userId);
    if (user) await mailer?.sendEmail({ to: user.email, subject: title, text: body });
  }
};
