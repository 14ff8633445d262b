import { sql } from "drizzle-orm";

import type { Database } from "../database/connection.ts";
import { invariants } from "./invariants.ts";

export type Violation = { invariant: string; recordId: string; actual: string; expected: string };

/** Checks every invariant in one read-only snapshot, so that it can run while the API takes writes. */
export function auditDatabase(database: Database): Promise<Violation[]> {
  return database.transaction(
    async (snapshot) => {
      const results: Violation[][] = [];
      for (const [invariant, query] of Object.entries(invariants)) {
        const { rows } = await snapshot.execute<Violation>(sql`
          select ${invariant}::text as invariant, record_id::text as "recordId", actual::text, expected::text
          from (${query}) as records (record_id, actual, expected)
          where actual is distinct from expected`);
        results.push(rows);
      }
      return results.flat();
    },
    { isolationLevel: "repeatable read", accessMode: "read only" }
  );
}
