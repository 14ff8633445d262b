import { organiserFieldSchemas } from "@rueda/shared/schemas/organiser";
import { z } from "zod";

/** Outputs null for a blank field, which clears the setting. */
const nullableTextSchema = z.string().transform((text) => text.trim() || null);

/** Accepts `10`, `5,5` and `21 %`. */
const typedPercentSchema = nullableTextSchema.transform((text) =>
  text === null ? null : Number(text.replace(",", ".").replace("%", ""))
);

export const settingsFormSchema = z.object({
  accountHolder: nullableTextSchema.pipe(organiserFieldSchemas.accountHolder.nullable()),
  iban: nullableTextSchema.pipe(organiserFieldSchemas.iban.nullable()),
  bizumPhone: nullableTextSchema.pipe(organiserFieldSchemas.bizumPhone.nullable()),
  address: nullableTextSchema.pipe(organiserFieldSchemas.address.nullable()),
  vatPercent: typedPercentSchema.pipe(organiserFieldSchemas.vatPercent.nullable())
});
