const MAX_ENTRY_COUNT = 1_000;

/** `Intl` and date-fns are slow, and every booking of a day calculates the same few dates. */
export function memoizeDateFunction<Arguments extends unknown[]>(
  calculateDate: (...values: Arguments) => string,
  getCacheKey: (...values: Arguments) => string
): (...values: Arguments) => string {
  const datesByKey = new Map<string, string>();
  return (...values) => {
    const key = getCacheKey(...values);
    const date = datesByKey.get(key) ?? calculateDate(...values);
    if (datesByKey.size >= MAX_ENTRY_COUNT) datesByKey.clear();
    datesByKey.set(key, date);
    return date;
  };
}
