import {
  authResultSchema,
  loginRequestSchema,
  refreshTokenRequestSchema,
  registerRequestSchema,
  resetCodeRequestSchema,
  resetPasswordRequestSchema
} from "@rueda/shared/schemas/accounts";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, publicAccess, type App } from "../../../http/routing.ts";
import { refreshAuthSession, signIn, signOut } from "../application/authSessions.ts";
import { registerAttendee } from "../application/createAccount.ts";
import { requestResetCode } from "../application/requestResetCode.ts";
import { resetPassword } from "../application/resetPassword.ts";

const authResponse = buildResponseSchema(authResultSchema);

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    "/auth/register",
    { config: publicAccess, schema: { body: registerRequestSchema, response: authResponse } },
    async ({ body }) => ({ data: await registerAttendee(dependencies, body) })
  );

  app.post(
    "/auth/login",
    { config: publicAccess, schema: { body: loginRequestSchema, response: authResponse } },
    async ({ body }) => ({ data: await signIn(dependencies, body) })
  );

  app.post(
    "/auth/refresh",
    { config: publicAccess, schema: { body: refreshTokenRequestSchema, response: authResponse } },
    async ({ body }) => ({ data: await refreshAuthSession(dependencies, body.refreshToken) })
  );

  app.post(
    "/auth/logout",
    { config: publicAccess, schema: { body: refreshTokenRequestSchema, response: emptyResponse } },
    async ({ body }) => {
      await signOut(dependencies, body.refreshToken);
      return { data: null };
    }
  );

  app.post(
    "/auth/password-reset/request",
    { config: publicAccess, schema: { body: resetCodeRequestSchema, response: emptyResponse } },
    async ({ body }) => {
      await requestResetCode(dependencies, body.email);
      return { data: null };
    }
  );

  app.post(
    "/auth/password-reset/confirmation",
    { config: publicAccess, schema: { body: resetPasswordRequestSchema, response: authResponse } },
    async ({ body }) => ({ data: await resetPassword(dependencies, body) })
  );
}
