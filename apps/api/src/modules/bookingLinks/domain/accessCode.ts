import { hash, randomInt } from "node:crypto";

/** Crockford's Base32, which omits the letters that resemble digits. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
/** 80 bits. */
const CODE_LENGTH = 16;

export const LINK_PATH_PREFIX = "/b/";

/** Grouped in fours, for typing. */
export function generateAccessCode(): string {
  const characters = Array.from({ length: CODE_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length)));
  return characters.join("").replace(/.{4}(?=.)/g, "$&-");
}

/** Accepts any case, any separators, the letters that resemble digits, and a text that contains the link. */
function normalizeAccessCode(text: string): string {
  const code = text.split(LINK_PATH_PREFIX)[1]?.match(/^[\w-]+/)?.[0] ?? text;
  return code
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/[IL]/g, "1")
    .replaceAll("O", "0");
}

/** The code is too long to enumerate, so the hash needs no key, and links survive a new `TOKEN_SECRET`. */
export function hashAccessCode(text: string): string {
  return hash("sha256", normalizeAccessCode(text), "base64url");
}
