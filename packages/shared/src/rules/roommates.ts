import { uniq } from "es-toolkit";

const NAME_SEPARATOR = /[,;/+&]| (?:y|e|and|et|und) /i;

/** Splits a request such as `Ana, Bea y Carla`. */
export function splitRoommateNames(text: string): string[] {
  return text.split(NAME_SEPARATOR);
}

/** The connected components of `links`. */
export function joinLinks<Guest>(links: [Guest, Guest][]): Guest[][] {
  const groupsByGuest = new Map<Guest, Guest[]>();
  for (const link of links) {
    const group = uniq(link.flatMap((guest) => groupsByGuest.get(guest) ?? [guest]));
    for (const guest of group) groupsByGuest.set(guest, group);
  }
  return uniq([...groupsByGuest.values()]);
}
