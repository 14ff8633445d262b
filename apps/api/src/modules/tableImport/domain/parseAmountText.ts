import { parseAmount, type ParsedAmount } from "@rueda/shared/rules/money";

/** `-12,00`, `12,00-` or `(12,00)`. Each alternative captures the number. */
const NEGATIVE_AMOUNT = /^[-−–](.+)$|^(.+)[-−–]$|^\((.+)\)$/;

/** A formula's result, such as `59.666666666666664`, which a spreadsheet shows rounded. */
const UNROUNDED_AMOUNT = /^\d+[.,]\d{4,}$/;

function parseUnsignedAmount(text: string): ParsedAmount {
  if (!UNROUNDED_AMOUNT.test(text)) return parseAmount(text);
  return { cents: Math.round(Number(text.replace(",", ".")) * 100) };
}

/** Parses a positive or negative euro amount. */
export function parseAmountText(text: string): ParsedAmount {
  const signedText = text.replace(/€|eur(?:os?)?/i, "").trim();
  const negatedText = NEGATIVE_AMOUNT.exec(signedText)?.slice(1).find(Boolean);
  if (negatedText === undefined) return parseUnsignedAmount(signedText.replace(/^\+/, ""));

  const amount = parseUnsignedAmount(negatedText);
  return "cents" in amount && amount.cents > 0 ? { cents: -amount.cents } : amount;
}

/** Returns null for a text that is no amount. */
export function findAmountCents(text = ""): number | null {
  const amount = parseAmountText(text);
  return "cents" in amount && Number.isSafeInteger(amount.cents) ? amount.cents : null;
}
