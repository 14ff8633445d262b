import { BYTES_PER_MEGABYTE } from "@rueda/shared/limits";
import { mapValues, sumBy } from "es-toolkit";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { AppError } from "../../../appError.ts";

const MAX_INFLATED_MEGABYTES = 20;
const MAX_CELL_COUNT = 5_000_000;

const ADDRESS_PATTERN = /<(?:\w+:)?(?:row|c)\s[^<>]*?\br\s*=\s*["'](?<letters>[A-Z]*)(?<row>[^"'<>]*)[^<>]*/g;

const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g;

function createTooLargeError(limit: string): AppError {
  return new AppError("IMPORT_WORKBOOK_TOO_LARGE", `file exceeds the limit of ${limit}`);
}

/** An upper bound. The reader fills every cell up to the last used row and column, however few hold a value. */
function estimateCellCount(xml: string): number {
  let lastRow = 0;
  let lastUsedRow = 0;
  let lastUsedColumn = 0;
  for (const { 0: tag, groups } of xml.matchAll(ADDRESS_PATTERN)) {
    lastRow = Math.max(lastRow, Number(groups?.row) || Infinity);
    if (!groups?.letters || tag.endsWith("/")) continue;
    lastUsedRow = lastRow;
    lastUsedColumn = Math.max(lastUsedColumn, 27 ** groups.letters.length);
  }
  return lastUsedColumn === 0 ? lastRow : lastRow + lastUsedRow * lastUsedColumn;
}

/** The reader returns a `#REF!` cell as empty, which an import would read as an amount of zero. */
function convertErrorCellsToText(entry: Uint8Array, path: string): Uint8Array {
  return path.endsWith(".xml") ? strToU8(strFromU8(entry).replace(ERROR_CELL_TYPE, "$1str")) : entry;
}

/**
 * Returns the workbook as an uncompressed archive, or throws when reading it would take too much memory.
 * The worker's heap limit does not cover the inflated buffers.
 * An entry is never inflated beyond its declared size, so a false declaration cannot bypass the limit.
 */
export function inflateWorkbook(content: Buffer): Buffer {
  let inflatedBytes = 0;
  const entries = unzipSync(content, {
    filter({ size, originalSize }) {
      inflatedBytes += Math.max(size, originalSize);
      if (inflatedBytes <= MAX_INFLATED_MEGABYTES * BYTES_PER_MEGABYTE) return true;
      throw createTooLargeError(`${MAX_INFLATED_MEGABYTES} MB uncompressed`);
    }
  });

  const cellCount = sumBy(Object.values(entries), (entry) => estimateCellCount(strFromU8(entry)));
  if (cellCount > MAX_CELL_COUNT) throw createTooLargeError(`${MAX_CELL_COUNT} cells`);
  return Buffer.from(zipSync(mapValues(entries, convertErrorCellsToText), { level: 0 }));
}
