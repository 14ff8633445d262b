import { randomUUID } from "node:crypto";

import type { User } from "@rueda/shared/schemas/accounts";
import type { Announcement, AnnouncementRequest } from "@rueda/shared/schemas/announcements";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { requireEvent } from "../../events/index.ts";
import { notifyUsers } from "../../notifications/index.ts";
import {
  insertAnnouncement,
  listRecipientIds,
  requireAnnouncement
} from "../infrastructure/announcementRepository.ts";

export function sendAnnouncement(
  dependencies: Dependencies,
  { user, eventId, id = randomUUID(), title, body }: AnnouncementRequest & { user: User; eventId: string }
): Promise<Announcement> {
  const request = { id, eventId, senderId: user.id, title, body };

  return runTransaction(dependencies.database, async (transaction) => {
    await requireEvent(transaction, eventId);
    const userIds = await listRecipientIds(transaction, eventId);
    const announcement = await insertAnnouncement(transaction, {
      ...request,
      recipientCount: userIds.length,
      sentAt: dependencies.clock.now().toISOString()
    });
    if (!announcement) {
      const storedAnnouncement = await requireAnnouncement(transaction, id);
      requireSameRequest(storedAnnouncement, request);
      return storedAnnouncement;
    }

    await notifyUsers(transaction, dependencies, {
      userIds,
      target: { kind: "announcement", eventId, announcementId: id },
      getText: () => ({ title, body })
    });
    return announcement;
  });
}
