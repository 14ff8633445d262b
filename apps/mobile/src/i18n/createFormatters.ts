import { tzOffset } from "@date-fns/tz";
import { localesByLanguage } from "@rueda/shared/rules/locales";
import type { Language } from "@rueda/shared/schemas/fields";
import { millisecondsInMinute, minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { it } from "date-fns/locale/it";
import { pt } from "date-fns/locale/pt";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";

/** An ISO 8601 timestamp, a `Date` or epoch milliseconds. */
type Instant = string | Date | number;

const dateLocales = { es, en: enGB, fr, de, it, pt };

/** A zone changes its offset only at the start of a quarter of an hour. */
const OFFSET_INTERVAL_MS = 15 * millisecondsInMinute;
const offsetMinutesByKey = new Map<string, number>();

/** Cached, because on Hermes each lookup runs a polyfill that makes several native `NumberFormat` calls. */
function getOffsetMinutes(instant: Date, timeZone: string): number {
  const key = `${timeZone} ${Math.floor(instant.getTime() / OFFSET_INTERVAL_MS)}`;
  const offsetMinutes = offsetMinutesByKey.get(key) ?? tzOffset(timeZone, instant);
  offsetMinutesByKey.set(key, offsetMinutes);
  return offsetMinutes;
}

/** The `YYYY-MM-DD` date and the `HH:mm` time of `instant` in `timeZone`, or in the device's zone. */
function getWallClock(instant: Instant, timeZone: string | undefined) {
  const utcDate = new Date(instant);
  const offsetMinutes = timeZone ? getOffsetMinutes(utcDate, timeZone) : -utcDate.getTimezoneOffset();
  const isoText = new Date(utcDate.getTime() + offsetMinutes * millisecondsInMinute).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * Builds the display formatters for `language`. A `date` is `YYYY-MM-DD` and has no time zone; an `instant`
 * is shown in `timeZone`, or in the device's zone when `timeZone` is undefined.
 */
export function createFormatters(language: Language, t: TFunction) {
  const locale = dateLocales[language];
  const numberLocale = localesByLanguage[language];
  const day = language === "de" ? "d." : "d";
  const currency = { style: "currency", currency: "EUR" } as const;
  const numberFormat = new Intl.NumberFormat(numberLocale);
  const moneyFormat = new Intl.NumberFormat(numberLocale, currency);
  const wholeMoneyFormat = new Intl.NumberFormat(numberLocale, {
    ...currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0
  });

  const formatCalendarDate = (date: string, pattern: string) => format(parseISO(date), pattern, { locale });
  const formatDate = (date: string) => formatCalendarDate(date, `${day} MMM yyyy`);

  function formatInstant(instant: Instant, datePattern: string, timeZone: string | undefined) {
    const { date, time } = getWallClock(instant, timeZone);
    return `${formatCalendarDate(date, datePattern)}, ${time}`;
  }

  function formatDateRange(startDate: string, endDate: string) {
    const [start, end] = [parseISO(startDate), parseISO(endDate)];
    if (startDate === endDate) return formatDate(endDate);
    if (isSameMonth(start, end)) return `${formatCalendarDate(startDate, day)}–${formatDate(endDate)}`;
    if (isSameYear(start, end))
      return `${formatCalendarDate(startDate, `${day} MMM`)} – ${formatDate(endDate)}`;
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }

  function formatAge(instant: Instant, now: Instant = Date.now()) {
    const minutes = differenceInMinutes(now, instant);
    if (minutes < 1) return t("justNow");
    if (minutes < minutesInHour) return t("minutesAgo", { count: minutes });
    if (minutes < minutesInDay) return t("hoursAgo", { count: Math.floor(minutes / minutesInHour) });
    return t("daysAgo", { count: Math.floor(minutes / minutesInDay) });
  }

  return {
    formatNumber: (value: number) => numberFormat.format(value),
    /** `€300.00` */
    formatMoney: (cents: number) => moneyFormat.format(cents / 100),
    /** `€300`, `€8.50` */
    formatPrice: (cents: number) => (cents % 100 === 0 ? wholeMoneyFormat : moneyFormat).format(cents / 100),
    /** `1250`, `8.50`: the initial text of a `MoneyField`. It has no grouping, which could be ambiguous. */
    formatAmountInput: (cents: number) =>
      (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2).replace(".", language === "en" ? "." : ","),
    /** `3 Apr 2027` */
    formatDate,
    /** `Sat 3 Apr` */
    formatDay: (date: string) => formatCalendarDate(date, `EEE ${day} MMM`),
    /** `2–4 Apr 2027` */
    formatDateRange,
    /** `18:30` */
    formatTime: (instant: Instant, timeZone?: string) => getWallClock(instant, timeZone).time,
    /** `Sat 3 Apr, 18:30` */
    formatDayTime: (instant: Instant, timeZone?: string) =>
      formatInstant(instant, `EEE ${day} MMM`, timeZone),
    /** `3 Apr 2027, 18:30` */
    formatDateTime: (instant: Instant, timeZone?: string) =>
      formatInstant(instant, `${day} MMM yyyy`, timeZone),
    /** `2 min ago` */
    formatAge,
    /** Formats `date` with any date-fns `pattern`. */
    formatCalendarDate
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
