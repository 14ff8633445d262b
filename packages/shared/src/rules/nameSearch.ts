import { deburr } from "es-toolkit";

/** Splits `text` into lower-case words without accents or punctuation. */
export function getSearchWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** True when each word of `query` starts a word of `name`, in any order. */
export function matchesName(name: string, query: string): boolean {
  const nameWords = getSearchWords(name);
  return getSearchWords(query).every((queryWord) => nameWords.some((word) => word.startsWith(queryWord)));
}
