import { parsePhoneNumberFromString } from "libphonenumber-js";

/** Groups the digits of an E.164 number for display: `+34 600 11 12 22`. */
export function formatPhoneNumber(phoneNumber: string): string {
  return parsePhoneNumberFromString(phoneNumber)?.formatInternational() ?? phoneNumber;
}
