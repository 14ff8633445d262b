import { getSearchWords, listSpellings } from "@rueda/shared/rules/nameSearch";
import { maxBy, uniq } from "es-toolkit";

const PARTICLES = new Set(["de", "del", "la", "las", "los", "y", "da", "do", "dos", "di", "van", "von"]);

/** A pair of words that more bookings share identifies none of them. */
const MAX_BOOKINGS_PER_KEY = 50;

export interface NamedBooking {
  serialNumber: number;
  attendeeName: string;
}

interface IndexedName {
  serialNumber: number;
  words: string[];
}

function removeParticles(words: string[]): string[] {
  return words.filter((word) => !PARTICLES.has(word));
}

export function listDescriptionWords(description: string): string[] {
  return removeParticles(getSearchWords(description));
}

/** The first name with each other word, and with its initial: Bizum shortens the payer to `IÑIGO P.`. */
function listNameKeys([firstName, ...otherWords]: string[]): string[] {
  return uniq(otherWords.flatMap((word) => [`${firstName} ${word}`, `${firstName} ${word[0]}`]));
}

/** An initial counts only directly after the first name. */
function listDescriptionKeys(words: string[], firstNames: Set<string | undefined>): string[] {
  return words.flatMap((firstName, index) => {
    if (!firstNames.has(firstName)) return [];
    return words
      .filter((word, wordIndex) => (word.length > 1 ? wordIndex !== index : wordIndex === index + 1))
      .map((word) => `${firstName} ${word}`);
  });
}

/** Returns a function that lists the serial numbers of the bookings whose names best match a description. */
export function createNameFinder(bookings: NamedBooking[]): (description: string) => number[] {
  const names = bookings.flatMap(({ serialNumber, attendeeName }) =>
    listSpellings(attendeeName).map((words) => ({ serialNumber, words: removeParticles(words) }))
  );
  const firstNames = new Set(names.map(({ words }) => words[0]));
  const entriesByKey = Map.groupBy(
    names.flatMap((name) => listNameKeys(name.words).map((key) => ({ key, name }))),
    (entry) => entry.key
  );

  return (description) => {
    const words = listDescriptionWords(description);
    const candidates = uniq(listDescriptionKeys(words, firstNames))
      .map((key) => entriesByKey.get(key) ?? [])
      .filter((entries) => entries.length <= MAX_BOOKINGS_PER_KEY)
      .flatMap((entries) => entries.map((entry) => entry.name));

    const countMatches = (name: IndexedName) => name.words.filter((word) => words.includes(word)).length;
    const bestName = maxBy(candidates, countMatches);
    const bestNames = candidates.filter((name) => bestName && countMatches(name) === countMatches(bestName));
    return uniq(bestNames.map((name) => name.serialNumber));
  };
}
