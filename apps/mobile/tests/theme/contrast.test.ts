import { darkColors, lightColors, tones } from "../../src/theme/tokens";

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorPairs = [
  ["onAccent", "accent"],
  ["text", "background"],
  ...["text", "textMuted", "info"].map((foreground) => [foreground, "ownBubble"]),
  ...Object.values(tones).flatMap(({ foreground, background }) => [
    [foreground, background],
    [foreground, "background"],
    [foreground, "surface"],
    ["text", background]
  ])
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors]
])("%s theme", (_name, colors) => {
  test("every text and background pair has a contrast ratio of at least 4.5", () => {
    const failingPairs = colorPairs.filter(
      ([foreground, background]) => getContrastRatio(colors[foreground], colors[background]) < 4.5
    );

    expect(failingPairs).toEqual([]);
  });
});
