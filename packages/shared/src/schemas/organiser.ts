import { z } from "zod";

import { createNameSchema, createTextSchema, phoneSchema } from "./fields.ts";
import { expectedVersionField } from "./preconditions.ts";

/** The limit of a SEPA credit transfer's beneficiary name. */
const MAX_ACCOUNT_HOLDER_LENGTH = 70;

export const bankMethods = ["bank_transfer", "bizum"] as const;
export type BankMethod = (typeof bankMethods)[number];

/** The response of `GET /payment-accounts`. A method is available once its `iban` or `bizumPhone` is set. */
export const paymentAccountsSchema = z.object({
  /** Never null while `iban` is set. */
  accountHolder: z.string().nullable(),
  /** In upper case, without spaces. */
  iban: z.string().nullable(),
  /** E.164. */
  bizumPhone: z.string().nullable()
});
export type PaymentAccounts = z.infer<typeof paymentAccountsSchema>;

/** The response of `GET /organiser-settings`. */
export const organiserSettingsSchema = paymentAccountsSchema.extend({
  address: z.string().nullable(),
  /** The rate that new receipts state as included in their amount. */
  vatPercent: z.number().nullable(),
  version: z.int()
});
export type OrganiserSettings = z.infer<typeof organiserSettingsSchema>;

/** Removes the separators and the "IBAN" label that a typed or pasted account number can have. */
function normalizeIban(text: string): string {
  return text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "")
    .replace(/^IBAN/, "");
}

/** The server validates `iban`, which keeps the table of national formats out of the app's bundle. */
export const organiserFieldSchemas = {
  accountHolder: createNameSchema(MAX_ACCOUNT_HOLDER_LENGTH),
  iban: createTextSchema(80).overwrite(normalizeIban),
  bizumPhone: phoneSchema,
  address: createTextSchema(300).min(1),
  vatPercent: z.number().min(0.01).max(99).multipleOf(0.01)
};

/** The body of `PATCH /organiser-settings`. Null clears a field. */
export const updateOrganiserSettingsRequestSchema = z.object({
  accountHolder: organiserFieldSchemas.accountHolder.nullish(),
  iban: organiserFieldSchemas.iban.nullish(),
  bizumPhone: organiserFieldSchemas.bizumPhone.nullish(),
  address: organiserFieldSchemas.address.nullish(),
  vatPercent: organiserFieldSchemas.vatPercent.nullish(),
  ...expectedVersionField
});
export type UpdateOrganiserSettingsRequest = z.infer<typeof updateOrganiserSettingsRequestSchema>;
