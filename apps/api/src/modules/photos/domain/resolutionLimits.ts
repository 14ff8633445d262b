import { AppError } from "../../../appError.ts";

/** A decoder buffers whole rows, so its memory grows with the width whatever the area is. */
const MAX_EDGE_PIXELS = 16_384;

interface ImageHeader {
  format: string;
  width: number;
  height: number;
  /** A progressive JPEG or an interlaced PNG. */
  isProgressive: boolean;
}

/** Each limit keeps one decoding at about 100 MB. */
function getLimitMegapixels({ format, isProgressive }: ImageHeader): number {
  // AVIF takes about 22 bytes per pixel.
  if (format === "heif") return 5;
  const isDecodedRowByRow = (format === "jpeg" || format === "png") && !isProgressive;
  return isDecodedRowByRow ? 64 : 13;
}

export function requireSupportedResolution(header: ImageHeader): void {
  const { format, width, height } = header;
  const description = `${format} file of ${width}x${height} pixels`;

  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    const message = `${description} exceeds the limit of ${MAX_EDGE_PIXELS} pixels per edge`;
    throw new AppError("PHOTO_EDGE_TOO_LONG", message, { limitPixels: MAX_EDGE_PIXELS });
  }

  const limitMegapixels = getLimitMegapixels(header);
  if (width * height > limitMegapixels * 1_000_000) {
    const message = `${description} exceeds the limit of ${limitMegapixels} megapixels`;
    throw new AppError("PHOTO_RESOLUTION_TOO_HIGH", message, { limitMegapixels });
  }
}
