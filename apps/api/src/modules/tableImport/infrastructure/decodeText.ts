import iconv from "iconv-lite";
import { detect } from "jschardet";

import { AppError } from "../../../appError.ts";

const ENCODINGS = ["UTF-8", "UTF-16LE", "UTF-16BE", "windows-1252"];

export function decodeText(content: Buffer): string {
  const { encoding } = detect(content, { detectEncodings: ENCODINGS, minimumThreshold: 0 });
  if (!encoding) throw new AppError("IMPORT_FILE_UNREADABLE", `encoding is none of ${ENCODINGS.join(", ")}`);
  return iconv.decode(content, encoding);
}
