import { AppError } from "./appError.ts";

// A request carries the value that its user saw. An absent `expected…` field accepts any value.
// Call these under the record's lock, and after the check for a repeated `id`.

export function requireExpectedTotal(totalCents: number, expectedTotalCents = totalCents): void {
  if (totalCents === expectedTotalCents) return;
  const message = `totalCents ${totalCents} differs from expectedTotalCents ${expectedTotalCents}`;
  throw new AppError("PRICE_CHANGED", message, { totalCents, expectedTotalCents });
}

export function requireExpectedOutstanding(
  outstandingCents: number,
  expectedOutstandingCents = outstandingCents
): void {
  if (outstandingCents === expectedOutstandingCents) return;
  const message = `outstandingCents ${outstandingCents} differs from expectedOutstandingCents ${expectedOutstandingCents}`;
  throw new AppError("BALANCE_CHANGED", message, { outstandingCents, expectedOutstandingCents });
}

export function requireExpectedVersion(version: number, expectedVersion = version): void {
  if (version === expectedVersion) return;
  const message = `version ${version} differs from expectedVersion ${expectedVersion}`;
  throw new AppError("VERSION_CONFLICT", message, { version });
}
