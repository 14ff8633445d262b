import { deleteAccountRequestSchema } from "@rueda/shared/schemas/accounts";

import type { Dependencies } from "../../../dependencies.ts";
import { emptyResponse, type App } from "../../../http/routing.ts";
import { deleteAccount } from "../application/deleteAccount.ts";

export function registerAccountDeletionRoutes(app: App, dependencies: Dependencies): void {
  app.delete(
    "/me",
    { schema: { body: deleteAccountRequestSchema, response: emptyResponse } },
    async ({ user, body }) => {
      await deleteAccount(dependencies, { user, password: body.password });
      return { data: null };
    }
  );
}
