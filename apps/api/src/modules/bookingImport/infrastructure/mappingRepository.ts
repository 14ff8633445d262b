import { eq } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { importMappings, type ImportMappings } from "./tables.ts";

export async function findMappings(executor: Executor, eventId: string): Promise<ImportMappings | undefined> {
  return (await executor.select().from(importMappings).where(eq(importMappings.eventId, eventId))).at(0);
}

export async function saveMappings(transaction: Transaction, mappings: ImportMappings): Promise<void> {
  await transaction
    .insert(importMappings)
    .values(mappings)
    .onConflictDoUpdate({ target: importMappings.eventId, set: mappings });
}
