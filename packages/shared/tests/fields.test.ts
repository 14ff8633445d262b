import assert from "node:assert/strict";
import { test } from "node:test";

import { createNameSchema, phoneSchema, storableStringSchema } from "../src/schemas/fields.ts";

const numbersByText = {
  "600 11 12 22": "+34600111222",
  "0034 600-111-222": "+34600111222",
  "(+34) 600.111.222": "+34600111222",
  "+33 6 12 34 56 78": "+33612345678",
  "+33\u202F7\u202F12\u202F34\u202F56\u202F78": "+33712345678",
  "+49 (0)151 23456789": "+4915123456789"
};
for (const [text, expectedNumber] of Object.entries(numbersByText)) {
  test(`converts phone number "${text}" to ${expectedNumber}`, () => {
    assert.equal(phoneSchema.parse(text), expectedNumber);
  });
}

for (const text of ["", "600", "06 12 34 56 78", "call me"]) {
  test(`rejects phone number "${text}"`, () => {
    assert.equal(phoneSchema.safeParse(text).error.issues[0].params.code, "PHONE_INVALID");
  });
}

test("accepts text with emoji", () => {
  assert.equal(storableStringSchema.parse("¡Azúcar! 💃"), "¡Azúcar! 💃");
});

for (const text of ["a\0b", "a\uD83Db"]) {
  test(`rejects text ${JSON.stringify(text)}`, () => {
    assert.equal(storableStringSchema.safeParse(text).success, false);
  });
}

test("collapses the whitespace in a name", () => {
  assert.equal(createNameSchema(100).parse(" Ana\n García "), "Ana García");
});

test("rejects a name of zero-width characters", () => {
  assert.equal(createNameSchema(100).safeParse("\u200B").error.issues[0].code, "too_small");
});
