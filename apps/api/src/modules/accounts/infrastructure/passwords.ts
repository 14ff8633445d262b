import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";

// Unbounded hashing occupies all of libuv's threads and stalls file and DNS operations.
const limitHashing = pLimit(2);

/** Argon2id, with the library's defaults of 19 MiB and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return limitHashing(() => hash(password.normalize()));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return limitHashing(() => verify(passwordHash, password.normalize()));
}
