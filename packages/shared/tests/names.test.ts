import assert from "node:assert/strict";
import { test } from "node:test";

import { matchesGuest, matchesName } from "../src/rules/nameSearch.ts";
import { createNameSchema } from "../src/schemas/fields.ts";

const nameSchema = createNameSchema(100);

for (const [name, query] of [
  ["Seán O'Brien", "obrien"],
  ["Seán O’Brien", "o'brien"],
  ["Seán OʼBrien", "brien"],
  ["Seán OBrien", "o’brien"],
  ["Seán Smith-O'Brien", "obrien"],
  ["Jörg Müller", "mueller"],
  ["Jörg Müller", "muller joerg"],
  ["Jörg Mu\u0308ller", "mueller"],
  ["Joerg Mueller", "MÜLLER"],
  ["Jean-Luc Picard", "jeanluc"]
]) {
  test(`matches name ${JSON.stringify(name)} with query "${query}"`, () => {
    assert.equal(matchesName(name, query), true);
  });
}

test("does not read ue in a query as u", () => {
  assert.equal(matchesName("Susana", "sue"), false);
});

const guest = { name: "Ana García", reference: "B-0025", phone: "+33612345678" };

for (const query of [
  "25",
  "b25",
  "B-0025",
  "06 12 34 56 78",
  "0033 612",
  "\u202A+33 6 12 34 56 78\u202C",
  "45678"
]) {
  test(`matches a guest with query ${JSON.stringify(query)}`, () => {
    assert.equal(matchesGuest(guest, query), true);
  });
}

for (const query of ["2", "250", "345", "699999999"]) {
  test(`does not match a guest with query "${query}"`, () => {
    assert.equal(matchesGuest(guest, query), false);
  });
}

for (const codePoint of ["3164", "2800", "115F", "1160", "FFA0", "200D", "FE0F", "034F", "00AD", "E0041"]) {
  test(`rejects a name that consists of U+${codePoint}`, () => {
    const name = String.fromCodePoint(parseInt(codePoint, 16)).repeat(3);

    assert.equal(nameSchema.safeParse(name).error.issues[0].code, "too_small");
  });
}

test("removes invisible characters around and inside a name", () => {
  assert.equal(nameSchema.parse("\u3164Ana\u2800\u202EGarcía"), "Ana García");
});

test("keeps the joiner and the variation selector of an emoji", () => {
  assert.equal(nameSchema.parse("Ana 👯‍♀️"), "Ana 👯‍♀️");
});
