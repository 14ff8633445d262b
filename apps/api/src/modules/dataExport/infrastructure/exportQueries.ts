import { inArray, sql, type SQL } from "drizzle-orm";
import { camelCase, mapKeys } from "es-toolkit";

import type { Executor } from "../../../database/connection.ts";
import { events } from "../../events/index.ts";
import { omittedColumns, type ExportSection } from "./exportSections.ts";

export type ExportRow = Record<string, unknown>;

function buildRowSource(section: ExportSection, userId: string): SQL {
  const table = sql.identifier(section.table);
  if ("userColumns" in section) {
    return sql`${table} where ${userId}::uuid in ${section.userColumns.map((name) => sql.identifier(name))}`;
  }
  const { column, parent, parentColumn } = section;
  const parentKeys = sql`select ${sql.identifier(parentColumn)} from ${buildRowSource(parent, userId)}`;
  return sql`${table} where ${sql.identifier(column)} in (${parentKeys})`;
}

async function listExportedColumns(executor: Executor, table: string): Promise<string[]> {
  const { fields } = await executor.execute(sql`select * from ${sql.identifier(table)} limit 0`);
  return fields.map(({ name }) => name).filter((name) => !omittedColumns.includes(name));
}

export async function listSectionRows(
  executor: Executor,
  section: ExportSection,
  userId: string
): Promise<ExportRow[]> {
  const columns = (await listExportedColumns(executor, section.table)).map((name) => sql.identifier(name));
  const { rows } = await executor.execute<{ record: ExportRow }>(sql`
    select to_json(records) as record
    from (select ${sql.join(columns, sql`, `)} from ${buildRowSource(section, userId)}) as records`);
  return rows.map(({ record }) => mapKeys(record, (_value, name) => camelCase(name)));
}

export function listEventSummaries(executor: Executor, eventIds: string[]) {
  const { id, name, city, startDate, endDate } = events;
  return executor.select({ id, name, city, startDate, endDate }).from(events).where(inArray(id, eventIds));
}

export async function findPhotoContent(executor: Executor, photoId: string): Promise<Buffer | undefined> {
  const { rows } = await executor.execute<{ full: Buffer }>(
    sql`select "full" from photos where id = ${photoId}`
  );
  return rows[0]?.full;
}
