import formbody from "@fastify/formbody";

import type { Dependencies } from "../../../dependencies.ts";
import { publicAccess, type App } from "../../../http/routing.ts";
import { getClientInput } from "../../accounts/index.ts";
import { requireLinkedBooking } from "../application/requireLinkedBooking.ts";
import { LINK_PATH_PREFIX } from "../domain/accessCode.ts";
import { submitAnswerForm } from "./answerForm.ts";
import { sendBookingPage, sendLinkErrorPage } from "./sendBookingPage.ts";

const PAGE_PATH = `${LINK_PATH_PREFIX}:code`;

interface PageRoute {
  Params: { code: string };
}

/** The page of an unregistered attendee. Every response of the server has `Referrer-Policy: no-referrer`. */
export function registerBookingPageRoutes(app: App, dependencies: Dependencies): void {
  app.register(async (scope) => {
    scope.addHook("onSend", async (_request, reply) => {
      reply.header("x-robots-tag", "noindex, nofollow");
    });
    scope.setErrorHandler((error, _request, reply) => sendLinkErrorPage(reply, dependencies, error));

    scope.get<PageRoute>(PAGE_PATH, { config: publicAccess }, async (request, reply) => {
      const { code } = request.params;
      const booking = await requireLinkedBooking(dependencies, { code, ...getClientInput(request) });
      return sendBookingPage(reply, dependencies, { booking, code });
    });

    await scope.register(formbody);
    scope.post<PageRoute>(PAGE_PATH, { config: publicAccess }, async (request, reply) => {
      const { code } = request.params;
      const input = { code, ...getClientInput(request) };
      const { id } = await requireLinkedBooking(dependencies, input);
      const formResult = await submitAnswerForm(dependencies, id, request.body);
      const booking = await requireLinkedBooking(dependencies, input);
      return sendBookingPage(reply.status(formResult.statusCode), dependencies, {
        booking,
        code,
        formResult
      });
    });
  });
}
