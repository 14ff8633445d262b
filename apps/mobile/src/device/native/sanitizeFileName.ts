/** An allowlist: Android parses a file's URI with `java.net.URI`, which rejects characters that a URL keeps. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N} ()._-]+/gu;
const EXTENSION = /\.[a-z\d]{1,8}$/i;
/** A file name has at most 255 bytes, and a character at most 4. */
const MAX_BASE_NAME_LENGTH = 60;

/** Makes `fileName`, which can contain any text that staff typed, valid on iOS and Android. Keeps its extension. */
export function sanitizeFileName(fileName: string): string {
  const extension = EXTENSION.exec(fileName)?.[0] ?? "";
  const characters = [...fileName.replace(EXTENSION, "").replace(UNSAFE_CHARACTERS, "-")];
  const baseName = characters
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join("")
    .replace(/^[ .-]+|[ .-]+$/g, "");
  return `${baseName || "Rueda"}${extension}`;
}
