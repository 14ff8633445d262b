import { omit } from "es-toolkit";

import { findAmountCents, hasContent } from "../../tableImport/index.ts";
import type { BookingTableRow } from "./parseBookingRow.ts";

/** Suma is also a first name, so it counts only as the whole cell. */
const TOTAL_LABEL = /\b(?:sub)?total(?:e|es|s)?\b|^(?:sumas?|sum|summe|gesamt):?$/i;

const amountColumns = ["price", "paid"] as const;

function hasTotalLabel({ cells, values }: BookingTableRow): boolean {
  const label = values.name || cells.find((cell) => /\p{L}/u.test(cell));
  const describesPerson = (values.name && values.surname) || values.email?.includes("@");
  return TOTAL_LABEL.test(label ?? "") && !describesPerson;
}

/**
 * Removes the rows that are no booking: a labelled total, and a row with nothing but zeros or the sums of the
 * rows above it. Any other row with an amount stays, and is reported if it has no name.
 */
export function removeTotalRows(rows: BookingTableRow[]): BookingTableRow[] {
  return [...Map.groupBy(rows, (row) => row.location.sheet).values()].flatMap((sheetRows) => {
    const sums = { price: 0, paid: 0 };
    const bookingRows = [];
    for (const row of sheetRows) {
      const hasOnlyAmounts = !hasContent(Object.values(omit(row.values, amountColumns)));
      const hasSums = amountColumns.every((column) =>
        [0, sums[column]].includes(findAmountCents(row.values[column]) ?? 0)
      );
      if (hasTotalLabel(row) || (hasOnlyAmounts && hasSums)) continue;
      for (const column of amountColumns) sums[column] += findAmountCents(row.values[column]) ?? 0;
      bookingRows.push(row);
    }
    return bookingRows;
  });
}
