import { AppError } from "../../../appError.ts";

const foreignCodes = new Set(Intl.supportedValuesOf("currency").filter((code) => code !== "EUR"));

/** A code that follows a label or an amount. Elsewhere in a title, `CUP` or `TOP` is a word. */
const LABELLED_CURRENCY =
  /(?:divisa|moneda|currency|importe|amount|abono|saldo|balance|\d[.,]\d\d)(?: en| in)?[\s:([]*([a-z]{3}\b|[$£¥])/gi;

export function createCurrencyError(currency: string): AppError {
  const message = `statement has currency ${currency}; expected EUR`;
  return new AppError("STATEMENT_CURRENCY_UNSUPPORTED", message, { currency });
}

/** `text` is an amount cell or a currency cell. */
export function requireEuroCell(text: string): void {
  const tokens = text.toUpperCase().match(/\p{L}+|[$£¥]/gu) ?? [];
  const currency = tokens.find((token) => foreignCodes.has(token) || /[$£¥]/.test(token));
  if (currency) throw createCurrencyError(currency);
}

/** `line` is a title row or a header row, such as `Divisa: USD` or `Fecha Concepto Importe (GBP)`. */
export function requireEuroHeading(line: string): void {
  for (const [, currency = ""] of line.matchAll(LABELLED_CURRENCY)) requireEuroCell(currency);
}
