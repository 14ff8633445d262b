// Derives the PNG images that app.config.ts references from assets/brand/mark.svg.
import { join } from "node:path";
import sharp from "sharp";

const brandDirectory = join(import.meta.dirname, "../assets/brand");
const hideBackground = "#background { display: none }";

function scaleDots(factor: number): string {
  return `#dots { transform: translate(512px, 512px) scale(${factor}) translate(-512px, -512px) }`;
}

function renderMark(sizePixels: number, ...cssRules: string[]) {
  return sharp(join(brandDirectory, "mark.svg"), {
    svg: { stylesheet: cssRules.join(" ") || undefined }
  }).resize(sizePixels);
}

const images = {
  // The App Store rejects an icon with an alpha channel.
  "icon.png": renderMark(1024).removeAlpha(),
  // Android displays only the central 72 of an adaptive icon's 108 dp.
  "adaptive-icon.png": renderMark(1024, hideBackground, scaleDots(72 / 108)),
  "notification-icon.png": renderMark(96, hideBackground, scaleDots(1.35), "#dots { fill: white }"),
  // Android masks the splash image to a circle.
  "splash.png": renderMark(1024, hideBackground)
};

for (const [fileName, image] of Object.entries(images)) {
  await image.toFile(join(brandDirectory, fileName));
}
