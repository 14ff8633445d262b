import assert from "node:assert/strict";
import { describe, test } from "node:test";

import writeXlsxFile from "write-excel-file/node";

import parseBookingsTask from "../../src/modules/bookingImport/application/parseBookingsTask.ts";
import { listRooms, planBookingImport } from "../../src/modules/bookingImport/domain/planBookingImport.ts";
import { requireValidTable } from "../../src/modules/tableImport/index.ts";

const roomOptions = [
  { id: "single", type: "single", name: null, bedsPerRoom: 2, priceCents: 24_900 },
  { id: "double", type: "shared_double", name: null, bedsPerRoom: 2, priceCents: 17_900 },
  { id: "triple", type: "shared_double", name: null, bedsPerRoom: 3, priceCents: 15_900 },
  { id: "fullPass", type: "pass", name: "Full pass", bedsPerRoom: 2, priceCents: 9_900 },
  { id: "partyPass", type: "pass", name: "Party pass", bedsPerRoom: 2, priceCents: 4_500 }
];
const collaborators = ["Yoel Marrero", "Marta Gil", "Marta Sanz"].map((name) => ({ id: name, name }));

async function parseFile(content) {
  const file = await parseBookingsTask.run({
    content: Buffer.from(content),
    eventId: "event",
    roomOptions,
    collaborators
  });
  requireValidTable(file.table);
  return file;
}

async function parseRows(...lines) {
  return (await parseFile(lines.join("\r\n"))).items;
}

describe("cells", () => {
  test("reads a workbook's numeric phone and computed amount", async () => {
    const workbook = writeXlsxFile([
      ["Nombre", "Móvil", "Opción", "Pagado"],
      ["Eva Gil", 34600000002, "Doble", 179 / 3]
    ]);

    const { items } = await parseFile(await workbook.toBuffer());

    assert.partialDeepStrictEqual(items, [{ phone: "+34600000002", priceCents: 17_900, paidCents: 5_967 }]);
  });

  const issuesByRow = {
    ";;;Doble;179;": "name VALUE_MISSING",
    ";;;;;60": "name VALUE_MISSING",
    "Eva;12;;Doble;;": 'phone PHONE_INVALID "12"',
    "Eva;;eva@;Doble;;": 'email EMAIL_INVALID "eva@"',
    "Eva;;;Doble;-179;": 'price AMOUNT_INVALID "-179"',
    "Eva;;;Doble;1.179;": 'price AMOUNT_AMBIGUOUS "1.179"',
    "Eva;;;Doble;;sí": 'paid AMOUNT_INVALID "sí"',
    "Eva;;;Doble;;180": 'paid PAID_ABOVE_PRICE "180"'
  };
  for (const [row, issue] of Object.entries(issuesByRow)) {
    test(`reports ${issue} for ${row}`, async () => {
      await assert.rejects(parseRows("Nombre;Móvil;Correo;Opción;Precio;Pagado", row), {
        message: `row 2 ${issue}`
      });
    });
  }

  for (const totalRow of [
    "TOTAL;;428;60",
    "Total dobles;2;428;",
    ";Totales:;428;60",
    "Suma;;428;60",
    ";;428;60"
  ]) {
    test(`skips the total row ${totalRow}`, async () => {
      const rows = await parseRows(
        "Nombre;Opción;Precio;Pagado",
        "Suma Patel;Doble;179;60",
        "Eva Gil;Individual;249;",
        totalRow
      );

      assert.deepEqual(
        rows.map((row) => row.name),
        ["Suma Patel", "Eva Gil"]
      );
    });
  }
});

describe("values", () => {
  const optionIdsByText = {
    "Habitación INDIVIDUAL": "single",
    "doble ": "double",
    Triple: "triple",
    "FULL PASS": "fullPass",
    Party: "partyPass",
    Pase: null,
    "Doble uso individual": null,
    "": null
  };
  for (const [text, expectedId] of Object.entries(optionIdsByText)) {
    test(`recognises the option "${text}" as ${expectedId}`, async () => {
      const [row] = await parseRows("Nombre;Opción", `Eva;${text}`);

      assert.equal(row.roomOptionId, expectedId);
    });
  }

  test("leaves a first name that two collaborators share unmapped", async () => {
    const { collaboratorValues } = await parseFile(
      "Nombre;Opción;Profe\nA;Doble;yoel\nB;Doble;Marta\nC;Doble;MARTA"
    );

    assert.partialDeepStrictEqual(collaboratorValues, [
      { key: "yoel", isMapped: true, targetId: "Yoel Marrero" },
      { key: "marta", isMapped: false, rowCount: 2 }
    ]);
  });
});

