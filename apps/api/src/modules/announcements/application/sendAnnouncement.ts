import { randomUUID } from "node:crypto";

import type { User } from "@rueda/shared/schemas/accounts";
import type { Announcement, AnnouncementRequest } from "@rueda/shared/schemas/announcements";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { enqueueAnnouncementEmails, notifyUsers } from "../../notifications/index.ts";
import { insertAnnouncement, requireAnnouncement } from "../infrastructure/announcementRepository.ts";
import { loadDeliveryPlan } from "./loadDeliveryPlan.ts";

function requireExpectedRecipientCount(
  recipientCount: number,
  expectedRecipientCount = recipientCount
): void {
  if (recipientCount === expectedRecipientCount) return;
  const message = `recipientCount ${recipientCount} differs from expectedRecipientCount ${expectedRecipientCount}`;
  throw new AppError("RECIPIENT_COUNT_CHANGED", message, { recipientCount, expectedRecipientCount });
}

export function sendAnnouncement(
  dependencies: Dependencies,
  input: AnnouncementRequest & { user: User; eventId: string }
): Promise<Announcement> {
  const { user, eventId, id = randomUUID(), title, body, audience = {}, isEmailed = false } = input;
  const request = { id, eventId, senderId: user.id, title, body, audience, isEmailed };

  return runTransaction(dependencies.database, async (transaction) => {
    const { inboxUserIds, emailedBookings, counts } = await loadDeliveryPlan(
      transaction,
      dependencies,
      request
    );
    const announcement = await insertAnnouncement(transaction, {
      ...request,
      recipientCount: counts.recipientCount,
      sentAt: dependencies.clock.now().toISOString()
    });
    if (!announcement) {
      const storedAnnouncement = await requireAnnouncement(transaction, id);
      requireSameRequest(storedAnnouncement, request);
      return storedAnnouncement;
    }
    requireExpectedRecipientCount(counts.recipientCount, input.expectedRecipientCount);

    await notifyUsers(transaction, dependencies, {
      userIds: inboxUserIds,
      target: { kind: "announcement", eventId, announcementId: id },
      getText: () => ({ title, body })
    });
    await enqueueAnnouncementEmails(transaction, dependencies, emailedBookings, { title, body });
    return announcement;
  });
}
