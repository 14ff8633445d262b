import type { Dependencies } from "../../../dependencies.ts";
import type { App } from "../../../http/routing.ts";
import { exportUserData } from "../application/exportUserData.ts";

const MAX_EXPORTS_PER_MINUTE = 3;

export function registerDataExportRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/me/data-export",
    { config: { rateLimit: { max: MAX_EXPORTS_PER_MINUTE } } },
    async ({ user }, reply) => {
      const archive = await exportUserData(dependencies, user.id);
      return reply
        .type("application/zip")
        .header("content-disposition", 'attachment; filename="rueda-data.zip"')
        .send(archive);
    }
  );
}
