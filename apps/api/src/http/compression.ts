import compress from "@fastify/compress";

import type { App } from "./routing.ts";

/** `accessToken`, `refreshToken`, `qrToken` and the URL that pays a booking. */
const SECRET_FIELD_PATTERN = /Token":|"checkoutUrl":/;

export async function registerCompression(app: App): Promise<void> {
  // The compressed size of a secret beside text that another user controls can disclose it (BREACH).
  app.addHook("onSend", (_request, reply, payload, done) => {
    if (typeof payload === "string" && SECRET_FIELD_PATTERN.test(payload)) {
      reply.header("cache-control", "no-store, no-transform");
    }
    done();
  });

  await app.register(compress, {
    encodings: ["gzip"],
    zlibOptions: { level: 3 },
    respectNoTransform: true,
    // A streamed response keeps 256 KB of zlib state until a slow client has read it.
    syncThreshold: 256 * 1024,
    globalDecompression: false
  });
}
