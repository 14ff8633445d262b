import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { deleteExpiredAttemptCounters } from "../infrastructure/attemptRepository.ts";
import { deleteExpiredAuthSessions } from "../infrastructure/authSessionRepository.ts";
import { deleteExpiredPasswordResets } from "../infrastructure/passwordResetRepository.ts";

export const deleteExpiredCredentialsJob: JobDefinition = {
  name: "delete-expired-credentials",
  cron: "30 * * * *",
  async run({ database, clock }) {
    await deleteExpiredAuthSessions(database, clock.now());
    await deleteExpiredPasswordResets(database, clock.now());
    await deleteExpiredAttemptCounters(database, clock.now());
  }
};
