import type { BookingImportOptions } from "@rueda/shared/schemas/bookingImport";

import { defineWorkerTask } from "../../../worker/workerTask.ts";
import { parseTable } from "../../tableImport/index.ts";
import { createBookingFormat } from "../domain/bookingFormat.ts";
import { parseBookingRows, type ParseOptions } from "../domain/parseBookingRows.ts";

type TaskInput = ParseOptions & Pick<BookingImportOptions, "columnMapping"> & { content: Buffer };

export default defineWorkerTask({
  moduleUrl: import.meta.url,
  limitErrorCode: "IMPORT_WORKBOOK_TOO_LARGE",
  run: ({ content, columnMapping, ...options }: TaskInput) =>
    parseTable({
      content,
      columnMapping,
      format: createBookingFormat(options.roomOptions.length),
      parseRows: (rows) => parseBookingRows(rows, options)
    })
});
