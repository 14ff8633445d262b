import pLimit from "p-limit";
import sharp from "sharp";

import { AppError } from "../../../appError.ts";
import { requireSupportedResolution } from "../domain/resolutionLimits.ts";

const FULL_SIZE_PIXELS = 1_600;
const THUMBNAIL_SIZE_PIXELS = 480;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp", "gif", "heif"];

// sharp shares libuv's four threads with password hashing and DNS.
const limitEncoding = pLimit(1);
// No image is processed twice, so the operation cache would only retain decoded pixels.
sharp.cache(false);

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
  const header = await Promise.try(() => sharp(content, { limitInputPixels: false }).metadata()).catch(
    throwInvalidPhoto
  );
  if (!ACCEPTED_FORMATS.includes(header.format)) throwInvalidPhoto();
  requireSupportedResolution(header);

  return limitEncoding(async () => {
    const full = await resizeToJpeg(content, FULL_SIZE_PIXELS).catch(throwInvalidPhoto);
    const thumbnail = await resizeToJpeg(full.data, THUMBNAIL_SIZE_PIXELS);
    return { full: full.data, thumbnail: thumbnail.data, width: full.info.width, height: full.info.height };
  });
}
