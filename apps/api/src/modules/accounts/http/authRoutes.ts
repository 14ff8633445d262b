import {
  authResultSchema,
  loginRequestSchema,
  logoutRequestSchema,
  refreshTokenRequestSchema,
  registerRequestSchema,
  resetCodeRequestSchema,
  resetPasswordRequestSchema,
  signInResultSchema,
  signUpResultSchema
} from "@rueda/shared/schemas/accounts";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, publicAccess, type App } from "../../../http/routing.ts";
import type { AccountHooks } from "../application/accountHooks.ts";
import { refreshAuthSession, signIn, signOut } from "../application/authSessions.ts";
import { registerAttendee } from "../application/createAccount.ts";
import { requestResetCode } from "../application/requestResetCode.ts";
import { resetPassword } from "../application/resetPassword.ts";
import { getClientInput } from "./getClientInput.ts";

const signInResponse = buildResponseSchema(signInResultSchema);

export function registerAuthRoutes(app: App, dependencies: Dependencies, hooks: AccountHooks): void {
  app.post(
    "/auth/register",
    {
      config: publicAccess,
      schema: { body: registerRequestSchema, response: buildResponseSchema(signUpResultSchema) }
    },
    async (request) => ({
      data: await registerAttendee(dependencies, hooks, { ...request.body, ...getClientInput(request) })
    })
  );

  app.post(
    "/auth/login",
    { config: publicAccess, schema: { body: loginRequestSchema, response: signInResponse } },
    async (request) => ({ data: await signIn(dependencies, { ...request.body, ...getClientInput(request) }) })
  );

  app.post(
    "/auth/refresh",
    {
      config: publicAccess,
      schema: { body: refreshTokenRequestSchema, response: buildResponseSchema(authResultSchema) }
    },
    async ({ body }) => ({ data: await refreshAuthSession(dependencies, body.refreshToken) })
  );

  app.post(
    "/auth/logout",
    { config: publicAccess, schema: { body: logoutRequestSchema, response: emptyResponse } },
    async ({ body }) => {
      await signOut(dependencies, hooks, body);
      return { data: null };
    }
  );

  app.post(
    "/auth/password-reset/request",
    { config: publicAccess, schema: { body: resetCodeRequestSchema, response: emptyResponse } },
    async (request) => {
      await requestResetCode(dependencies, { ...request.body, ...getClientInput(request) });
      return { data: null };
    }
  );

  app.post(
    "/auth/password-reset/confirmation",
    { config: publicAccess, schema: { body: resetPasswordRequestSchema, response: signInResponse } },
    async (request) => ({
      data: await resetPassword(dependencies, hooks, { ...request.body, ...getClientInput(request) })
    })
  );
}
