import { everyone } from "../support/actors.ts";

export const eventPageCases = {
  "GET /e/:eventId": { allowed: everyone, buildRequest: ({ event }) => ({ params: { eventId: event.id } }) },
  "GET /.well-known/apple-app-site-association": { allowed: everyone },
  "GET /.well-known/assetlinks.json": { allowed: everyone }
};
