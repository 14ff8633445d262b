import { formatPaymentReference } from "@rueda/shared/rules/paymentReference";
import { isEqual, range, uniq, without } from "es-toolkit";

/** Banks group, wrap and change the case of a reference. With fewer digits, `RF` is the end of a word. */
const REFERENCE_MENTION = /R\s*F(?:[\s.-]*\d){5,12}\d?/gi;

/** Two check digits and six of the serial number. */
const REFERENCE_DIGIT_COUNT = 8;

/** The group lengths of the printed form, `RF34 0000 42`. */
const PRINTED_GROUP_LENGTHS = [2, 4, 2];

const BOOKING_NUMBER = /\b(?:B ?-? ?|(?:reserva|booking) (?:n[º°o.]* ?|#)?)(\d{1,6})\b(?![/,.]\d)/gi;

export interface References {
  /** The bookings whose check digits are valid. */
  serialNumbers: number[];
  /** The other bookings whose reference, mistyped, gives the same text. Most of them do not exist. */
  alternativeSerialNumbers: number[];
  /** False without a reference, and when any has wrong check digits or a wrong length. */
  isValid: boolean;
}

/** The check digits ignore leading zeros, so `digits` can lack a zero or have one more. */
function findSerialNumber(digits: string): number | undefined {
  const serialNumber = Number(digits.slice(2));
  const isValid =
    serialNumber > 0 && formatPaymentReference(serialNumber).startsWith(`RF${digits.slice(0, 2)}`);
  return isValid ? serialNumber : undefined;
}

/** The reference can end after any group of digits, because a date or an amount may follow it. */
function listReadings(digitGroups: string[]): string[] {
  return digitGroups.map((_, index) => digitGroups.slice(0, index + 1).join(""));
}

function listDigitInsertions(digits: string): string[] {
  return range(digits.length + 1).flatMap((index) =>
    range(10).map((digit) => `${digits.slice(0, index)}${digit}${digits.slice(index)}`)
  );
}

/**
 * A reference that lacks digits, with a number after it, looks like a wrapped one and is valid in 1 of 97
 * cases. Returns what the payer meant if the last of `digitGroups` is such a number.
 */
function listAlternativeReadings(digitGroups: string[]): string[] {
  const groupLengths = digitGroups.map((group) => group.length);
  if (isEqual(groupLengths, PRINTED_GROUP_LENGTHS)) return [];
  return listReadings(digitGroups.slice(0, -1)).flatMap((digits) =>
    digits.length === REFERENCE_DIGIT_COUNT - 1 ? listDigitInsertions(digits) : digits
  );
}

function listSerialNumbers(readings: string[]): number[] {
  return readings.flatMap((digits) => findSerialNumber(digits) ?? []);
}

function readMention(text: string): References {
  const digitGroups = text.match(/\d+/g) ?? [];
  const readings = listReadings(digitGroups);
  const completeReading = readings.find((digits) => digits.length === REFERENCE_DIGIT_COUNT);
  const serialNumber = completeReading && findSerialNumber(completeReading);
  if (!serialNumber) {
    return { serialNumbers: listSerialNumbers(readings), alternativeSerialNumbers: [], isValid: false };
  }

  const referenceGroups = digitGroups.slice(0, readings.indexOf(completeReading) + 1);
  const alternatives = listSerialNumbers(listAlternativeReadings(referenceGroups));
  return {
    serialNumbers: [serialNumber],
    alternativeSerialNumbers: without(alternatives, serialNumber),
    isValid: true
  };
}

export function findReferences(description: string): References {
  const mentions = (description.match(REFERENCE_MENTION) ?? []).map(readMention);
  return {
    serialNumbers: uniq(mentions.flatMap((mention) => mention.serialNumbers)),
    alternativeSerialNumbers: uniq(mentions.flatMap((mention) => mention.alternativeSerialNumbers)),
    isValid: mentions.length > 0 && mentions.every((mention) => mention.isValid)
  };
}

/** The serial numbers of `B-0042`, `b42` and `reserva 42`, which have no check digits. */
export function findBookingNumbers(description: string): number[] {
  return uniq([...description.matchAll(BOOKING_NUMBER)].map(([, digits]) => Number(digits)));
}
