import {
  changeEmailRequestSchema,
  changePasswordRequestSchema,
  pushTokenRequestSchema,
  setRoleRequestSchema,
  updateProfileRequestSchema,
  userListQuerySchema,
  userSchema
} from "@rueda/shared/schemas/accounts";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import { createNotFoundError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  buildPageResponseSchema,
  emptyResponse,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import type { AccountHooks } from "../application/accountHooks.ts";
import { changeEmail, changePassword } from "../application/changeCredentials.ts";
import { registerPushToken } from "../application/registerPushToken.ts";
import { setRole } from "../application/setRole.ts";
import { updateProfile } from "../application/updateProfile.ts";
import { findContactableUser, searchUsers } from "../infrastructure/userRepository.ts";
import { getClientInput } from "./getClientInput.ts";

const userResponse = buildResponseSchema(userSchema);

export function registerUserRoutes(app: App, dependencies: Dependencies, hooks: AccountHooks): void {
  app.get("/me", { schema: { response: userResponse } }, async ({ user }) => ({ data: user }));

  app.patch(
    "/me",
    { schema: { body: updateProfileRequestSchema, response: userResponse } },
    async ({ user, body }) => ({
      data: await updateProfile(dependencies, hooks, { userId: user.id, changes: body })
    })
  );

  app.put(
    "/me/email",
    { schema: { body: changeEmailRequestSchema, response: userResponse } },
    async (request) => {
      const { user, body } = request;
      return { data: await changeEmail(dependencies, { ...body, ...getClientInput(request), user }) };
    }
  );

  app.put(
    "/me/password",
    { schema: { body: changePasswordRequestSchema, response: emptyResponse } },
    async (request) => {
      const { user, authSessionId, body } = request;
      await changePassword(dependencies, hooks, { ...body, ...getClientInput(request), user, authSessionId });
      return { data: null };
    }
  );

  app.put(
    "/me/push-token",
    { schema: { body: pushTokenRequestSchema, response: emptyResponse } },
    async ({ authSessionId, body }) => {
      await registerPushToken(dependencies, { ...body, authSessionId });
      return { data: null };
    }
  );

  app.get(
    "/users",
    {
      config: staffAccess,
      schema: { querystring: userListQuerySchema, response: buildPageResponseSchema(userSchema) }
    },
    ({ query }) => searchUsers(dependencies.database, query)
  );

  app.get(
    "/users/:id",
    { config: staffAccess, schema: { params: idParamsSchema, response: userResponse } },
    async ({ params }) => {
      const user = await findContactableUser(dependencies.database, params.id);
      if (!user) throw createNotFoundError("user", params.id);
      return { data: user };
    }
  );

  app.put(
    "/users/:id/role",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, body: setRoleRequestSchema, response: userResponse }
    },
    async ({ user, params, body }) => ({
      data: await setRole(dependencies, hooks, { ...body, userId: params.id, actorId: user.id })
    })
  );
}
