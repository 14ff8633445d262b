import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import { deriveBalance, getMinPaymentCents } from "@rueda/shared/rules/bookingBalance";
import { getExtraSelection } from "@rueda/shared/rules/bookingChanges";
import { calculateBookingPrice } from "@rueda/shared/rules/bookingPrice";
import { isCodeApplicable } from "@rueda/shared/rules/discountCodes";
import { buildInstalmentSchedule, getMaxInstalmentCount } from "@rueda/shared/rules/instalments";
import type { CreateBookingRequest, PersonalChoices } from "@rueda/shared/schemas/bookings";
import type { DiscountCodeOffer } from "@rueda/shared/schemas/discountCodes";
import type { EventDetail } from "@rueda/shared/schemas/events";

import { listEligibleExtras } from "../bookings/listEligibleExtras";
import { priceBusStops } from "../bookings/priceBusStops";
import { priceExtraSelections } from "../bookings/priceExtraSelections";
import { pickValidAnswers } from "../questions/personalAnswers";

interface QuoteInput extends Pick<CreateBookingRequest, "method" | "instalmentCount" | "agreedPriceCents"> {
  choices: PersonalChoices;
  codeOffer: DiscountCodeOffer | undefined;
}

export type PriceQuote = NonNullable<ReturnType<typeof buildPriceQuote>>;

const unpaidState = { status: "pending", paidCents: 0, refundedCents: 0, retainedCents: 0 } as const;

/** Prices one booking with the server's rules. Returns null until an available room option is selected. */
export function buildPriceQuote(event: EventDetail, input: QuoteInput, now: Date) {
  const { choices, method, codeOffer } = input;
  const roomOption = event.roomOptions.find(({ id }) => id === choices.roomOptionId);
  if (!roomOption || getRemainingCapacity(roomOption) === 0) return null;

  const items = {
    roomType: roomOption.type,
    roomOptionName: roomOption.name,
    roomPriceCents: input.agreedPriceCents ?? roomOption.priceCents,
    extras: priceExtraSelections(choices.extras, listEligibleExtras(event.extras, roomOption.type)),
    busSeats: priceBusStops(choices.busStopIds ?? [], event.busRoutes),
    discountCode: codeOffer && isCodeApplicable(codeOffer, roomOption.id) ? codeOffer : null
  };
  const price = calculateBookingPrice(items);
  const { totalCents } = price;
  const amounts = { ...unpaidState, ...price, minFirstPaymentCents: event.minFirstPaymentCents };
  const instalmentCount = Math.min(input.instalmentCount, getMaxInstalmentCount(event, now));

  const requestChoices: PersonalChoices = {
    id: choices.id,
    roomOptionId: roomOption.id,
    roommateName: (roomOption.type === "shared_double" && choices.roommateName?.trim()) || null,
    extras: items.extras.map(getExtraSelection),
    busStopIds: items.busSeats.map((seat) => seat.stop.id),
    danceRole: choices.danceRole,
    answers: event.hasQuestions ? pickValidAnswers(event, choices) : undefined
  };

  return {
    ...items,
    ...price,
    requestChoices,
    instalmentCount,
    instalments: buildInstalmentSchedule({ totalCents, instalmentCount, method, terms: event, now }),
    minPaymentCents: getMinPaymentCents({ ...amounts, ...deriveBalance(amounts) })
  };
}
