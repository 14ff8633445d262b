import type { Booking } from "@rueda/shared/schemas/bookings";
import { compact } from "es-toolkit";

import type { Dependencies } from "../../../dependencies.ts";
import type { Contact } from "../../accounts/index.ts";
import { getOrganiserSettings } from "../../organiser/index.ts";
import { buildBookingSection } from "../domain/buildBookingSection.ts";
import { buildBusSection } from "../domain/buildBusSection.ts";
import { buildHowToPaySection } from "../domain/buildHowToPaySection.ts";
import type { DocumentSection } from "../domain/documentSection.ts";

/** The booking with its balance, how to pay and its bus stops: the common content of its e-mails and its page. */
export async function loadBookingSections(
  { database, paymentGateway }: Dependencies,
  booking: Booking,
  { language, isRegistered }: Pick<Contact, "language" | "isRegistered">
): Promise<DocumentSection[]> {
  const paymentOptions = {
    ...(await getOrganiserSettings(database)),
    acceptsCards: paymentGateway !== null,
    isInReadersApp: isRegistered && (booking.isAttendeeRegistered || booking.origin === "companion")
  };
  return compact([
    buildBookingSection(booking, language),
    buildHowToPaySection(booking, paymentOptions, language),
    buildBusSection(booking, language)
  ]);
}
