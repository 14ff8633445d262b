import { Readable } from "node:stream";

import { isString, uniq } from "es-toolkit";

import type { Database } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  findPhotoContent,
  listEventSummaries,
  listSectionRows,
  type ExportRow
} from "../infrastructure/exportQueries.ts";
import { exportSections } from "../infrastructure/exportSections.ts";
import { writeZipArchive, type ArchiveFile } from "../infrastructure/writeZipArchive.ts";

type UserRecords = Record<string, ExportRow[]>;

async function loadUserRecords(database: Database, userId: string): Promise<UserRecords> {
  const records: UserRecords = {};
  for (const [name, section] of Object.entries(exportSections)) {
    records[name] = await listSectionRows(database, section, userId);
  }
  const eventIds = Object.values(records)
    .flat()
    .map((row) => row.eventId)
    .filter(isString);
  return { ...records, events: await listEventSummaries(database, uniq(eventIds)) };
}

async function* readArchiveFiles(database: Database, records: UserRecords): AsyncGenerator<ArchiveFile> {
  yield { path: "data.json", content: Buffer.from(JSON.stringify(records, null, 2)) };
  for (const { id } of records.photos ?? []) {
    const content = await findPhotoContent(database, String(id));
    if (content) yield { path: `photos/${id}.jpg`, content };
  }
}

/** Returns a ZIP archive of the user's records and photos. */
export async function exportUserData({ database }: Dependencies, userId: string): Promise<Readable> {
  const records = await loadUserRecords(database, userId);
  return Readable.from(writeZipArchive(readArchiveFiles(database, records)), { objectMode: false });
}
