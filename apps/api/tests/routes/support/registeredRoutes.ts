import { registerApi } from "../../../src/app.ts";
import { createHttpServer } from "../../../src/http/createHttpServer.ts";
import { api } from "../../support/harness.ts";

/** The Zod schemas of each production route, keyed like `GET /events/:id`. */
export const registeredRoutes = new Map();

const app = await createHttpServer(api.dependencies);
app.addHook("onRoute", ({ method, url, schema = {} }) => {
  if (method !== "HEAD") registeredRoutes.set(`${method} ${url}`, schema);
});
await registerApi(app, api.dependencies);
await app.ready();
await app.close();

export const registeredFrameTypes = ["auth", ...app.realtime.frameHandlers.keys()];
