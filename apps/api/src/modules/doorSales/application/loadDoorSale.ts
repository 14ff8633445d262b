import type { DoorSale } from "@rueda/shared/schemas/doorSales";

import type { Executor } from "../../../database/connection.ts";
import { loadGuest } from "../../checkIn/index.ts";
import { listReceipts } from "../../payments/index.ts";

export async function loadDoorSale(executor: Executor, id: string, bookingId: string): Promise<DoorSale> {
  const receipts = await listReceipts(executor, { bookingId });
  const receipt = receipts.find(({ paymentId }) => paymentId === id) ?? null;
  return { id, guest: await loadGuest(executor, bookingId), receipt };
}
