import { setTimeout } from "node:timers/promises";

import type { ServerFrame } from "@rueda/shared/schemas/realtime";
import { chunk } from "es-toolkit";

import { encodeFrame } from "../../../realtime/connection.ts";
import type { ConnectionRegistry } from "../../../realtime/connectionRegistry.ts";

// A broadcast lasts about a second at most.
const MAX_CHUNK_COUNT = 40;
const CHUNK_INTERVAL_MS = 25;
const MIN_CHUNK_SIZE = 25;

/**
 * Sends a low-priority frame to the subscribers in chunks. Writing to thousands of sockets at once blocks
 * the event loop, which doubles the latency of a message that arrives meanwhile.
 */
export async function broadcastGradually(
  connections: ConnectionRegistry,
  frame: ServerFrame & { channel: string }
): Promise<void> {
  const encodedFrame = encodeFrame(frame);
  const subscribers = [...connections.byChannel.get(frame.channel)];
  const chunkSize = Math.max(MIN_CHUNK_SIZE, Math.ceil(subscribers.length / MAX_CHUNK_COUNT));

  for (const [index, recipients] of chunk(subscribers, chunkSize).entries()) {
    if (index > 0) await setTimeout(CHUNK_INTERVAL_MS);
    for (const connection of recipients) {
      if (connection.channels.has(frame.channel)) connection.sendEncodedFrame(encodedFrame);
    }
  }
}
