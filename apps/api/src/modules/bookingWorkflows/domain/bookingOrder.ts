import type { AttendeeDetails, User } from "@rueda/shared/schemas/accounts";
import type { BookingOrigin, CreateBookingRequest, PersonalChoices } from "@rueda/shared/schemas/bookings";
import { omit } from "es-toolkit";

import { hashRequest } from "../../../idempotency.ts";

/** One person of an order, and so one booking. */
export interface BookingEntry extends PersonalChoices {
  /** Undefined when the booker attends. */
  attendee?: AttendeeDetails;
  collaboratorId?: string | null;
  /** Replaces the option's price. */
  agreedPriceCents?: number;
  staffNote?: string;
}

/** The bookings of one event that are made together: all or none. */
export interface BookingOrder extends Pick<
  CreateBookingRequest,
  "method" | "instalmentCount" | "acceptedConditions" | "expectedTotalCents"
> {
  booker: User;
  /** With `self`, each entry that has an `attendee` is a `companion`. */
  origin: Exclude<BookingOrigin, "companion">;
  /** Stored on each booking, to tell a repeat of the request from a reuse of its id. */
  requestHash: string;
  entries: BookingEntry[];
}

/**
 * Omits the preconditions, which differ in a repeat if its user has seen newer data since. It omits answers
 * too, because an ID number could be recovered from the hash by brute force after its erasure.
 */
function hashBookingRequest(request: CreateBookingRequest): string {
  return hashRequest({
    ...omit(request, ["expectedTotalCents", "acceptedConditions", "answers"]),
    companions: request.companions?.map((companion) => omit(companion, ["answers"]))
  });
}

export function buildBookingOrder(booker: User, request: CreateBookingRequest): BookingOrder {
  const {
    method,
    instalmentCount,
    acceptedConditions,
    expectedTotalCents,
    discountCode,
    companions = [],
    ...mainEntry
  } = request;
  const companionEntries = companions.map(({ name, phone, email, ...choices }) => ({
    ...choices,
    attendee: { name, phone, email },
    collaboratorId: mainEntry.collaboratorId
  }));
  return {
    booker,
    origin: mainEntry.attendee ? "assisted" : "self",
    requestHash: hashBookingRequest(request),
    method,
    instalmentCount,
    acceptedConditions,
    expectedTotalCents,
    entries: [mainEntry, ...companionEntries]
  };
}
