const SERIAL_NUMBER_DIGITS = 6;

/** `RF00`, with each letter replaced by its ISO 11649 number. */
const CHECK_SUFFIX = "271500";

/** ISO 7064 MOD 97-10, computed digit by digit so that no intermediate value overflows. */
function calculateCheckDigits(digits: string): string {
  const remainder = [...(digits + CHECK_SUFFIX)].reduce((rest, digit) => (rest * 10 + Number(digit)) % 97, 0);
  return String(98 - remainder).padStart(2, "0");
}

/** The ISO 11649 creditor reference of a booking. `serialNumber` 42 gives `RF34000042`. */
export function formatPaymentReference(serialNumber: number): string {
  const digits = String(serialNumber).padStart(SERIAL_NUMBER_DIGITS, "0");
  return `RF${calculateCheckDigits(digits)}${digits}`;
}
