import { MIN_PAYMENT_CENTS } from "@rueda/shared/limits";
import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import { getMaxInstalmentCount } from "@rueda/shared/rules/instalments";
import { localesByLanguage } from "@rueda/shared/rules/locales";
import { findNextPriceStep } from "@rueda/shared/rules/optionPrice";
import type { EventDetail, RoomOption } from "@rueda/shared/schemas/events";
import type { Language } from "@rueda/shared/schemas/fields";
import { compact, partition } from "es-toolkit";

import { bookingTexts } from "../../bookingDocuments/index.ts";
import { formatDayAndMonth } from "../../notifications/index.ts";
import { eventPageTexts } from "./eventPageTexts.ts";

const priceFormatOptions = {
  style: "currency",
  currency: "EUR",
  trailingZeroDisplay: "stripIfInteger"
} as const;

function formatPrice(cents: number, language: Language): string {
  return (cents / 100).toLocaleString(localesByLanguage[language], priceFormatOptions);
}

/** Says why the event cannot be booked. Undefined when it can. */
export function findSalesNotice(
  { status, remainingPlaces }: EventDetail,
  language: Language
): string | undefined {
  const { notices } = eventPageTexts[language];
  if (status === "open" || status === "draft") return remainingPlaces === 0 ? notices.full : undefined;
  return notices[status];
}

function buildOptionItem(option: RoomOption, today: string, language: Language) {
  const texts = eventPageTexts[language];
  const price = formatPrice(option.priceCents, language);
  const nextStep = findNextPriceStep(option, today);
  const stepText =
    nextStep &&
    texts.priceStep(
      price,
      formatDayAndMonth(addDaysToDate(nextStep.startDate, -1), language),
      formatPrice(nextStep.priceCents, language)
    );

  return {
    name: option.name ?? bookingTexts[language].roomTypes[option.type],
    price,
    details: compact([
      option.type === "shared_double" && texts.bedsPerRoom(option.bedsPerRoom),
      option.description
    ]).join(" · "),
    priceNote: getRemainingCapacity(option) === 0 ? texts.full : stepText
  };
}

/** The options with a bed, then the passes. Empty unless the event is on sale. */
export function buildOptionGroups(event: EventDetail, now: Date, language: Language) {
  if (event.status !== "open") return [];
  const texts = eventPageTexts[language];
  const today = getLocalDate(now, event.timeZone);
  const buildOptionItems = (options: RoomOption[]) =>
    options.map((option) => buildOptionItem(option, today, language));
  const [passes, rooms] = partition(event.roomOptions, (option) => option.type === "pass");

  return [
    { title: texts.accommodation, options: buildOptionItems(rooms) },
    { title: texts.passes, options: buildOptionItems(passes) }
  ].filter(({ options }) => options.length > 0);
}

export function listPaymentTerms(event: EventDetail, now: Date, language: Language): string[] {
  if (event.status !== "open") return [];
  const texts = eventPageTexts[language];
  const instalmentCount = getMaxInstalmentCount(event, now);
  return compact([
    instalmentCount > 1 && texts.instalments(instalmentCount),
    event.minFirstPaymentCents > MIN_PAYMENT_CENTS &&
      texts.minFirstPayment(formatPrice(event.minFirstPaymentCents, language))
  ]);
}
