import type { Dependencies } from "@rueda/api/dependencies";
import { publicAccess, type App } from "@rueda/api/http/routing";
import { instantSchema } from "@rueda/shared/schemas/fields";
import { z } from "zod";

import type { Fakes } from "../createFakes.ts";
import { runJobToCompletion } from "../runJobToCompletion.ts";

const config = publicAccess;

export function registerControlRoutes(app: App, dependencies: Dependencies, fakes: Fakes): void {
  app.get("/dev/clock", { config }, async () => ({ data: { now: fakes.clock.now() } }));

  app.put("/dev/clock", { config, schema: { body: z.object({ now: instantSchema }) } }, async ({ body }) => {
    fakes.clock.setTime(body.now);
    return { data: body };
  });

  app.post(
    "/dev/jobs/:name",
    { config, schema: { params: z.object({ name: z.string() }) } },
    async ({ params }) => {
      await runJobToCompletion(dependencies, params.name);
      return { data: null };
    }
  );

  app.get("/dev/pushes", { config }, async () => ({ data: fakes.pushSender.pushes }));

  app.get("/dev/emails", { config }, async () => ({ data: fakes.mailer.emails }));
}
