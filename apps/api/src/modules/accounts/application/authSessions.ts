import { randomBytes } from "node:crypto";

import type {
  AuthResult,
  LoginRequest,
  LogoutRequest,
  SignInResult,
  User
} from "@rueda/shared/schemas/accounts";
import { addDays } from "date-fns/addDays";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import {
  deleteAuthSession,
  deleteAuthSessionByToken,
  findIdentity,
  insertAuthSession,
  rotateRefreshToken,
  type Identity
} from "../infrastructure/authSessionRepository.ts";
import {
  createDeviceToken,
  hashSecret,
  signAccessToken,
  verifyAccessToken
} from "../infrastructure/tokens.ts";
import type { AccountHooks } from "./accountHooks.ts";
import type { ClientInput } from "./attemptLimits.ts";
import { requireCredentials } from "./verifyCredentials.ts";

/** Each refresh restarts this period. It spans the months between a booking and its event. */
const AUTH_SESSION_TTL_DAYS = 365;

export async function startAuthSession(
  { database, settings, clock }: Dependencies,
  user: User
): Promise<SignInResult> {
  const now = clock.now();
  const refreshToken = randomBytes(32).toString("base64url");
  const authSessionId = await insertAuthSession(database, {
    userId: user.id,
    refreshTokenHash: hashSecret(settings.tokenSecret, "refresh-token", refreshToken),
    expiresAt: addDays(now, AUTH_SESSION_TTL_DAYS).toISOString()
  });
  return {
    accessToken: signAccessToken(settings.tokenSecret, authSessionId, now),
    refreshToken,
    deviceToken: createDeviceToken(settings.tokenSecret, user.id),
    user
  };
}

export async function signIn(
  dependencies: Dependencies,
  input: LoginRequest & ClientInput
): Promise<SignInResult> {
  return startAuthSession(dependencies, await requireCredentials(dependencies, input));
}

export async function refreshAuthSession(
  { database, settings, clock }: Dependencies,
  presentedToken: string
): Promise<AuthResult> {
  const now = clock.now();
  // The successor is derived from the presented token, so a retry returns the same one in any order.
  const refreshToken = hashSecret(settings.tokenSecret, "next-refresh-token", presentedToken);
  const authSessionId = await rotateRefreshToken(database, {
    presentedHash: hashSecret(settings.tokenSecret, "refresh-token", presentedToken),
    nextHash: hashSecret(settings.tokenSecret, "refresh-token", refreshToken),
    now: now.toISOString(),
    expiresAt: addDays(now, AUTH_SESSION_TTL_DAYS).toISOString()
  });
  const identity = authSessionId && (await findIdentity(database, authSessionId));
  if (!identity) throw new AppError("UNAUTHENTICATED", "refreshToken is invalid or has expired");
  return {
    accessToken: signAccessToken(settings.tokenSecret, identity.authSessionId, now),
    refreshToken,
    user: identity.user
  };
}

/** Deleting the session also deletes the device's push token. */
export async function signOut(
  { database, settings }: Dependencies,
  hooks: AccountHooks,
  request: LogoutRequest
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const userId =
      "authSessionId" in request
        ? await deleteAuthSession(transaction, request.authSessionId)
        : await deleteAuthSessionByToken(
            transaction,
            hashSecret(settings.tokenSecret, "refresh-token", request.refreshToken)
          );
    if (!userId) return;

    const isReplaced = "isReplaced" in request && request.isReplaced;
    if (!isReplaced) await hooks.onSignOut(transaction, userId);
    await publishAccessChange(transaction, userId);
  });
}

/** Reads the session on every call, so that a role change or a revocation applies at once. */
export async function authenticateAccessToken(
  { database, settings, clock }: Dependencies,
  accessToken: string
): Promise<Identity> {
  const identity = await findIdentity(
    database,
    verifyAccessToken(settings.tokenSecret, accessToken, clock.now())
  );
  if (!identity) throw new AppError("UNAUTHENTICATED", "the auth session of accessToken has ended");
  return identity;
}
