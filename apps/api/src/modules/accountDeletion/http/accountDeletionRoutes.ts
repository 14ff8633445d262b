import { deleteAccountRequestSchema } from "@rueda/shared/schemas/accounts";

import type { Dependencies } from "../../../dependencies.ts";
import { emptyResponse, type App } from "../../../http/routing.ts";
import { getClientInput } from "../../accounts/index.ts";
import { deleteSignedInAccount } from "../application/deleteAccount.ts";

export function registerAccountDeletionRoutes(app: App, dependencies: Dependencies): void {
  app.delete(
    "/me",
    { schema: { body: deleteAccountRequestSchema, response: emptyResponse } },
    async (request) => {
      const { user, body } = request;
      await deleteSignedInAccount(dependencies, { ...body, ...getClientInput(request), user });
      return { data: null };
    }
  );
}
