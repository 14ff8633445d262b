import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";

export const MAX_CURSOR_AGE_HOURS = 24;

/**
 * A PostgreSQL snapshot. Unlike a row number, it also identifies a transaction that started earlier and
 * commits later than the changes that have been read.
 */
export interface ChangeCursor {
  issuedAtMs: number;
  /** Differs after the triggers are reinstalled or a backup is restored. */
  installationId: number;
  /** Transactions with this id or a higher one had not finished. */
  nextTransactionId: number;
  /** The transactions with a lower id that had not finished. */
  openTransactionIds: number[];
}

export function formatCursor(cursor: ChangeCursor): string {
  const { issuedAtMs, installationId, nextTransactionId, openTransactionIds } = cursor;
  return [issuedAtMs, installationId, nextTransactionId, ...openTransactionIds].join(".");
}

/** Returns undefined when `text` is malformed, or so old that the log may lack its changes. */
export function parseCursor(text: string, now: Date): ChangeCursor | undefined {
  if (!/^\d{1,15}(\.\d{1,15}){2,}$/.test(text)) return undefined;
  const numbers = text.split(".").map(Number);
  const [issuedAtMs = 0, installationId = 0, nextTransactionId = 0, ...openTransactionIds] = numbers;
  if (Math.abs(now.getTime() - issuedAtMs) > hoursToMilliseconds(MAX_CURSOR_AGE_HOURS)) return undefined;
  return { issuedAtMs, installationId, nextTransactionId, openTransactionIds };
}
