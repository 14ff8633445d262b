import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { formatPaymentReference } from "@rueda/shared/rules/paymentReference";
import { range } from "es-toolkit";
import * as fc from "fast-check";

import { createNameFinder } from "../../src/modules/bankStatements/domain/createNameFinder.ts";
import { findDuplicates } from "../../src/modules/bankStatements/domain/findDuplicates.ts";
import { findBookingNumbers } from "../../src/modules/bankStatements/domain/findReferences.ts";
import { listCandidates, matchCredit } from "../../src/modules/bankStatements/domain/matchCredit.ts";
import { ACCOUNT } from "./statementFiles.ts";

const BOOKING_COUNT = 20_000;

function buildBooking(serialNumber, dueDates = ["2026-12-15", "2027-01-15", "2027-02-15"]) {
  const amounts = {
    unpaidInstalments: dueDates.map((dueDate) => ({ dueDate, unpaidCents: 6_000 })),
    nextInstalmentCents: 6_000,
    outstandingCents: 18_000
  };
  return { id: String(serialNumber), serialNumber, status: "pending", ...amounts };
}

const context = {
  listCandidates: (credit) => listCandidates(credit, { findByName: () => [], findByAmount: () => [] }),
  bookingsBySerialNumber: new Map(
    range(1, BOOKING_COUNT + 1).map((number) => [number, buildBooking(number)])
  ),
  recordedPaymentsByBookingId: new Map()
};

function listCreditedNumbers(description, amountCents = 6_000) {
  const { certainShares = [] } = matchCredit({ date: "2027-02-01", amountCents, description }, context);
  return certainShares.map((share) => share.booking.serialNumber);
}

describe("references", () => {
  const anySerialNumber = fc.integer({ min: 1, max: BOOKING_COUNT });
  const anySuffix = fc.constantFrom(
    "",
    " gandia",
    " 2",
    " 2 plazo",
    " 1º",
    " 1 de 3",
    " 5/2/27",
    " 15/02/2027",
    " 60,00 EUR",
    " 2027"
  );

  for (const text of [
    "RF34000042",
    "rf34 0000 42",
    "RF3400004 2 gandia",
    "R F34000\n042",
    "RUIZRF34-0000-42.",
    "RF34000042 2 plazo"
  ]) {
    test(`credits ${JSON.stringify(text)}`, () => assert.deepEqual(listCreditedNumbers(text), [42]));
  }

  for (const text of ["RF34000043", "RF3400042", "RF340000421", "B-0042", "RF34000042 y RF74000003"]) {
    test(`does not credit ${JSON.stringify(text)}`, () => assert.deepEqual(listCreditedNumbers(text), []));
  }

  test("does not credit a reference that stands beside one of an unknown booking", () => {
    assert.deepEqual(listCreditedNumbers(`RF34000042 ${formatPaymentReference(BOOKING_COUNT + 1)}`), []);
  });

  test("counts a repeated reference once", () => {
    assert.deepEqual(listCreditedNumbers("RF34000042 concepto RF34 0000 42", 2_500), [42]);
  });

  test("credits every booking's reference, whole or in groups of four", async () => {
    const property = fc.property(
      anySerialNumber,
      fc.boolean(),
      anySuffix,
      (serialNumber, isGrouped, suffix) => {
        const groups = formatPaymentReference(serialNumber).match(/.{1,4}/g);
        assert.deepEqual(listCreditedNumbers(`DE ANA ${groups.join(isGrouped ? " " : "")}${suffix}`), [
          serialNumber
        ]);
      }
    );

    await fc.assert(property, { seed: 15, numRuns: 2_000 });
  });

  test("never credits another booking for a mistyped reference", async () => {
    const anyTypo = fc.constantFrom(
      (characters, index, digit) => characters.with(index, digit),
      (characters, index, digit) => characters.toSpliced(index, 0, digit),
      (characters, index) => characters.toSpliced(index, 1),
      (characters, index) => characters.toSpliced(index - 1, 2, characters[index], characters[index - 1])
    );
    const property = fc.property(
      fc.record({
        serialNumber: anySerialNumber,
        applyTypo: anyTypo,
        index: fc.integer({ min: 2, max: 9 }),
        digit: fc.nat(9),
        suffix: anySuffix
      }),
      ({ serialNumber, applyTypo, index, digit, suffix }) => {
        const text = applyTypo([...formatPaymentReference(serialNumber)], index, digit).join("") + suffix;
        assert.deepEqual(
          listCreditedNumbers(text).filter((number) => number !== serialNumber),
          [],
          text
        );
      }
    );

    await fc.assert(property, { seed: 15, numRuns: 20_000 });
  });

  test("never credits another booking when a bare digit follows a reference that lacks one", () => {
    for (const serialNumber of range(1, 200)) {
      const characters = [...formatPaymentReference(serialNumber)];
      const texts = range(2, 10).flatMap((index) =>
        range(10).map((digit) => `${characters.toSpliced(index, 1).join("")} ${digit}`)
      );

      const wronglyCreditedTexts = texts.filter((text) =>
        listCreditedNumbers(text).some((number) => number !== serialNumber)
      );

      assert.deepEqual(wronglyCreditedTexts, []);
    }
  });

  test("suggests both bookings when the last digit may belong to the following text", () => {
    // Booking 107's reference, or that of booking 10 without a zero and followed by 7.
    const description = formatPaymentReference(107).replace(/7$/, " 7");

    const { suggestions } = matchCredit({ date: "2027-02-01", amountCents: 6_000, description }, context);

    assert.deepEqual(
      suggestions.map(({ reason, shares }) => [reason, shares[0].booking.serialNumber]),
      [
        ["uncertain_reference", 107],
        ["uncertain_reference", 10]
      ]
    );
  });

  test("does not complete a reference that lacks two zeros with the amount after it", () => {
    const description = `${formatPaymentReference(1).slice(0, 4)}0001 95,00 EUR`;

    assert.deepEqual(listCreditedNumbers(description), []);
  });

  test("credits a reference that is wrapped at any index", () => {
    for (const index of range(1, 10)) {
      assert.deepEqual(listCreditedNumbers([..."RF34000042"].toSpliced(index, 0, "\n").join("")), [42]);
    }
  });

  test("reads booking numbers, but no date or amount", () => {
    assert.deepEqual(
      findBookingNumbers("B-0004 b7 reserva nº 12, reserva 15/02, CLUB 20, reserva 60,00"),
      [4, 7, 12]
    );
  });
});

