import { parseISO } from "date-fns/parseISO";

import { brandColors } from "./tokens";

const { mango } = brandColors;
const cream = "#FFE9C9";

/** The colours of generated event covers, which are the same in both themes. */
const coverPalettes = [
  { gradient: ["#2A1235", "#7A1F5C"], rings: [mango, "#FF6F61", cream] },
  { gradient: ["#8E1537", "#E2492F"], rings: [cream, mango, "#FF9E80"] },
  { gradient: ["#07343F", "#0E7C7B"], rings: [mango, cream, "#6FDDC4"] },
  { gradient: ["#191654", "#4B34B0"], rings: ["#FF8FB1", mango, "#B9B0FF"] },
  { gradient: ["#5C0F3F", "#C92A6B"], rings: [mango, cream, "#FF9DBE"] },
  { gradient: ["#F07A26", mango], rings: ["#4A1742", cream, "#B3203F"] }
] as const;

export type CoverPalette = (typeof coverPalettes)[number];

/** The palette follows the month of `date`, so that neighbouring events in a list have different colours. */
export function getCoverPalette(date: string): CoverPalette {
  return coverPalettes[parseISO(date).getMonth() % coverPalettes.length] ?? coverPalettes[0];
}
