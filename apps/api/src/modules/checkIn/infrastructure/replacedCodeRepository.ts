import { hashQrToken } from "@rueda/shared/rules/entry";

import type { Transaction } from "../../../database/connection.ts";
import type { BookingRow } from "../../bookings/index.ts";
import { replacedCodes } from "./tables.ts";

/** Takes the booking as it was before its holder and `qrToken` changed. */
export async function recordReplacedCode(
  transaction: Transaction,
  { qrToken, userId }: Pick<BookingRow, "qrToken" | "userId">
): Promise<void> {
  await transaction.insert(replacedCodes).values({ tokenHash: hashQrToken(qrToken), holderId: userId });
}
