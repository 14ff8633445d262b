import { BYTES_PER_MEGABYTE } from "@rueda/shared/limits";
import type { FastifyRequest } from "fastify";

import { AppError, createValidationError } from "../appError.ts";

export interface UploadedFile {
  fileName: string;
  content: Buffer;
}

/** Reads the file part of a multipart request. */
export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<UploadedFile> {
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1 } });
    if (part) {
      const content = await part.toBuffer();
      // `toBuffer` returns the truncated file when the limit falls exactly between two chunks.
      if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
      return { fileName: part.filename, content };
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      const limitMegabytes = maxBytes / BYTES_PER_MEGABYTE;
      throw new AppError("PAYLOAD_TOO_LARGE", `file exceeds the limit of ${limitMegabytes} MB`, {
        limitMegabytes
      });
    }
    // Any other error comes from parsing the client's malformed body.
  }
  throw createValidationError([{ field: "file", message: "must be a file in a multipart/form-data body" }]);
}