describe("splits", () => {
  test("gives each booking its overdue amount, or else its next instalment", () => {
    const bookings = [buildBooking(1), buildBooking(42, ["2027-02-15", "2027-03-15", "2027-04-15"])];
    const credit = { date: "2027-02-01", amountCents: 18_000, description: "RF74000001 RF34000042" };
    const bookingsBySerialNumber = new Map(bookings.map((booking) => [booking.serialNumber, booking]));

    const { certainShares } = matchCredit(credit, { ...context, bookingsBySerialNumber });

    assert.deepEqual(
      certainShares?.map((share) => share.amountCents),
      [12_000, 6_000]
    );
  });

  test("does not split an amount that is due on no date", () => {
    assert.deepEqual(listCreditedNumbers("RF74000001 RF34000042", 18_000), []);
  });
});

describe("names", () => {
  const names = ["Zoé Exemple", "Íñigo Prueba", "Ana de la Torre Ruiz", "Ana Torre Gil", "Jörg Müller"];
  const findByName = createNameFinder(
    names.map((attendeeName, serialNumber) => ({ attendeeName, serialNumber }))
  );
  const namesByDescription = {
    "TRANSFERENCIA DE EXEMPLE ZOE salsa": ["Zoé Exemple"],
    "BIZUM DE IÑIGO P.": ["Íñigo Prueba"],
    "ANA MARIA TORRE GIL": ["Ana Torre Gil"],
    "ANA TORRE": ["Ana de la Torre Ruiz", "Ana Torre Gil"],
    "JOERG MUELLER": ["Jörg Müller"],
    "TRANSFERENCIA DE ANA": []
  };

  for (const [description, expectedNames] of Object.entries(namesByDescription)) {
    test(`finds ${JSON.stringify(expectedNames)} in ${description}`, () => {
      assert.deepEqual(
        findByName(description).map((index) => names[index]),
        expectedNames
      );
    });
  }
});

