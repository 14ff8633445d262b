import { hash, verify } from "@node-rs/argon2";

import { createWorkQueue } from "../../../workQueue.ts";

// Unbounded hashing occupies all of libuv's threads and stalls file and DNS operations.
// A full queue drains well within the app's request timeout.
const runHashTask = createWorkQueue({ name: "password hash", concurrency: 2, maxWaitingCount: 200 });

/** Of the equally strong Argon2id settings that OWASP lists, 7 MiB with 5 iterations takes the least CPU time. */
const hashOptions = { memoryCost: 7_168, timeCost: 5, parallelism: 1 };

/** A hash records its own settings, so changing `hashOptions` leaves stored hashes valid. */
export function hashPassword(password: string): Promise<string> {
  return runHashTask(() => hash(password.normalize(), hashOptions));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return runHashTask(() => verify(passwordHash, password.normalize()));
}
