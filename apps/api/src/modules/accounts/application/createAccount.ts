import type { AuthResult, RegisterRequest, Role, User } from "@rueda/shared/schemas/accounts";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { hashPassword } from "../infrastructure/passwords.ts";
import { insertUser } from "../infrastructure/userRepository.ts";
import { startAuthSession } from "./authSessions.ts";

export async function createAccount(
  { database, clock }: Pick<Dependencies, "database" | "clock">,
  { email, password, name, phone, language, role }: RegisterRequest & { role: Role }
): Promise<User> {
  const passwordHash = await hashPassword(password);
  const termsAcceptedAt = clock.now().toISOString();
  const user = await insertUser(database, {
    email,
    passwordHash,
    name,
    phone,
    language,
    role,
    termsAcceptedAt
  });
  if (!user) throw new AppError("EMAIL_TAKEN", `email ${email} already has an account`);
  return user;
}

export async function registerAttendee(
  dependencies: Dependencies,
  request: RegisterRequest
): Promise<AuthResult> {
  const user = await createAccount(dependencies, { ...request, role: "attendee" });
  return startAuthSession(dependencies, user);
}
