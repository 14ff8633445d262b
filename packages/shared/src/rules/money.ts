import { z } from "zod";

import { createFieldIssue } from "../schemas/fields.ts";

export type ParsedAmount = { cents: number } | { error: "AMOUNT_INVALID" | "AMOUNT_AMBIGUOUS" };

/** One separator before exactly three digits is a thousands separator or a decimal mark, by locale. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the euros, then the optional decimals. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,'’](\d{0,2}))?$/, // 1250,50 or 1250.50 or 1250'50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.250,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250.50
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/ // 1 250,50 or 1'250.50
];

/** Parses a euro amount as typed in any of the app's languages. */
export function parseAmount(text: string): ParsedAmount {
  const numberText = text.replace(/^\s*(?:€|eur)|(?:€|eur(?:os?)?)\s*$/gi, "").trim();
  if (AMBIGUOUS_AMOUNT.test(numberText)) return { error: "AMOUNT_AMBIGUOUS" };

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match || !/\d/.test(numberText)) return { error: "AMOUNT_INVALID" };

  const [, euros = "", decimals = ""] = match;
  const cents = Number(euros.replace(/\D/g, "") + decimals.padEnd(2, "0"));
  return Number.isSafeInteger(cents) ? { cents } : { error: "AMOUNT_INVALID" };
}

/** A form field that accepts typed euros and outputs cents. */
export const typedAmountSchema = z.string().transform((text, context) => {
  const amount = parseAmount(text);
  if ("cents" in amount) return amount.cents;
  context.addIssue({ code: "custom", ...createFieldIssue(amount.error, `cannot parse amount "${text}"`) });
  return z.NEVER;
});
