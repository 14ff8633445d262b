import type { Transaction } from "../../../database/connection.ts";
import { setCheckedInAt } from "../../bookings/index.ts";
import { listAdmissions, updateScan } from "../infrastructure/scanRepository.ts";

/** The earliest admission of the locked booking is its check-in, and each later one is a duplicate. */
export async function reconcileAdmissions(transaction: Transaction, bookingId: string): Promise<void> {
  const admissions = await listAdmissions(transaction, bookingId);
  for (const [index, { id }] of admissions.entries()) {
    await updateScan(transaction, id, { isConflict: index > 0 });
  }
  await setCheckedInAt(transaction, bookingId, admissions[0]?.scannedAt ?? null);
}
