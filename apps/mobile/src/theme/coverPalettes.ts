import { brandColors } from "./tokens";

const { mango } = brandColors;
const cream = "#FFE9C9";

/** The colours of generated event covers, which are the same in both themes. */
export const coverPalettes = [
  { gradient: ["#2A1235", "#7A1F5C"], rings: [mango, "#FF6F61", cream] },
  { gradient: ["#8E1537", "#E2492F"], rings: [cream, mango, "#FF9E80"] },
  { gradient: ["#07343F", "#0E7C7B"], rings: [mango, cream, "#6FDDC4"] },
  { gradient: ["#191654", "#4B34B0"], rings: ["#FF8FB1", mango, "#B9B0FF"] },
  { gradient: ["#F07A26", mango], rings: ["#4A1742", cream, "#B3203F"] }
] as const;

export type CoverPalette = (typeof coverPalettes)[number];
