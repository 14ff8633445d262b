import { and, lt, sql } from "drizzle-orm";

import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { events } from "../../events/index.ts";
import type { ChangeCursor } from "../domain/changeCursor.ts";
import { selectEventAudiences } from "./audienceRepository.ts";
import { TRIGGER_SCHEMA } from "./changeTriggers.ts";
import { resourceChanges } from "./tables.ts";

const { transactionId, audience, tagMask, loggedAt } = resourceChanges;

/** The snapshot of the statement that reads the changes, so that the next read starts exactly after them. */
const snapshotColumns = {
  installationId: sql`coalesce(to_regnamespace(${TRIGGER_SCHEMA})::oid, 0)`.mapWith(Number),
  nextTransactionId: sql`pg_snapshot_xmax(pg_current_snapshot())::text::bigint`.mapWith(Number),
  openTransactionIds: sql<
    number[]
  >`to_json(array(select pg_snapshot_xip(pg_current_snapshot())::text::bigint))`
};

// The upper bound excludes rows that were restored from a server with higher transaction ids.
const isAfterCursor = sql`
  ${transactionId} >= ${sql.placeholder("oldestId")} and ${transactionId} < (select ${snapshotColumns.nextTransactionId})
  and (${transactionId} >= ${sql.placeholder("nextId")} or ${transactionId} = any(${sql.placeholder("openIds")}))`;

/** Without a cursor, the parameters match no row. */
function buildCursorParameters(cursor: ChangeCursor | undefined) {
  const nextId = cursor?.nextTransactionId ?? Number.MAX_SAFE_INTEGER;
  const openIds = cursor?.openTransactionIds ?? [];
  return { nextId, openIds, oldestId: Math.min(nextId, ...openIds) };
}

const selectUserChanges = prepareQuery("select_user_changes", (executor) => {
  const eventAudiences = selectEventAudiences(executor, sql.placeholder("userId"));
  const userAudiences = sql`${sql.placeholder("accountAudiences")}::text[] || array(${eventAudiences})`;
  return executor
    .select({ ...snapshotColumns, tagMask: sql`coalesce(bit_or(${tagMask}), 0)`.mapWith(BigInt) })
    .from(resourceChanges)
    .where(and(sql`${audience} = any(${userAudiences})`, isAfterCursor));
});

const selectChangedAudiences = prepareQuery("select_changed_audiences", (executor) =>
  executor
    .select({ ...snapshotColumns, audiences: sql<string[]>`coalesce(json_agg(distinct ${audience}), '[]')` })
    .from(resourceChanges)
    .where(isAfterCursor)
);

const selectSnapshot = prepareQuery("select_snapshot", (executor) =>
  executor.select(snapshotColumns).from(sql`(select) single_row`)
);

export async function loadSnapshot(executor: Executor) {
  return getSingleRow(await selectSnapshot(executor).execute());
}

export async function loadUserChanges(
  executor: Executor,
  parameters: { userId: string; accountAudiences: string[] },
  cursor: ChangeCursor | undefined
) {
  return getSingleRow(
    await selectUserChanges(executor).execute({ ...parameters, ...buildCursorParameters(cursor) })
  );
}

export async function loadChangedAudiences(executor: Executor, cursor: ChangeCursor | undefined) {
  return getSingleRow(await selectChangedAudiences(executor).execute(buildCursorParameters(cursor)));
}

export async function listEventTimeZones(executor: Executor): Promise<string[]> {
  const rows = await executor.selectDistinct({ timeZone: events.timeZone }).from(events);
  return rows.map((row) => row.timeZone);
}

export async function deleteOldChanges(executor: Executor, maxAgeHours: number): Promise<void> {
  await executor
    .delete(resourceChanges)
    .where(lt(loggedAt, sql`now() - make_interval(hours => ${maxAgeHours})`));
}
