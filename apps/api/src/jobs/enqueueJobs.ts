import { hash } from "node:crypto";

import { memoize } from "es-toolkit";

import type { Database, Transaction } from "../database/connection.ts";
import type { JobDefinition, JobQueue } from "./jobQueue.ts";

/** Before the first retry of a failed job. Later retries back off. */
export const RETRY_DELAY_SECONDS = 30;

const getStatementName = memoize((text: string) => hash("sha256", text, "base64url"));

/**
 * Enqueues one job per payload. The jobs commit or roll back with `executor`. A module that cannot import
 * the definition, which is in a higher tier, passes its name.
 */
export async function enqueueJobs<Payload extends object>(
  executor: Database | Transaction,
  jobQueue: JobQueue,
  job: JobDefinition<Payload> | Pick<JobDefinition, "name">,
  payloads: Payload[]
): Promise<void> {
  if (payloads.length === 0) return;
  const jobs = payloads.map((data) => ({ data }));
  // Every booking and payment runs this 3 KB statement. With a name, it is planned once per connection.
  const executeSql = (text: string, values?: unknown[]) =>
    executor.$client.query({ name: getStatementName(text), text, values });
  await jobQueue.insert(job.name, jobs, { db: { executeSql } });
}