describe("roommates", () => {
  const cases = [
    ["pairs a request that only one of two makes", ["Eva Gil;Doble;Pau", "Pau Soler;Doble;"], [[2, 3]]],
    ["pairs a request with an extra surname", ["Eva Gil;Doble;Pau Soler Mas", "Pau Soler;Doble;"], [[2, 3]]],
    [
      "pairs the namesake who asks in return",
      ["Eva Gil;Doble;", "Eva Gil;Doble;Pau", "Pau;Doble;Gil, Eva"],
      [[3, 4]]
    ],
    [
      "pairs only the mutual requests of three",
      ["Eva;Doble;Pau", "Pau;Doble;Eva", "Leo;Doble;Eva"],
      [[2, 3]]
    ],
    ["groups three in a triple", ["Eva;Triple;Pau y Leo", "Pau;Triple;Eva", "Leo;Triple;"], [[2, 3, 4]]],
    ["does not choose between namesakes", ["Eva Gil;Doble;", "Eva Gil;Doble;", "Pau;Doble;Eva Gil"], []],
    ["does not pair across options", ["Eva;Doble;Pau", "Pau;Triple;Eva"], []],
    ["does not pair a guest who names somebody else", ["Eva;Doble;Pau", "Pau;Doble;Noa"], []]
  ];
  for (const [title, lines, expectedRowNumbers] of cases) {
    test(title, async () => {
      const rows = planBookingImport(await parseRows("Nombre;Opción;Comparte con", ...lines), []);

      assert.deepEqual(
        listRooms(rows).map((room) => room.map(({ row }) => row)),
        expectedRowNumbers
      );
    });
  }
});

describe("a later file", () => {
  const HEADER = "Nombre;Móvil;Opción";
  const otherLines = ["Leo Mas;600000008;Doble", "Noa Paz;600000009;Doble"];

  /** An uncertain row's state ends in a question mark. */
  async function listStates(importedLines, lines, rowDecisions = []) {
    const importedRows = await parseRows(HEADER, ...importedLines);
    const bookings = importedRows.map((row) => ({ ...row, id: String(row.row), importId: "first" }));
    const rows = planBookingImport(await parseRows(HEADER, ...lines), bookings, rowDecisions);
    return rows.map(({ state, isUncertain }) => (isUncertain ? `${state}?` : state));
  }

  const cases = [
    [
      "a namesake added above, without contacts",
      ["Eva Gil;;Doble"],
      ["Eva Gil;;Triple", "Eva Gil;;Doble"],
      "new"
    ],
    ["a changed option", ["Eva Gil;600000001;Doble"], ["GIL, EVA;+34 600 000 001;Triple"], "existing"],
    ["an added phone", ["Eva Gil;;Doble"], ["Eva Gil;600000001;Doble"], "existing?"],
    [
      "a namesake in another list",
      ["Eva Gil;600000001;Doble", ...otherLines],
      ["Eva Gil;600000002;Doble"],
      "new?"
    ],
    [
      "a corrected phone",
      ["Eva Gil;600000001;Doble", ...otherLines],
      ["Eva Gil;600000002;Doble", ...otherLines],
      "existing?"
    ],
    [
      "a corrected name",
      ["Eva Jil;600000001;Doble", ...otherLines],
      ["Eva Gil;600000001;Doble", ...otherLines],
      "existing?"
    ],
    [
      "another student with the teacher's phone",
      ["Eva;600000008;Doble", ...otherLines],
      ["Pau;600000008;Doble", ...otherLines],
      "new"
    ]
  ];
  for (const [name, importedLines, lines, expectedState] of cases) {
    test(`has state ${expectedState} for ${name}`, async () => {
      assert.equal((await listStates(importedLines, lines))[0], expectedState);
    });
  }

  test("follows the decision for an uncertain row, and for no other", async () => {
    const rowDecisions = [0, 1].map((index) => ({ index, isNew: true }));

    const states = await listStates(
      ["Eva Gil;;Doble", otherLines[0]],
      ["Eva Gil;;Triple", otherLines[0]],
      rowDecisions
    );

    assert.deepEqual(states, ["new?", "existing"]);
  });
});
