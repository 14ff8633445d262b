import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import { getSearchWords } from "@rueda/shared/rules/nameSearch";
import { dateSchema } from "@rueda/shared/schemas/fields";
import { addYears } from "date-fns/addYears";
import { closestTo } from "date-fns/closestTo";
import { formatISO } from "date-fns/formatISO";
import { isValid } from "date-fns/isValid";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";

import { isWeekdayDate, parseWeekdayDate, type DatePeriod } from "./parseWeekdayDate.ts";

const EXCEL_EPOCH = "1899-12-30";

/** Matched against the cell's words, joined by spaces. A numeric date is never month-first. */
const datePatterns = [
  "d M yy",
  "d M yyyy",
  "yyyy M d",
  "d MMMM yy",
  "d MMMM yyyy",
  "MMMM d yyyy",
  "d M",
  "d MMMM"
];

function parseWords(words: string[], periodStart: Date): string | undefined {
  for (const pattern of datePatterns) {
    for (const locale of [es, enGB]) {
      const parseInYear = (yearOffset: number) =>
        parse(words.join(" "), pattern, addYears(periodStart, yearOffset), { locale });
      const candidates = (pattern.includes("y") ? [0] : [-1, 0, 1]).map(parseInYear).filter(isValid);
      const closest = closestTo(periodStart, candidates);
      const date = closest && dateSchema.safeParse(formatISO(closest, { representation: "date" })).data;
      if (date) return date;
    }
  }
  return undefined;
}

/** Returns `YYYY-MM-DD`, or undefined. An incomplete date is the one closest to `period`. */
export function parseDateText(text: string, period: DatePeriod): string | undefined {
  if (isWeekdayDate(text)) return parseWeekdayDate(text, period);

  const isSerialNumber = /^\d{5}$/.test(text);
  if (isSerialNumber) return dateSchema.safeParse(addDaysToDate(EXCEL_EPOCH, Number(text))).data;

  const dateText = text
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, "$1-$2-$3")
    .replace(/[ T]\d{1,2}:\d{2}(:\d{2})?$/, "")
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, "");
  const words = getSearchWords(dateText).filter((word) => !["de", "del", "of"].includes(word));
  const periodStart = parseISO(period.startDate);
  const mayStartWithWeekday = /^\p{L}/u.test(dateText);
  return (
    parseWords(words, periodStart) ??
    (mayStartWithWeekday ? parseWords(words.slice(1), periodStart) : undefined)
  );
}
