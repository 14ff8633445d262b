import assert from "node:assert/strict";
import { test } from "node:test";

import { changeRules } from "../../src/modules/changes/infrastructure/changeRules.ts";
import { database } from "../support/harness.ts";

const exemptTablesByReason = {
  "no response shows them": [
    "attempt_counters",
    "auth_sessions",
    "extra_orders",
    "import_mappings",
    "imported_rows",
    "password_resets",
    "receipt_counter",
    "resource_changes",
    "sales_notices",
    "send_histories"
  ],
  "every write also updates the booking or the payment": [
    "booking_extras",
    "instalments",
    "receipts",
    "replaced_codes"
  ],
  "chat frames deliver their changes": ["admin_chats", "channel_counters", "messages", "read_cursors"],
  "the content of a row never changes": ["photos", "translations"]
};

test("every table has change rules or is exempt", async () => {
  const { rows } = await database.execute("select tablename from pg_tables where schemaname = 'public'");
  const declaredTables = [...Object.keys(changeRules), ...Object.values(exemptTablesByReason).flat()];

  assert.deepEqual(declaredTables.sort(), rows.map((row) => row.tablename).sort());
});

// PostgreSQL checks the columns in a trigger's statement only when the statement first runs.
for (const [table, rules] of Object.entries(changeRules)) {
  test(`the rules of ${table} are valid SQL`, async () => {
    const expressions = rules.flatMap(({ audiences, watchedValue }) =>
      [...audiences, watchedValue ?? []].flat()
    );
    const columns = expressions.map((buildSql) => `(${buildSql("changed")})`);

    await assert.doesNotReject(database.execute(`select ${columns.join()} from ${table} changed limit 0`));
  });
}
