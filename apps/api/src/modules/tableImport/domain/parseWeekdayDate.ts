import { addDaysToDate, countDaysBetween } from "@rueda/shared/rules/eventTime";
import { getSearchWords } from "@rueda/shared/rules/nameSearch";
import { languages } from "@rueda/shared/schemas/fields";
import { deburr, range } from "es-toolkit";

/** A pre-party or a farewell can be this many days outside the period. */
const MARGIN_DAYS = 3;

const WEEKDAY_DATE_PATTERN = /^(?<name>\p{L}{2,})(?: feira)?(?: (?<dayOfMonth>\d{1,2})(?:st|nd|rd|th)?)?$/u;

/** The names of each weekday in the app's languages, indexed as `getUTCDay`. 1 January 2023 was a Sunday. */
const weekdayNames = range(7).map((weekday) =>
  languages.map((language) => {
    const formatter = new Intl.DateTimeFormat(language, { weekday: "long", timeZone: "UTC" });
    return deburr(formatter.format(Date.UTC(2023, 0, 1 + weekday))).toLowerCase();
  })
);

export interface DatePeriod {
  startDate: string;
  endDate: string;
}

/** An abbreviation can name several weekdays: `do` is domingo and Donnerstag. */
function splitWeekdayDate(text: string) {
  const { name, dayOfMonth } = WEEKDAY_DATE_PATTERN.exec(getSearchWords(text).join(" "))?.groups ?? {};
  const weekdays = range(7).filter(
    (weekday) => name && weekdayNames[weekday]?.some((fullName) => fullName.startsWith(name))
  );
  return { weekdays, dayOfMonth: dayOfMonth ? Number(dayOfMonth) : undefined };
}

/** True for `Viernes 15`, `Fri 15th` and `Sábado`. */
export function isWeekdayDate(text: string): boolean {
  return splitWeekdayDate(text).weekdays.length > 0;
}

/** The only date in `period`, or else around it, that has the weekday and the day of the month of `text`. */
export function parseWeekdayDate(text: string, { startDate, endDate }: DatePeriod): string | undefined {
  const { weekdays, dayOfMonth } = splitWeekdayDate(text);
  const dayCount = countDaysBetween(startDate, endDate) + 1;

  function isMatchingDate(date: string): boolean {
    const day = new Date(date);
    return (
      weekdays.includes(day.getUTCDay()) && (dayOfMonth === undefined || dayOfMonth === day.getUTCDate())
    );
  }

  for (const marginDays of range(MARGIN_DAYS + 1)) {
    const dates = range(-marginDays, dayCount + marginDays).map((offset) => addDaysToDate(startDate, offset));
    const [match, secondMatch] = dates.filter(isMatchingDate);
    if (match) return secondMatch ? undefined : match;
  }
  return undefined;
}
