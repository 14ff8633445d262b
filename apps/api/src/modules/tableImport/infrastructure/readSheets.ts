import { AppError } from "../../../appError.ts";
import type { HeaderReader } from "../domain/header.ts";
import type { Sheet } from "../domain/sheet.ts";
import { readCsvSheet } from "./readCsvSheet.ts";
import { readWorkbookSheets } from "./readWorkbookSheets.ts";

const ZIP_SIGNATURE = "504b0304";
/** An `.xls` file, or an `.xlsx` file with a password. */
const COMPOUND_FILE_SIGNATURE = "d0cf11e0";
const PDF_SIGNATURE = "25504446";
/** Some banks name an HTML or XML table `.xls`. */
const MARKUP_START = /^\W*<(?:\?xml|!doctype|html|head|meta|table)\b/i;

/** Selects the format by content, because a document picker may supply any file name. */
export async function readSheets(content: Buffer, readHeader: HeaderReader<string>): Promise<Sheet[]> {
  const signature = content.toString("hex", 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE || MARKUP_START.test(content.toString("utf8", 0, 100))) {
    const message = "file is an XLS or encrypted workbook; expected CSV or XLSX";
    throw new AppError("IMPORT_FILE_UNREADABLE", message, { reason: "xls" });
  }
  if (signature === PDF_SIGNATURE) {
    throw new AppError("IMPORT_FILE_UNREADABLE", "file is a PDF document; expected CSV or XLSX", {
      reason: "pdf"
    });
  }
  try {
    return signature === ZIP_SIGNATURE
      ? await readWorkbookSheets(content)
      : [await readCsvSheet(content, readHeader)];
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError("IMPORT_FILE_UNREADABLE", `file is not valid CSV or XLSX: ${String(error)}`);
  }
}
