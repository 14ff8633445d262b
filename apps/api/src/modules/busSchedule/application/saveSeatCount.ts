import { AppError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import { lockSeats, updateSeatCount } from "../infrastructure/seatRepository.ts";

/** A `seatCount` of null makes the route a free shuttle, which cannot have passengers. */
export async function saveSeatCount(
  transaction: Transaction,
  routeId: string,
  seatCount: number | null
): Promise<void> {
  const { booked } = await lockSeats(transaction, routeId);
  const capacity = seatCount ?? 0;
  if (capacity < booked) {
    throw new AppError("CAPACITY_BELOW_BOOKED", `seatCount ${seatCount} is below booked ${booked}`, {
      capacity,
      booked
    });
  }
  await updateSeatCount(transaction, routeId, seatCount);
}
