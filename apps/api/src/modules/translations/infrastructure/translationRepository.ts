import type { Translation } from "@rueda/shared/schemas/translations";
import { and, eq, sql } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { translations, type TranslationKey } from "./tables.ts";

/** Without `source`, finds the translation from the detected language. */
export async function findTranslation(
  executor: Executor,
  { recordId, field, target }: TranslationKey,
  source: string | undefined
): Promise<Translation | undefined> {
  const [translation] = await executor
    .select({ text: translations.text, source: translations.source })
    .from(translations)
    .where(
      and(
        eq(translations.recordId, recordId),
        eq(translations.field, field),
        eq(translations.target, target),
        source ? eq(translations.source, source) : eq(translations.isDetected, true)
      )
    );
  return translation;
}

export async function upsertTranslation(
  executor: Executor,
  row: typeof translations.$inferSelect
): Promise<void> {
  await executor
    .insert(translations)
    .values(row)
    .onConflictDoUpdate({
      target: [translations.recordId, translations.field, translations.target, translations.source],
      set: { isDetected: sql`${translations.isDetected} or ${row.isDetected}` }
    });
}

export async function deleteTranslations(executor: Executor, recordIds: string[]): Promise<void> {
  await executor.delete(translations).where(sql`${translations.recordId} = any(${sql.param(recordIds)})`);
}
