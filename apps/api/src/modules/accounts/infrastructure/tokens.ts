import { createHmac, hash, timingSafeEqual } from "node:crypto";

import { getUnixTime } from "date-fns/getUnixTime";
import { attempt, memoize } from "es-toolkit";
import { createSigner, createVerifier } from "fast-jwt";

import { AppError } from "../../../appError.ts";

const ACCESS_TOKEN_TTL_SECONDS = 15 * 60;
const MAX_CACHED_TOKEN_COUNT = 4_000;

interface AccessTokenClaims {
  sid: string;
  exp: number;
}

const getSigner = memoize((key: string) => createSigner({ key, algorithm: "HS256", noTimestamp: true }));

// Expiry is checked against the injected clock instead of the library's.
const getVerifier = memoize((key: string) =>
  createVerifier({
    key,
    algorithms: ["HS256"],
    ignoreExpiration: true,
    cache: MAX_CACHED_TOKEN_COUNT
  })
);

export function signAccessToken(secret: string, authSessionId: string, now: Date): string {
  const claims: AccessTokenClaims = { sid: authSessionId, exp: getUnixTime(now) + ACCESS_TOKEN_TTL_SECONDS };
  return getSigner(secret)(claims);
}

/** Returns the token's auth session id. */
export function verifyAccessToken(secret: string, accessToken: string, now: Date): string {
  const [, claims] = attempt((): AccessTokenClaims => getVerifier(secret)(accessToken));
  if (!claims) throw new AppError("UNAUTHENTICATED", "accessToken is missing or invalid");
  if (claims.exp <= getUnixTime(now)) throw new AppError("TOKEN_EXPIRED", "accessToken has expired");
  return claims.sid;
}

export function isAccessTokenValid(secret: string, accessToken: string, now: Date): boolean {
  const [error] = attempt(() => verifyAccessToken(secret, accessToken, now));
  return error === null;
}

/** A keyed hash. `purpose` keeps the hashes of one value distinct between uses. */
export function hashSecret(
  secret: string,
  purpose: "refresh-token" | "next-refresh-token" | "reset-code" | "attempt-key" | "device-token",
  value: string
): string {
  return createHmac("sha256", secret).update(`${purpose}:${value}`).digest("base64url");
}

/** Proves that its holder has signed in to the account before. It grants no access. */
export function createDeviceToken(secret: string, userId: string): string {
  return hashSecret(secret, "device-token", userId);
}

export function isDeviceTokenValid(secret: string, deviceToken: string, userId: string): boolean {
  const expectedToken = createDeviceToken(secret, userId);
  return timingSafeEqual(hash("sha256", deviceToken, "buffer"), hash("sha256", expectedToken, "buffer"));
}
