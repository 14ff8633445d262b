import { EVENT_LINK_PREFIX } from "@rueda/shared/rules/eventLink";
import { discountCodeTextSchema } from "@rueda/shared/schemas/discountCodes";
import { idSchema } from "@rueda/shared/schemas/fields";
import { z } from "zod";

import { AppError, createNotFoundError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publicAccess, type App } from "../../../http/routing.ts";
import { getPageLanguage } from "../../../pages/getPageLanguage.ts";
import { sendPage } from "../../../pages/sendPage.ts";
import { loadPublicEvent } from "../application/loadPublicEvent.ts";
import { addProgramme } from "./addProgramme.ts";
import { buildEventPage, buildNotFoundPage, buildProgrammePage } from "./buildPages.ts";

const PAGE_PATH = `${EVENT_LINK_PREFIX}:eventId`;

/** An invalid parameter is ignored, so that a link that a chat has altered still opens the event. */
const querySchema = z.object({
  code: discountCodeTextSchema.optional().catch(undefined),
  /** Selects the page that continues the programme from this session. */
  sessionIndex: z.coerce.number().int().min(0).optional().catch(undefined)
});

export function registerEventPageRoutes(app: App, dependencies: Dependencies): void {
  const { settings, clock } = dependencies;

  app.register(async (scope) => {
    scope.setErrorHandler((error, request, reply) => {
      if (!(error instanceof AppError) || error.code !== "NOT_FOUND") throw error;
      return sendPage(reply.status(404), settings, buildNotFoundPage(getPageLanguage(request)));
    });

    scope.get<{ Params: { eventId: string } }>(
      PAGE_PATH,
      { config: publicAccess },
      async (request, reply) => {
        const eventId = idSchema.safeParse(request.params.eventId).data;
        if (!eventId) throw createNotFoundError("event", request.params.eventId);

        const publicEvent = await loadPublicEvent(dependencies, eventId);
        const context = {
          ...publicEvent,
          ...querySchema.parse(request.query),
          settings,
          language: getPageLanguage(request)
        };
        const page =
          context.sessionIndex === undefined
            ? buildEventPage(context, clock.now())
            : buildProgrammePage(context);
        return sendPage(reply, settings, addProgramme(page, context));
      }
    );
  });
}
