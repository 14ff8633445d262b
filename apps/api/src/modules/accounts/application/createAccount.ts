import type { RegisterRequest, Role, SignUpResult, User } from "@rueda/shared/schemas/accounts";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { hashPassword } from "../infrastructure/passwords.ts";
import { insertUser } from "../infrastructure/userRepository.ts";
import type { AccountHooks } from "./accountHooks.ts";
import type { ClientInput } from "./attemptLimits.ts";
import { startAuthSession } from "./authSessions.ts";
import { verifyCredentials } from "./verifyCredentials.ts";

type AccountDependencies = Pick<Dependencies, "database" | "clock">;
type NewAccount = RegisterRequest & { role: Role };

export function createEmailTakenError(email: string): AppError {
  return new AppError("EMAIL_TAKEN", `email ${email} already has an account`);
}

/** Returns undefined when the e-mail address is taken. */
async function insertAccount(
  { database, clock }: AccountDependencies,
  { email, password, name, phone, language, role }: NewAccount
): Promise<User | undefined> {
  const passwordHash = await hashPassword(password);
  const termsAcceptedAt = clock.now().toISOString();
  return insertUser(database, { email, passwordHash, name, phone, language, role, termsAcceptedAt });
}

export async function createAccount(dependencies: AccountDependencies, account: NewAccount): Promise<User> {
  const user = await insertAccount(dependencies, account);
  if (!user) throw createEmailTakenError(account.email);
  return user;
}

/** A wrong password counts against the sign-in throttle. */
async function requireRepeatedSignUp(
  dependencies: Dependencies,
  input: RegisterRequest & ClientInput
): Promise<User> {
  const user = await verifyCredentials(dependencies, input);
  if (user?.name !== input.name || user.phone !== input.phone) throw createEmailTakenError(input.email);
  return user;
}

/** A repeat of the request signs in, because the response to the first may have been lost. */
export async function registerAttendee(
  dependencies: Dependencies,
  hooks: AccountHooks,
  input: RegisterRequest & ClientInput
): Promise<SignUpResult> {
  const newUser = await insertAccount(dependencies, { ...input, role: "attendee" });
  if (!newUser) return startAuthSession(dependencies, await requireRepeatedSignUp(dependencies, input));

  const changes = await hooks.readNewAccountChanges(dependencies);
  return { ...(await startAuthSession(dependencies, newUser)), changes };
}
