import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import { BYTES_PER_MEGABYTE } from "@rueda/shared/limits";
import type { PhotoSize } from "@rueda/shared/schemas/photos";
import { limitAsync } from "es-toolkit";
import { LRUCache } from "lru-cache";

import type { Executor } from "../../../database/connection.ts";
import { readPhotoBytes } from "./photoRepository.ts";

const CHUNK_BYTES = 64 * 1024;
const MAX_CACHED_CHUNK_COUNT = (16 * BYTES_PER_MEGABYTE) / CHUNK_BYTES;

/** A photo never changes, so everyone who downloads it shares one query and one buffer per chunk. */
const chunkCache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  max: MAX_CACHED_CHUNK_COUNT,
  // A chunk that is evicted while it loads still reaches the downloads that wait for it.
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleChunk, { context: readChunk }) => readChunk()
});

/** Otherwise thousands of downloads write in one turn of the event loop, and a scan waits for all of them. */
const MAX_CHUNKS_PER_TURN = 8;
const waitForTurn = limitAsync(() => setImmediate(), MAX_CHUNKS_PER_TURN);

interface PhotoFile {
  id: string;
  size: PhotoSize;
  byteCount: number;
}

async function* readChunks(executor: Executor, { id, size, byteCount }: PhotoFile) {
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    const readChunk = () => readPhotoBytes(executor, { id, size, offset, byteCount: CHUNK_BYTES });
    const chunk = await chunkCache.forceFetch(`${id}:${size}:${offset}`, { context: readChunk });
    await waitForTurn();
    yield chunk;
  }
}

/** Reads only as fast as its consumer, so a download that stalls holds one chunk and not the photo. */
export function createPhotoStream(executor: Executor, file: PhotoFile): Readable {
  return Readable.from(readChunks(executor, file), { highWaterMark: 0 });
}
