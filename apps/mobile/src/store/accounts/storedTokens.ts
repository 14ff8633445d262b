import { authResultSchema } from "@rueda/shared/schemas/accounts";

import type { AuthTokens } from "../../api/client/clientState";
import type { TokenStorage } from "../../device/types/authentication";

/** One key for both tokens makes a rotation atomic. */
const TOKENS_KEY = "rueda.tokens";

const tokensSchema = authResultSchema.omit({ user: true });

/** Resolves with null when no tokens are stored or the keystore cannot decrypt them. */
export async function readTokens(tokenStorage: TokenStorage): Promise<AuthTokens | null> {
  try {
    const json = await tokenStorage.getItem(TOKENS_KEY);
    return json === null ? null : tokensSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function writeTokens(tokenStorage: TokenStorage, tokens: AuthTokens): Promise<void> {
  return tokenStorage.setItem(TOKENS_KEY, JSON.stringify(tokensSchema.parse(tokens)));
}

export function removeTokens(tokenStorage: TokenStorage): Promise<void> {
  return tokenStorage.removeItem(TOKENS_KEY);
}
