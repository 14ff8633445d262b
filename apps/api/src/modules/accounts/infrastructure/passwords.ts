import { hash, verify } from "@node-rs/argon2";

import { createWorkQueue } from "../../../workQueue.ts";

// Unbounded hashing occupies all of libuv's threads and stalls file and DNS operations.
// A full queue drains well within the app's request timeout.
const runHashTask = createWorkQueue({ name: "password hash", concurrency: 2, maxWaitingCount: 200 });

/** Argon2id, with the library's defaults of 19 MiB and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return runHashTask(() => hash(password.normalize()));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return runHashTask(() => verify(passwordHash, password.normalize()));
}
