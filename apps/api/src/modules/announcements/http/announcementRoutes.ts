import {
  announcementRequestSchema,
  announcementSchema,
  recipientCountsQuerySchema,
  recipientCountsSchema
} from "@rueda/shared/schemas/announcements";
import { idParamsSchema, pageQuerySchema } from "@rueda/shared/schemas/fields";
import {
  announcementTranslationSchema,
  translationLanguagesSchema
} from "@rueda/shared/schemas/translations";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  buildPageResponseSchema,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { TranslationCache } from "../../translations/index.ts";
import { countRecipients } from "../application/loadDeliveryPlan.ts";
import { sendAnnouncement } from "../application/sendAnnouncement.ts";
import { translateAnnouncement } from "../application/translateAnnouncement.ts";
import { listAnnouncements } from "../infrastructure/announcementRepository.ts";

export function registerAnnouncementRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;
  const translationCache = new TranslationCache(dependencies);

  app.post(
    "/events/:id/announcements",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        body: announcementRequestSchema,
        response: buildResponseSchema(announcementSchema)
      }
    },
    async ({ user, params, body }) => ({
      data: await sendAnnouncement(dependencies, { ...body, user, eventId: params.id })
    })
  );

  app.get(
    "/events/:id/announcements",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: buildPageResponseSchema(announcementSchema)
      }
    },
    ({ params, query }) => listAnnouncements(database, params.id, query)
  );

  app.get(
    "/events/:id/announcements/recipient-count",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        querystring: recipientCountsQuerySchema,
        response: buildResponseSchema(recipientCountsSchema)
      }
    },
    async ({ params, query }) => ({
      data: await countRecipients(dependencies, { ...query, eventId: params.id })
    })
  );

  app.post(
    "/announcements/:id/translation",
    {
      schema: {
        params: idParamsSchema,
        body: translationLanguagesSchema,
        response: buildResponseSchema(announcementTranslationSchema)
      }
    },
    async ({ user, params, body }) => ({
      data: await translateAnnouncement(dependencies, translationCache, {
        ...body,
        user,
        announcementId: params.id
      })
    })
  );
}
