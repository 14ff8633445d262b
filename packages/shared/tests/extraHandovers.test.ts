import assert from "node:assert/strict";
import { test } from "node:test";

import {
  getCompletingTotalQty,
  listHandoverLines,
  listLastHandoverScanIds
} from "../src/rules/extraHandovers.ts";

const buildExtra = (size, qty, extraId = "shirt") => ({ extraId, name: extraId, size, qty });
const buildHandover = (size, totalQty, scanId = "scan") => ({ extraId: "shirt", size, totalQty, scanId });

const cases = [
  [
    "counts two records of one handover once",
    [buildExtra("M", 2)],
    [buildHandover("M", 1), buildHandover("M", 1)],
    [1]
  ],
  [
    "leaves another booked size open",
    [buildExtra("S", 1), buildExtra("M", 1)],
    [buildHandover("M", 1)],
    [0, 1]
  ],
  ["carries a handover over to a changed size", [buildExtra("L", 1)], [buildHandover("M", 1)], [1]],
  ["carries each unit over once", [buildExtra("S", 1), buildExtra("L", 1)], [buildHandover("M", 1)], [1, 0]],
  [
    "does not carry a handover over to another extra",
    [buildExtra("M", 1, "hoodie")],
    [buildHandover("M", 1)],
    [0]
  ],
  ["caps handedOverQty at a reduced qty", [buildExtra("M", 1)], [buildHandover("M", 3)], [1]]
];

for (const [title, extras, handovers, expectedQuantities] of cases) {
  test(`listHandoverLines ${title}`, () => {
    const quantities = listHandoverLines({ extras, handovers }).map((line) => line.handedOverQty);

    assert.deepEqual(quantities, expectedQuantities);
  });
}

test("getCompletingTotalQty omits a unit that was received in another size", () => {
  const guest = { extras: [buildExtra("L", 3)], handovers: [buildHandover("M", 1)] };

  assert.equal(getCompletingTotalQty(guest, listHandoverLines(guest)[0]), 2);
});

test("listLastHandoverScanIds returns every record of the last handover and no earlier one", () => {
  const handovers = [
    buildHandover("M", 1, "first"),
    buildHandover("M", 2, "last"),
    buildHandover("M", 2, "duplicate")
  ];
  const guest = { extras: [buildExtra("M", 2)], handovers };

  assert.deepEqual(listLastHandoverScanIds(guest, listHandoverLines(guest)[0]), ["last", "duplicate"]);
});

test("listLastHandoverScanIds finds the handover of a size that has changed", () => {
  const guest = { extras: [buildExtra("L", 1)], handovers: [buildHandover("M", 1, "first")] };

  assert.deepEqual(listLastHandoverScanIds(guest, listHandoverLines(guest)[0]), ["first"]);
});
