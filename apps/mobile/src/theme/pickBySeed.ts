const fnvOffsetBasis = 0x811c9dc5;
const fnvPrime = 0x01000193;

/** Picks one of `items` by the FNV-1a hash of `seed`, so that the same seed always gets the same item. */
export function pickBySeed<Items extends readonly [unknown, ...unknown[]]>(
  items: Items,
  seed: string
): Items[number] {
  const hash = [...seed].reduce(
    (value, character) => Math.imul(value ^ character.charCodeAt(0), fnvPrime),
    fnvOffsetBasis
  );
  // The low bits of FNV-1a are poorly mixed.
  return items[(hash >>> 8) % items.length];
}
