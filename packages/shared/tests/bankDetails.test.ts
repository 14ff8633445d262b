import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";
import generateQrCode from "sepa-payment-qr-code";

import { buildEpcPayload, formatIban } from "../src/rules/bankDetails.ts";
import { formatPaymentReference } from "../src/rules/paymentReference.ts";
import { calculateIncludedVat } from "../src/rules/payments.ts";

const account = { accountHolder: "Asociación Rueda", iban: "ES9121000418450200051332" };
const serialNumbers = fc.integer({ min: 1, max: 99_999_999 });

/** ISO 11649's own check: move the first four characters to the end, convert letters to numbers, and divide by 97. */
function hasValidChecksum(reference) {
  const digits = [...(reference.slice(4) + reference.slice(0, 4))].map((character) =>
    parseInt(character, 36)
  );
  return BigInt(digits.join("")) % 97n === 1n;
}

test("formats serial number 42 as RF34000042", () => {
  assert.equal(formatPaymentReference(42), "RF34000042");
});

test("gives every reference a valid ISO 11649 checksum", () => {
  fc.assert(
    fc.property(serialNumbers, (serialNumber) => hasValidChecksum(formatPaymentReference(serialNumber)))
  );
});

test("never turns a reference into another booking's by one mistyped digit", () => {
  const typos = fc.record({ index: fc.integer({ min: 2, max: 9 }), offset: fc.integer({ min: 1, max: 9 }) });
  fc.assert(
    fc.property(serialNumbers, typos, (serialNumber, { index, offset }) => {
      const characters = [...formatPaymentReference(serialNumber)];
      const mistyped = characters.with(index, String((Number(characters[index]) + offset) % 10)).join("");
      return formatPaymentReference(Number(mistyped.slice(4))) !== mistyped;
    })
  );
});

test("prints an IBAN in groups of four", () => {
  assert.equal(formatIban("DE89370400440532013000"), "DE89 3704 0044 0532 0130 00");
});

test("puts one reference in the EPC payload's structured field", () => {
  const expected = generateQrCode({
    name: account.accountHolder,
    iban: account.iban,
    amount: 81.84,
    structuredReference: "RF34000042"
  });

  const payload = buildEpcPayload({ ...account, amountCents: 8_184, paymentReferences: ["RF34000042"] });

  assert.equal(payload, expected.trimEnd());
});

test("puts several references in the EPC payload's free-text field", () => {
  const paymentReferences = ["RF74000001", "RF47000002"];
  const expected = generateQrCode({
    name: account.accountHolder,
    iban: account.iban,
    amount: 1200,
    unstructuredReference: "RF74000001 RF47000002"
  });

  const payload = buildEpcPayload({ ...account, amountCents: 120_000, paymentReferences });

  assert.equal(payload, expected.trimEnd());
});

test("calculates the VAT that a gross amount includes", () => {
  assert.equal(calculateIncludedVat(10_000, 21), 1_736);
});
