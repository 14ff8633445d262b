import type { ScheduledInstalment } from "@rueda/shared/rules/instalments";
import type { DiscountCodeOffer } from "@rueda/shared/schemas/discountCodes";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { isNotNil, sumBy, uniqBy } from "es-toolkit";

import { buildPriceQuote, type PriceQuote } from "../../components/bookingForm/buildPriceQuote";
import { getRemainingOffer } from "../../components/bookingForm/personalChoices";
import { listOtherChoices, type BookingFormValues } from "./bookingFormSchema";

export type OrderQuote = NonNullable<ReturnType<typeof buildOrderQuote>>;

/** The bookings of one order have the same due dates, so their instalments are summed by `index`. */
function mergeInstalments(instalments: ScheduledInstalment[]): ScheduledInstalment[] {
  return uniqBy(instalments, ({ index }) => index).map(({ index, dueDate }) => ({
    index,
    dueDate,
    amountCents: sumBy(instalments, (instalment) => (instalment.index === index ? instalment.amountCents : 0))
  }));
}

function buildFirstPayment({ requestChoices, totalCents, instalments, minPaymentCents }: PriceQuote) {
  return {
    booking: { id: requestChoices.id, outstandingCents: totalCents },
    amountCents: Math.max(instalments[0]?.amountCents ?? 0, minPaymentCents)
  };
}

/** Prices the bookings of the user and the companions. Returns null until each has an available option. */
export function buildOrderQuote(
  event: EventDetail,
  values: BookingFormValues,
  codeOffer: DiscountCodeOffer | undefined,
  now: Date
) {
  const quoteChoices = (choices: BookingFormValues["choices"]) =>
    buildPriceQuote(
      getRemainingOffer(event, listOtherChoices(values, choices)),
      { ...values, choices, codeOffer },
      now
    );

  const ownQuote = quoteChoices(values.choices);
  const companionQuotes = values.companions.map(({ name, choices }) => {
    const quote = quoteChoices(choices);
    return quote && { ...quote, name };
  });
  if (!ownQuote || !companionQuotes.every(isNotNil)) return null;

  const quotes = [ownQuote, ...companionQuotes];
  const cardQuotes = values.method === "card" ? quotes.filter((quote) => quote.totalCents > 0) : [];
  return {
    ownQuote,
    companionQuotes,
    totalCents: sumBy(quotes, (quote) => quote.totalCents),
    minPaymentCents: sumBy(quotes, (quote) => quote.minPaymentCents),
    instalments: mergeInstalments(quotes.flatMap((quote) => quote.instalments)),
    /** Undefined when the code applies to nobody. */
    appliedCode: quotes.find((quote) => quote.discountCode)?.discountCode?.code,
    /** What the card checkout that follows the booking covers. */
    checkoutParts: cardQuotes.map(buildFirstPayment)
  };
}
