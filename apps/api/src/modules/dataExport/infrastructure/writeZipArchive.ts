import { Zip, ZipDeflate } from "fflate";

export interface ArchiveFile {
  path: string;
  content: Uint8Array;
}

/** Yields the bytes of a ZIP archive. It reads the next file only when the previous one has been consumed. */
export async function* writeZipArchive(files: AsyncIterable<ArchiveFile>): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  for await (const { path, content } of files) {
    // Compression would block the event loop, and gains nothing on a JPEG.
    const entry = new ZipDeflate(path, { level: 0 });
    archive.add(entry);
    entry.push(content, true);
    yield* chunks.splice(0);
  }
  archive.end();
  yield* chunks;
}
