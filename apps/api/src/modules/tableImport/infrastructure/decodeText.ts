import { AppError } from "../../../appError.ts";

const ENCODINGS = ["UTF-8", "UTF-16LE", "UTF-16BE", "windows-1252"];

export async function decodeText(content: Buffer): Promise<string> {
  const { detect } = await import("jschardet");
  const { default: iconv } = await import("iconv-lite");
  const { encoding } = detect(content, { detectEncodings: ENCODINGS, minimumThreshold: 0 });
  if (!encoding) throw new AppError("IMPORT_FILE_UNREADABLE", `encoding is none of ${ENCODINGS.join(", ")}`);
  return iconv.decode(content, encoding);
}
