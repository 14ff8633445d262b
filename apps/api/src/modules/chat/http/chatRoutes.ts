import {
  adminChatItemSchema,
  adminChatSchema,
  channelParamsSchema,
  chatSummarySchema,
  eventStaffChatSummarySchema,
  eventUserParamsSchema,
  messageListQuerySchema,
  messageSchema,
  staffChatSummarySchema
} from "@rueda/shared/schemas/chat";
import { idParamsSchema, pageQuerySchema } from "@rueda/shared/schemas/fields";
import { translateRequestSchema, translationSchema } from "@rueda/shared/schemas/translations";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  buildPageResponseSchema,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { TranslationCache } from "../../translations/index.ts";
import { deleteMessage } from "../application/deleteMessages.ts";
import { listMessages } from "../application/listMessages.ts";
import { getAdminChat, getChatSummary, listChatSummaries } from "../application/readChats.ts";
import { translateMessage } from "../application/translateMessage.ts";
import { countUnreadAdminChats, listAdminChats } from "../infrastructure/adminChatRepository.ts";
import { countReportedMessages } from "../infrastructure/reportRepository.ts";
import { listStaffChatSummaries } from "../infrastructure/summaryViews.ts";

export function registerChatRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;
  const translationCache = new TranslationCache(dependencies);

  app.get(
    "/events/:id/chats",
    { schema: { params: idParamsSchema, response: buildResponseSchema(chatSummarySchema.array()) } },
    async ({ user, params }) => ({
      data: await listChatSummaries(dependencies, { user, eventId: params.id })
    })
  );

  app.get(
    "/channels/:channel",
    { schema: { params: channelParamsSchema, response: buildResponseSchema(chatSummarySchema) } },
    async ({ user, params }) => ({
      data: await getChatSummary(dependencies, { user, channel: params.channel })
    })
  );

  app.get(
    "/channels/:channel/messages",
    {
      schema: {
        params: channelParamsSchema,
        querystring: messageListQuerySchema,
        response: buildPageResponseSchema(messageSchema)
      }
    },
    ({ user, params, query }) => listMessages(dependencies, { user, channel: params.channel, query })
  );

  app.delete(
    "/messages/:id",
    { schema: { params: idParamsSchema, response: buildResponseSchema(messageSchema) } },
    async ({ user, params }) => ({ data: await deleteMessage(dependencies, { user, messageId: params.id }) })
  );

  app.post(
    "/translate",
    { schema: { body: translateRequestSchema, response: buildResponseSchema(translationSchema) } },
    async ({ user, body }) => ({
      data: await translateMessage(dependencies, translationCache, { user, ...body })
    })
  );

  app.get(
    "/events/:id/admin-chats",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: buildPageResponseSchema(adminChatItemSchema)
      }
    },
    ({ params, query }) => listAdminChats(database, params.id, query)
  );

  app.get(
    "/events/:id/admin-chats/:userId",
    {
      config: staffAccess,
      schema: { params: eventUserParamsSchema, response: buildResponseSchema(adminChatSchema) }
    },
    async ({ params }) => ({
      data: await getAdminChat(dependencies, { eventId: params.id, attendeeId: params.userId })
    })
  );

  app.get(
    "/staff-chat-summaries",
    { config: staffAccess, schema: { response: buildResponseSchema(eventStaffChatSummarySchema.array()) } },
    async () => ({ data: await listStaffChatSummaries(database) })
  );

  app.get(
    "/events/:id/staff-chat-summary",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, response: buildResponseSchema(staffChatSummarySchema) }
    },
    async ({ params }) => ({
      data: {
        unreadConversationCount: await countUnreadAdminChats(database, params.id),
        openReportCount: await countReportedMessages(database, params.id)
      }
    })
  );
}
