import { parseAmount } from "@rueda/shared/rules/money";
import { languages } from "@rueda/shared/schemas/fields";

import { getFormatters } from "../../src/i18n/useFormatters";

const english = getFormatters("en");

describe("money", () => {
  test.each([
    ["en", "€12,500.50"],
    ["es", "12.500,50\u00a0€"],
    ["fr", "12\u202f500,50\u00a0€"],
    ["pt", "12\u00a0500,50\u00a0€"]
  ])("formatMoney uses the conventions of language %s", (language, expectedText) => {
    expect(getFormatters(language).formatMoney(1_250_050)).toBe(expectedText);
  });

  test("formatPrice omits the decimals of whole euros only", () => {
    expect([30_000, 850].map(english.formatPrice)).toEqual(["€300", "€8.50"]);
  });

  test.each(languages)("formatAmountInput round-trips through parseAmount in language %s", (language) => {
    const amounts = [5, 850, 100_000, 125_099];

    const parsedAmounts = amounts.map(
      (cents) => parseAmount(getFormatters(language).formatAmountInput(cents)).cents
    );

    expect(parsedAmounts).toEqual(amounts);
  });
});

describe("dates", () => {
  test.each([
    ["2027-04-02", "2027-04-02", "2 Apr 2027"],
    ["2027-04-02", "2027-04-04", "2–4 Apr 2027"],
    ["2027-04-30", "2027-05-02", "30 Apr – 2 May 2027"],
    ["2027-12-30", "2028-01-02", "30 Dec 2027 – 2 Jan 2028"]
  ])("formatDateRange formats %s to %s as %s", (startDate, endDate, expectedText) => {
    expect(english.formatDateRange(startDate, endDate)).toBe(expectedText);
  });

  test("formatDate writes a German day as an ordinal", () => {
    expect(getFormatters("de").formatDate("2027-10-03")).toBe("3. Okt. 2027");
  });

  test.each([
    ["Europe/Madrid", "10:00"],
    ["Atlantic/Canary", "09:00"]
  ])("formatTime uses timeZone %s", (timeZone, expectedText) => {
    expect(english.formatTime("2027-04-03T08:00:00Z", timeZone)).toBe(expectedText);
  });

  test.each([
    ["Europe/Madrid", "2027-03-28T01:00Z", ["Sun 28 Mar, 01:59", "Sun 28 Mar, 03:00"]],
    ["Europe/Madrid", "2027-10-31T01:00Z", ["Sun 31 Oct, 02:59", "Sun 31 Oct, 02:00"]],
    ["America/St_Johns", "2027-03-14T05:30Z", ["Sun 14 Mar, 01:59", "Sun 14 Mar, 03:00"]]
  ])("formatDayTime follows the clock change of %s at %s", (timeZone, changeTime, expectedTexts) => {
    const instants = [Date.parse(changeTime) - 1, Date.parse(changeTime)];

    expect(instants.map((instant) => english.formatDayTime(instant, timeZone))).toEqual(expectedTexts);
  });

  test("formatDateTime uses the device's zone without timeZone", () => {
    expect(english.formatDateTime("2027-04-03T23:30Z")).toBe("4 Apr 2027, 00:30");
  });

  test("calls Intl once for the times of one quarter of an hour", () => {
    const formatGetter = jest.spyOn(Intl.DateTimeFormat.prototype, "format", "get");
    const formatOffset = jest.fn(() => "4/3/2027, GMT-04:00");
    formatGetter.mockReturnValue(formatOffset);

    for (const time of ["08:00", "08:07", "08:14"])
      english.formatDateTime(`2027-04-03T${time}Z`, "America/Havana");
    formatGetter.mockRestore();

    expect(formatOffset).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["2027-04-03T12:05:00Z", "just now"],
    ["2027-04-03T11:59:01Z", "just now"],
    ["2027-04-03T11:58:00Z", "2 min ago"],
    ["2027-04-03T11:00:00Z", "1 h ago"],
    ["2027-04-02T12:00:00Z", "1 day ago"],
    ["2027-03-31T12:00:00Z", "3 days ago"]
  ])("formatAge formats %s as %s at 12:00 on 3 April", (instant, expectedText) => {
    expect(english.formatAge(instant, "2027-04-03T12:00:00Z")).toBe(expectedText);
  });
});
