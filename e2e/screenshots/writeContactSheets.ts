import { join } from "node:path";

import sharp from "sharp";

import { colorSchemes, type CaptureOptions } from "./captureScenario.ts";

const COLUMN_COUNT = 5;
const GAP = 16;

async function writeContactSheet(names: string[], { outputDirectory, width }: CaptureOptions, path: string) {
  const cells = await Promise.all(
    names.flatMap((name, columnIndex) =>
      colorSchemes.map(async (colorScheme, rowIndex) => {
        const image = sharp(join(outputDirectory, `${name}-${colorScheme}.png`)).resize({ width });
        return { columnIndex, rowIndex, ...(await image.toBuffer({ resolveWithObject: true })) };
      })
    )
  );
  const cellWidth = width + GAP;
  const cellHeight = Math.max(...cells.map(({ info }) => info.height)) + GAP;
  const size = { width: names.length * cellWidth + GAP, height: colorSchemes.length * cellHeight + GAP };

  await sharp({ create: { ...size, channels: 3, background: "#808080" } })
    .composite(
      cells.map(({ data, columnIndex, rowIndex }) => ({
        input: data,
        left: GAP + columnIndex * cellWidth,
        top: GAP + rowIndex * cellHeight
      }))
    )
    .toFile(path);
}

/** Writes `sheet-<n>.png`: one column per scenario, light above dark. */
export async function writeContactSheets(names: string[], options: CaptureOptions): Promise<void> {
  for (let start = 0; start < names.length; start += COLUMN_COUNT) {
    const sheetNames = names.slice(start, start + COLUMN_COUNT);
    const path = join(options.outputDirectory, `sheet-${start / COLUMN_COUNT + 1}.png`);
    await writeContactSheet(sheetNames, options, path);
    console.log(`${path}: ${sheetNames.join(", ")}`);
  }
}
