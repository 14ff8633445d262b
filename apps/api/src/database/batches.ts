import { chunk } from "es-toolkit";

/** Drizzle builds a statement synchronously. With 500 rows, that alone delays every other request by 70 ms. */
const BATCH_SIZE = 100;

/** Splits the rows of a bulk write, for one statement each. */
export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return chunk(rows, BATCH_SIZE);
}
