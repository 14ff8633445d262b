import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** Returns the URI of a downscaled copy. Re-encoding converts HEIC and drops the GPS tags. */
export async function convertToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_EDGE_PIXELS,
    maxHeight: MAX_EDGE_PIXELS
  });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return uri;
}
