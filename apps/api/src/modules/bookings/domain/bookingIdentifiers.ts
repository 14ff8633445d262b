import { randomBytes } from "node:crypto";

export function formatBookingReference(serialNumber: number): string {
  return `B-${String(serialNumber).padStart(4, "0")}`;
}

/** Reads `B-0042`, `b 42` or `42`. Returns null for any other text. */
export function parseBookingReference(text: string): number | null {
  const match = /^b?[\s-]*(\d{1,12})$/i.exec(text);
  return match ? Number(match[1]) : null;
}

export function generateQrToken(): string {
  return randomBytes(18).toString("base64url");
}
