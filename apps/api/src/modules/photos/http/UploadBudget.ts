import { BYTES_PER_MEGABYTE, MAX_PHOTO_BYTES } from "@rueda/shared/limits";
import { sumBy } from "es-toolkit";

import { AppError } from "../../../appError.ts";

/** About 60 photos as the app sends them, or four of the largest size. */
const MAX_TOTAL_BYTES = 40 * BYTES_PER_MEGABYTE;
/** One account's stalled uploads must leave room for the others. */
const MAX_ACCOUNT_BYTES = 2 * MAX_PHOTO_BYTES;

interface Upload {
  userId: string;
  byteCount: number;
}

/** Bounds the memory of the uploads that this process is receiving or has yet to encode. */
export class UploadBudget {
  readonly #uploads = new Set<Upload>();

  /** Refuses `upload` before its body is read when it does not fit. */
  async runUpload<Result>(upload: Upload, processUpload: () => Promise<Result>): Promise<Result> {
    const uploads = [...this.#uploads, upload];
    const totalBytes = sumBy(uploads, ({ byteCount }) => byteCount);
    const accountBytes = sumBy(uploads, ({ userId, byteCount }) =>
      userId === upload.userId ? byteCount : 0
    );
    if (totalBytes > MAX_TOTAL_BYTES || accountBytes > MAX_ACCOUNT_BYTES) {
      throw new AppError(
        "SERVER_BUSY",
        `an upload of ${upload.byteCount} bytes exceeds the concurrent upload limit`
      );
    }

    this.#uploads.add(upload);
    try {
      return await processUpload();
    } finally {
      this.#uploads.delete(upload);
    }
  }
}
