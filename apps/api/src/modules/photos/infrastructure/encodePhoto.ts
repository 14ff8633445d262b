import { MAX_PHOTO_MEGAPIXELS } from "@rueda/shared/limits";
import pLimit from "p-limit";
import sharp from "sharp";

import { AppError } from "../../../appError.ts";

const FULL_SIZE_PIXELS = 1_600;
const THUMBNAIL_SIZE_PIXELS = 480;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp", "gif", "heif"];

// sharp shares libuv's four threads with password hashing and DNS.
const limitEncoding = pLimit(1);

function throwInvalidPhoto(): never {
  throw new AppError("PHOTO_INVALID", "file is not a decodable JPEG, PNG, WebP, GIF or AVIF image");
}

function resizeToJpeg(content: Buffer, sizePixels: number) {
  return sharp(content)
    .autoOrient()
    .resize(sizePixels, sizePixels, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
}

/** Decodes, rotates and resizes an upload. The output has no metadata. */
export async function encodePhoto(content: Buffer) {
  const { format, width, height } = await Promise.try(() =>
    sharp(content, { limitInputPixels: false }).metadata()
  ).catch(throwInvalidPhoto);
  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidPhoto();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw new AppError(
      "PHOTO_RESOLUTION_TOO_HIGH",
      `file of ${width}x${height} pixels exceeds the limit of ${MAX_PHOTO_MEGAPIXELS} megapixels`,
      {
        limitMegapixels: MAX_PHOTO_MEGAPIXELS
      }
    );
  }

  return limitEncoding(async () => {
    const full = await resizeToJpeg(content, FULL_SIZE_PIXELS).catch(throwInvalidPhoto);
    const thumbnail = await resizeToJpeg(full.data, THUMBNAIL_SIZE_PIXELS);
    return { full: full.data, thumbnail: thumbnail.data, width: full.info.width, height: full.info.height };
  });
}
