import type { Translation } from "@rueda/shared/schemas/translations";
import { and, eq, sql } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { translations, type TranslationKey } from "./tables.ts";

export async function findTranslation(
  executor: Executor,
  { recordId, field, target }: TranslationKey
): Promise<Translation | undefined> {
  const [translation] = await executor
    .select({ text: translations.text, source: translations.source })
    .from(translations)
    .where(
      and(eq(translations.recordId, recordId), eq(translations.field, field), eq(translations.target, target))
    );
  return translation;
}

export async function insertTranslation(
  executor: Executor,
  row: TranslationKey & Translation
): Promise<void> {
  await executor.insert(translations).values(row).onConflictDoNothing();
}

export async function deleteTranslations(executor: Executor, recordIds: string[]): Promise<void> {
  await executor.delete(translations).where(sql`${translations.recordId} = any(${sql.param(recordIds)})`);
}