describe("duplicates", () => {
  const base = {
    date: "2027-02-01",
    valueDate: null,
    amountCents: 6_000,
    description: "TRANSFERENCIA DE ANA RUIZ RF34000042",
    balanceCents: null,
    account: null
  };
  const norma43 = { account: ACCOUNT };

  /** Each item of `stored` and `file` overrides fields of `base`. */
  function classifyLines(stored, file) {
    const lines = file.map((changes) => ({ ...base, ...changes }));
    const storedCredits = stored.map((changes, id) => ({
      ...base,
      id: String(id),
      dismissalReason: null,
      ...changes
    }));
    const { duplicates, similarCreditIds } = findDuplicates(lines, storedCredits);
    return lines.map(
      (line) => (duplicates.has(line) && "duplicate") || (similarCreditIds.has(line) ? "ask" : "new")
    );
  }

  const cases = [
    ["a second identical transfer", [{}], [{}, {}], ["duplicate", "new"]],
    [
      "the newer of two transfers, listed first",
      [{ balanceCents: 6_000 }],
      [{ balanceCents: 12_000 }, { balanceCents: 6_000 }],
      ["new", "duplicate"]
    ],
    [
      "a file that starts at the stored balance",
      [{ balanceCents: 6_000 }],
      [{ balanceCents: 12_000 }],
      ["new"]
    ],
    [
      "the same text with an unrelated balance",
      [{ balanceCents: 6_000 }],
      [{ balanceCents: 9_000 }],
      ["ask"]
    ],
    [
      "the same reference in another format",
      [{}],
      [{ ...norma43, description: "ABONO RF34 0000 42" }],
      ["duplicate"]
    ],
    [
      "the same payer in another format",
      [{ description: "TRANSFERENCIA DE EVA GIL" }],
      [{ ...norma43, description: "TRANSF. GIL EVA" }],
      ["duplicate"]
    ],
    ["unrelated text in another format", [{}], [{ ...norma43, description: "ABONO" }], ["ask"]],
    [
      "several lines that an anonymous credit can be",
      [{ ...norma43, description: "" }],
      [{}, { description: "RF74000001" }],
      ["ask", "ask"]
    ],
    ["another reference", [{}], [{ ...norma43, description: "ANA RUIZ RF74000001" }], ["new"]],
    ["another payer in the same format", [{ description: "BIZUM DE EVA GIL" }], [{}], ["new"]],
    ["another account", [norma43], [{ account: "210012340000000002" }], ["new"]],
    ["the same transfer on the next day", [{}], [{ date: "2027-02-02" }], ["new"]],
    [
      "a transfer that the other format dates later",
      [{}],
      [{ ...norma43, date: "2027-02-03", valueDate: base.date }],
      ["ask"]
    ],
    [
      "a second transfer after a dismissed copy",
      [{}, { balanceCents: 1, dismissalReason: "duplicate" }],
      [{}, {}],
      ["duplicate", "new"]
    ]
  ];
  for (const [name, stored, file, expectedResults] of cases) {
    test(`classifies ${name} as ${expectedResults.join(", ")}`, () => {
      assert.deepEqual(classifyLines(stored, file), expectedResults);
    });
  }

  test("stores each transfer once for any overlapping statements in either format", async () => {
    const anyDay = fc.integer({ min: 1, max: 5 });
    const anyTransfer = fc.record({
      day: anyDay,
      amountCents: fc.constantFrom(5_000, 6_000),
      serialNumber: fc.integer({ min: 1, max: 2 })
    });
    const anyStatement = fc.record({ firstDay: anyDay, lastDay: anyDay, isNorma43: fc.boolean() });

    const property = fc.property(
      fc.array(anyTransfer, { maxLength: 20, size: "max" }),
      fc.array(anyStatement),
      (transfers, statements) => {
        let balanceCents = 0;
        const ledger = transfers
          .toSorted((first, second) => first.day - second.day)
          .map((transfer) => ({ ...transfer, balanceCents: (balanceCents += transfer.amountCents) }));
        const seenTransfers = new Set();
        const stored = [];
        for (const { firstDay, lastDay, isNorma43 } of statements) {
          const covered = ledger.filter(({ day }) => day >= firstDay && day <= lastDay);
          if (covered.length === 0) continue;
          const lines = covered.map((transfer) => {
            seenTransfers.add(transfer);
            const description = `${isNorma43 ? "ABONO" : "BIZUM DE ANA"} ${formatPaymentReference(transfer.serialNumber)}`;
            return {
              ...base,
              ...transfer,
              date: `2027-02-0${transfer.day}`,
              description,
              ...(isNorma43 && { ...norma43, balanceCents: null })
            };
          });
          const { duplicates } = findDuplicates(lines, stored);
          stored.push(...lines.filter((line) => !duplicates.has(line)));
        }
        assert.equal(stored.length, seenTransfers.size);
      }
    );

    await fc.assert(property, { seed: 15, numRuns: 300 });
  });
});
