import { pageQuerySchema } from "@rueda/shared/schemas/fields";
import {
  markReadRequestSchema,
  notificationSchema,
  unreadCountSchema
} from "@rueda/shared/schemas/notifications";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  buildPageResponseSchema,
  emptyResponse,
  type App
} from "../../../http/routing.ts";
import { inboxChangedSignal } from "../application/notifyUsers.ts";
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead
} from "../infrastructure/notificationRepository.ts";

export function registerNotificationRoutes(app: App, { database, clock }: Dependencies): void {
  app.get(
    "/me/notifications",
    { schema: { querystring: pageQuerySchema, response: buildPageResponseSchema(notificationSchema) } },
    ({ user, query }) => listNotifications(database, user.id, query)
  );

  app.get(
    "/me/notifications/unread-count",
    { schema: { response: buildResponseSchema(unreadCountSchema) } },
    async ({ user }) => ({ data: { unreadCount: await countUnreadNotifications(database, user.id) } })
  );

  app.post(
    "/me/notifications/read",
    { schema: { body: markReadRequestSchema, response: emptyResponse } },
    async ({ user, body }) => {
      await markNotificationsRead(database, { userId: user.id, id: body.id, now: clock.now() });
      return { data: null };
    }
  );

  app.realtime.signals.onSignal(inboxChangedSignal, ({ userIds, kind }) => {
    for (const userId of userIds) app.realtime.connections.sendToUser(userId, { type: "notification", kind });
  });
}
