import type { Passenger } from "@rueda/shared/schemas/boarding";

import { createNotFoundError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockBooking } from "../../bookings/index.ts";
import { findBoarding, undoPassengerBoardings } from "../infrastructure/boardingRepository.ts";
import { listPassengersByIds } from "../infrastructure/passengerRepository.ts";
import type { BoardingInput } from "./boardingAccess.ts";

/** Also undoes its duplicates from other phones. A repeat changes nothing, so a later boarding stays. */
export function undoBoarding(
  { database }: Dependencies,
  { routeId }: BoardingInput,
  boardingId: string
): Promise<Passenger> {
  return runTransaction(database, async (transaction) => {
    const boarding = await findBoarding(transaction, boardingId);
    const bookingId = boarding?.routeId === routeId ? boarding.bookingId : null;
    if (!bookingId) throw createNotFoundError("boarding", boardingId);

    await lockBooking(transaction, bookingId);
    const currentBoarding = await findBoarding(transaction, boardingId);
    if (currentBoarding?.admission === "admitted")
      await undoPassengerBoardings(transaction, routeId, bookingId);
    return getSingleRow(await listPassengersByIds(transaction, [bookingId]));
  });
}
