import assert from "node:assert/strict";
import { test } from "node:test";

import { MAX_IMPORT_BYTES } from "@rueda/shared/limits";
import { range } from "es-toolkit";

import { createProgrammeFixture, CSV_HEADER } from "../programme/programmeFixtures.ts";
import { buildEditedWorkbook, SHEET_PATH } from "./tableFixtures.ts";

/** One part with a value in row 150,000, which is within the cell limit, and 30 sheets that refer to it. */
function buildSharedPartWorkbook() {
  return buildEditedWorkbook({
    [SHEET_PATH]: (xml) =>
      xml.replace("</sheetData>", '<row r="150000"><c r="Z150000"><v>1</v></c></row></sheetData>'),
    "xl/workbook.xml": (xml) =>
      xml.replace(/<sheet [^>]*>/, (sheet) =>
        range(30)
          .map((index) => sheet.replace(/name="[^"]*"/, `name="Sheet ${index}"`))
          .join("")
      )
  });
}

test("reads a sparse part once when 30 sheets share it", async () => {
  const { importFile } = await createProgrammeFixture();

  const { data } = await importFile(await buildSharedPartWorkbook());

  assert.equal(data.length, 1);
});

test("imports a row that follows 2 MB of blank CSV lines", async () => {
  const { importFile } = await createProgrammeFixture();

  const { data } = await importFile(
    CSV_HEADER + "\n".repeat(MAX_IMPORT_BYTES - 200) + "Son,03/04/2027,18:30,19:30,Patio,,"
  );

  assert.partialDeepStrictEqual(data, [{ title: "Son" }]);
});
