import { range } from "es-toolkit";
import sharp from "sharp";

const dancers = range(12).map(
  (index) => `<circle cx="540" cy="440" r="38" fill="#FBF7F2" transform="rotate(${index * 30} 540 730)"/>`
);

/** A portrait poster in Instagram's format, with text at its top and bottom edges. */
export function renderPoster(title: string, footer: string): Promise<Buffer> {
  const svg = `
<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="1350" font-family="sans-serif" font-weight="bold" text-anchor="middle">
  <rect width="1080" height="1350" fill="#0B5563"/>
  <text x="540" y="220" font-size="110" fill="#FBF7F2">${title}</text>
  <circle cx="540" cy="730" r="370" fill="#E8553E"/>
  <circle cx="540" cy="730" r="200" fill="#FFB43A"/>
  ${dancers.join("")}
  <text x="540" y="1250" font-size="56" fill="#FFB43A">${footer}</text>
</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
