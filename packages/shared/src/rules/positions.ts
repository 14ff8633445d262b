const STALE_POSITION_AGE_MS = 10 * 60_000;

export function isPositionStale(at: Date | string, now: Date): boolean {
  return now.getTime() - new Date(at).getTime() > STALE_POSITION_AGE_MS;
}
