import { readFileSync } from "node:fs";

import { publicAccess, type App } from "../http/routing.ts";

/** The Latin letters of Bricolage Grotesque Bold. */
const titleFont = readFileSync(new URL("assets/title.woff2", import.meta.url));

export function registerPageAssetRoutes(app: App): void {
  app.get("/assets/title.woff2", { config: publicAccess }, (_request, reply) =>
    reply.type("font/woff2").header("cache-control", "public, max-age=2592000").send(titleFont)
  );
}
