import { randomBytes } from "node:crypto";

export function formatBookingReference(serialNumber: number): string {
  return `B-${String(serialNumber).padStart(4, "0")}`;
}

export function generateQrToken(): string {
  return randomBytes(18).toString("base64url");
}
