/**
 * Applies to guest lists and to passenger lists. Android limits AsyncStorage to 6 MB in total, and 2,000
 * guests take about 0.8 MB. It also bounds how long a phone keeps the phone numbers of a past event.
 */
export const MAX_STORED_LIST_COUNT = 3;

/** One fewer, so that no prefetched list evicts the list of the open scanner. */
export const MAX_PREFETCHED_LIST_COUNT = MAX_STORED_LIST_COUNT - 1;
