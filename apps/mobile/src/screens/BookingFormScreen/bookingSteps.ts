import type { PersonalChoices } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { compact, findKey } from "es-toolkit";

import { isApiError, type ApiError } from "../../api/client/ApiError";
import { hasPersonalQuestions } from "../../components/questions/personalAnswers";

/** `all` is the whole form on one screen. */
export type BookingStep = "all" | "items" | "details" | "bus" | "payment" | "review";

/** The form has steps only when the event adds fields to it. */
export function listBookingSteps(event: EventDetail, orderChoices: PersonalChoices[]): BookingStep[] {
  const steps = compact<BookingStep | false>([
    "items",
    orderChoices.some((choices) => hasPersonalQuestions(event, choices)) && "details",
    event.busRoutes.length > 0 && "bus",
    "payment",
    event.conditions !== null && "review"
  ]);
  return steps.length > 2 || event.hasDiscountCodes || event.hasQuestions ? steps : ["all"];
}

const errorCodesByStep: Record<Exclude<BookingStep, "all">, ApiError["code"][]> = {
  items: [
    "ROOM_FULL",
    "OPTION_NOT_ON_SALE",
    "EXTRA_OUT_OF_STOCK",
    "EXTRA_SIZE_INVALID",
    "EXTRA_REQUIRES_BED"
  ],
  details: ["ANSWER_REQUIRED", "ANSWER_INVALID", "DANCE_ROLE_REQUIRED", "DANCE_ROLE_FULL"],
  bus: ["BUS_FULL", "BUS_SEATS_NOT_SOLD", "BUS_DEPARTED"],
  payment: [
    "COLLABORATOR_REQUIRED",
    "FEATURE_UNAVAILABLE",
    "INSTALMENT_COUNT_TOO_HIGH",
    "TOO_MANY_UNPAID_BOOKINGS",
    "DISCOUNT_CODE_INVALID",
    "DISCOUNT_CODE_EXPIRED",
    "DISCOUNT_CODE_NOT_APPLICABLE",
    "DISCOUNT_CODE_EXHAUSTED"
  ],
  review: ["CONDITIONS_NOT_ACCEPTED", "CONDITIONS_CHANGED"]
};

/** The step with the input that the server refused. Undefined for an error that no input caused. */
export function findErrorStep(error: unknown): BookingStep | undefined {
  return isApiError(error) ? findKey(errorCodesByStep, (codes) => codes.includes(error.code)) : undefined;
}
