import { formatPaymentReference } from "@rueda/shared/rules/paymentReference";
import { uniq } from "es-toolkit";

/** Banks group, wrap and change the case of a reference. With fewer digits, `RF` is the end of a word. */
const REFERENCE_MENTION = /R\s*F(?:[\s.-]*\d){5,12}\d?/gi;

/** Two check digits and six of the serial number. */
const REFERENCE_DIGIT_COUNT = 8;

/** Seven digits, then one that starts something else: `2 plazo`, `2º`, `1 de 3` or `5/2/2027`. */
const BORROWED_LAST_DIGIT =
  /^(?:\D*\d){7}\D+\d(?:[/,.-]\d|\.?[ºª°]|(?:er|o|a|st|nd|rd)\b|\s*(?:de \d|plazo|cuota|pago|persona|instal|payment))/i;

const BOOKING_NUMBER = /\b(?:B ?-? ?|(?:reserva|booking) (?:n[º°o.]* ?|#)?)(\d{1,6})\b(?![/,.]\d)/gi;

export interface References {
  /** The bookings whose check digits are valid. */
  serialNumbers: number[];
  /** False without a reference, and when any is mistyped or can be read in two ways. */
  isCertain: boolean;
}

/** The check digits ignore leading zeros, so `digits` can lack a zero or have one more. */
function findSerialNumber(digits: string): number | undefined {
  const serialNumber = Number(digits.slice(2));
  const isValid =
    serialNumber > 0 && formatPaymentReference(serialNumber).startsWith(`RF${digits.slice(0, 2)}`);
  return isValid ? serialNumber : undefined;
}

/** The reference can end after any group of digits, because a date or an amount may follow it. */
function readMention({ 0: text, index: startIndex, input }: RegExpExecArray): References {
  const digitGroups = text.match(/\d+/g) ?? [];
  const readings = digitGroups.flatMap((_, index) => {
    const digits = digitGroups.slice(0, index + 1).join("");
    const serialNumber = findSerialNumber(digits);
    return serialNumber ? { serialNumber, digitCount: digits.length } : [];
  });
  const exactReading = readings.find(({ digitCount }) => digitCount === REFERENCE_DIGIT_COUNT);
  // The number after a reference that lacks a digit completes it to a valid one in 1 of 97 cases.
  const mayLackDigit =
    readings.some(({ digitCount }) => digitCount === REFERENCE_DIGIT_COUNT - 1) ||
    BORROWED_LAST_DIGIT.test(input.slice(startIndex));
  return exactReading && !mayLackDigit
    ? { serialNumbers: [exactReading.serialNumber], isCertain: true }
    : { serialNumbers: readings.map((reading) => reading.serialNumber), isCertain: false };
}

export function findReferences(description: string): References {
  const mentions = [...description.matchAll(REFERENCE_MENTION)].map(readMention);
  return {
    serialNumbers: uniq(mentions.flatMap((mention) => mention.serialNumbers)),
    isCertain: mentions.length > 0 && mentions.every((mention) => mention.isCertain)
  };
}

/** The serial numbers of `B-0042`, `b42` and `reserva 42`, which have no check digits. */
export function findBookingNumbers(description: string): number[] {
  return uniq([...description.matchAll(BOOKING_NUMBER)].map(([, digits]) => Number(digits)));
}
