import { languages, type Language } from "@rueda/shared/schemas/fields";
import { once } from "es-toolkit";

// Loaded on first use, so that a process that never translates does not hold the n-gram table.
const loadDetector = once(async () => {
  const { eld } = await import("eld/small");
  eld.setLanguageSubset([...languages]);
  return eld;
});

/** Returns undefined when the result is not reliable, as for very short text. */
export async function detectLanguage(text: string): Promise<Language | undefined> {
  const result = (await loadDetector()).detect(text);
  return result.isReliable() ? languages.find((language) => language === result.language) : undefined;
}
