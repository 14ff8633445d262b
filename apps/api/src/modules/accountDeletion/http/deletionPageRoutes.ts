import formbody from "@fastify/formbody";
import { errorStatuses } from "@rueda/shared/errors";
import { loginRequestSchema } from "@rueda/shared/schemas/accounts";
import type { FastifyReply } from "fastify";
import { z } from "zod";

import { AppError, convertZodError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publicAccess, type App } from "../../../http/routing.ts";
import { getPageLanguage } from "../../../pages/getPageLanguage.ts";
import { sendPage } from "../../../pages/sendPage.ts";
import { getClientInput } from "../../accounts/index.ts";
import { deleteAccountByCredentials } from "../application/deleteAccount.ts";
import { deletionPageTexts, getDeletionErrorText } from "../domain/deletionPageTexts.ts";

const PAGE_PATH = "/delete-account";

const formSchema = loginRequestSchema.extend({ isConfirmed: z.literal("on") });
const typedEmailSchema = z.object({ email: z.string().max(254) }).catch({ email: "" });

interface PageState {
  isDeleted?: boolean;
  email?: string;
  error?: AppError;
}

/** The page on which a user deletes their account without the app, as Google Play requires. */
export function registerDeletionPageRoutes(app: App, dependencies: Dependencies): void {
  function sendDeletionPage(reply: FastifyReply, { isDeleted = false, email = "", error }: PageState) {
    const language = getPageLanguage(reply.request);
    const texts = deletionPageTexts[language];
    return sendPage(reply, dependencies.settings, {
      templateName: "deleteAccount",
      language,
      title: isDeleted ? texts.deletedTitle : texts.title,
      values: { texts, isDeleted, email, errorText: error && getDeletionErrorText(texts, error) }
    });
  }

  app.get(PAGE_PATH, { config: publicAccess }, (_request, reply) => sendDeletionPage(reply, {}));

  // Only this scope accepts a form body.
  app.register(async (scope) => {
    await scope.register(formbody);

    scope.post(PAGE_PATH, { config: publicAccess }, async (request, reply) => {
      try {
        const form = formSchema.safeParse(request.body);
        if (!form.success) throw convertZodError(form.error);
        await deleteAccountByCredentials(dependencies, { ...form.data, ...getClientInput(request) });
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        const { email } = typedEmailSchema.parse(request.body);
        return sendDeletionPage(reply.status(errorStatuses[error.code]), { email, error });
      }
      return sendDeletionPage(reply, { isDeleted: true });
    });
  });
}
