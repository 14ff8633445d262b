import type { DanceRole } from "@rueda/shared/schemas/danceRoles";
import type { Answers } from "@rueda/shared/schemas/questions";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { saveAnswers } from "../../answers/index.ts";
import { lockBooking, requireActiveStatus } from "../../bookings/index.ts";
import { saveDanceRole } from "../../danceRoles/index.ts";
import { createInvalidCodeError } from "./requireLinkedBooking.ts";

interface LinkedAnswers {
  /** From `requireLinkedBooking`. */
  bookingId: string;
  answers: Answers;
  danceRole?: DanceRole;
}

/** The link's holder acts as the unregistered attendee, so the attendee's deadline applies. */
export function saveLinkedAnswers(
  dependencies: Dependencies,
  { bookingId, answers, danceRole }: LinkedAnswers
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    if (booking.isAttendeeRegistered) throw createInvalidCodeError();
    requireActiveStatus(booking);

    const user = { id: booking.userId, role: "attendee" } as const;
    await saveAnswers(transaction, booking, { user, answers }, dependencies.clock.now());
    if (danceRole) await saveDanceRole(transaction, dependencies, booking, { user, danceRole });
  });
}
