import type { Logger } from "pino";

/** Logs a failure with its row id and continues, so that one row cannot block the rows after it. */
export async function processEachRow<Row extends { id: string }>(
  logger: Logger,
  jobName: string,
  rows: Row[],
  processRow: (row: Row) => Promise<unknown>
): Promise<void> {
  for (const row of rows) {
    try {
      await processRow(row);
    } catch (error) {
      logger.error({ err: error, job: jobName, rowId: row.id }, "job failed for one row");
    }
  }
}
