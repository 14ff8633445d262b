import type { User } from "@rueda/shared/schemas/accounts";
import type { Connection, CreateConnectionRequest } from "@rueda/shared/schemas/attendees";

import { createNotFoundError, createValidationError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockActiveUser, requireActiveUser } from "../../accounts/index.ts";
import { requireConfirmedBooking } from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { notifyUsers } from "../../notifications/index.ts";
import { connectionRequestTexts } from "../domain/connectionTexts.ts";
import { findReachableAttendee } from "../infrastructure/attendeeViews.ts";
import {
  deleteConnection,
  insertConnection,
  lockConnectionBetween,
  lockUserPair,
  updateConnectionState
} from "../infrastructure/connectionRepository.ts";
import { requirePeopleAccess } from "./requirePeopleAccess.ts";

/**
 * A repeat returns the existing connection, even a declined one, and notifies nobody.
 * A request to a user whose own request is waiting accepts that request.
 */
export async function requestConnection(
  dependencies: Dependencies,
  { user, eventId, toUserId }: CreateConnectionRequest & { user: User; eventId: string }
): Promise<Connection> {
  if (toUserId === user.id) {
    throw createValidationError([{ field: "toUserId", message: "must not be the requesting user" }]);
  }
  await requirePeopleAccess(dependencies, eventId, user);

  return runTransaction(dependencies.database, async (transaction) => {
    await requireActiveUser(transaction, user.id);
    await lockActiveUser(transaction, toUserId);
    await requireConfirmedBooking(transaction, eventId, user.id);
    await lockUserPair(transaction, user.id, toUserId);
    const recipient = await findReachableAttendee(transaction, { eventId, viewerId: user.id }, toUserId);
    if (!recipient) throw createNotFoundError("attendee", toUserId);

    const request = { eventId, fromUserId: user.id, toUserId };
    const existing = await lockConnectionBetween(transaction, request);
    if (existing) {
      if (existing.fromUserId === user.id) return existing;
      if (existing.state !== "declined") return updateConnectionState(transaction, existing.id, "accepted");
      // The user declined earlier, so the recipient's consent is requested again.
      await deleteConnection(transaction, existing.id);
    }

    const event = await requireEvent(transaction, eventId);
    await notifyUsers(transaction, dependencies, {
      userIds: [toUserId],
      target: { kind: "connection_request", eventId },
      getText: (language) =>
        connectionRequestTexts[language]({ senderName: user.name, eventName: event.name })
    });
    return insertConnection(transaction, { ...request, state: "requested" });
  });
}
