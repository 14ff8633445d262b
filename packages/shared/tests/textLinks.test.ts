import assert from "node:assert/strict";
import { test } from "node:test";

import { splitTextLinks } from "../src/rules/textLinks.ts";

const expectedUrlsByText = {
  "Hotel: https://hotel.test/rooms?id=1.": ["https://hotel.test/rooms?id=1"],
  "(see www.salsa.test), or http://son.test!": ["https://www.salsa.test", "http://son.test"],
  "Https://Hotel.test/Map": ["https://Hotel.test/Map"],
  "Awww.nice, javascript:alert(1) and tel:600100200": []
};

for (const [text, expectedUrls] of Object.entries(expectedUrlsByText)) {
  test(`finds ${expectedUrls.length} links in "${text}"`, () => {
    assert.deepEqual(
      splitTextLinks(text).flatMap(({ url }) => url ?? []),
      expectedUrls
    );
  });
}

test("keeps every character of the text", () => {
  const fullText = Object.keys(expectedUrlsByText).join("\n");

  assert.equal(
    splitTextLinks(fullText)
      .map(({ text }) => text)
      .join(""),
    fullText
  );
});
