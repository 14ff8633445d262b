import { randomInt } from "node:crypto";

import { RESET_CODE_LENGTH, type ResetCodeRequest } from "@rueda/shared/schemas/accounts";
import { addMinutes } from "date-fns/addMinutes";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { resetEmailTexts } from "../domain/resetEmailTexts.ts";
import { savePasswordReset } from "../infrastructure/passwordResetRepository.ts";
import { hashSecret } from "../infrastructure/tokens.ts";
import { findUserByEmail } from "../infrastructure/userRepository.ts";
import { getAttemptLimiter, type ClientInput } from "./attemptLimits.ts";

const RESET_CODE_TTL_MINUTES = 15;

/** Sends the e-mail directly: a queued job would store the code in plain text. */
export async function requestResetCode(
  dependencies: Dependencies,
  input: ResetCodeRequest & ClientInput
): Promise<void> {
  const { database, settings, clock, mailer, logger } = dependencies;
  if (!mailer) throw new AppError("FEATURE_UNAVAILABLE", "no mailer is configured");

  const user = await findUserByEmail(database, input.email);
  const attempt = { ...input, userId: user?.id };
  // A code is sent only when it can be used, and each code has its own attempts.
  await getAttemptLimiter(dependencies, "dailyResetCode", attempt).requireRemainingAttempt();
  await getAttemptLimiter(dependencies, "resetRequest", attempt).recordAttempt();
  await getAttemptLimiter(dependencies, "resetCode", attempt).resetAttempts();
  if (!user) return;

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, "0");
  await savePasswordReset(database, {
    userId: user.id,
    codeHash: hashSecret(settings.tokenSecret, "reset-code", code),
    expiresAt: addMinutes(clock.now(), RESET_CODE_TTL_MINUTES).toISOString()
  });

  try {
    await mailer.sendEmail({
      to: user.email,
      ...resetEmailTexts[user.language](code, RESET_CODE_TTL_MINUTES)
    });
  } catch (error) {
    logger.error({ err: error }, "password reset e-mail failed");
    throw new AppError("MAIL_UNAVAILABLE", "the mail server did not accept the message");
  }
}
