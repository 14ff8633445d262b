import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findContact } from "../../accounts/index.ts";
import { loadBookingView } from "../../bookings/index.ts";
import { getOrganiserSettings } from "../../organiser/index.ts";
import { insertReceipt } from "../infrastructure/receiptRepository.ts";
import type { PaymentRow } from "../infrastructure/tables.ts";

/** Stores every printed value, so that no later edit changes the receipt. Call it once the booking is credited. */
export async function issueReceipt(
  transaction: Transaction,
  { clock, settings }: Dependencies,
  payment: PaymentRow
): Promise<void> {
  const now = clock.now();
  const booking = await loadBookingView(transaction, payment.bookingId, now);
  const { address, vatPercent } = await getOrganiserSettings(transaction);

  async function findName(userId: string | null): Promise<string | undefined> {
    if (userId === null) return undefined;
    return userId === booking.userId ? booking.attendeeName : (await findContact(transaction, userId))?.name;
  }

  await insertReceipt(transaction, {
    paymentId: payment.id,
    bookingReference: booking.reference,
    organiserName: settings.organiserName,
    organiserTaxId: settings.organiserTaxId,
    organiserAddress: address,
    vatPercent,
    payerName: (await findName(payment.payerId)) ?? "",
    beneficiaryName: await findName(payment.beneficiaryId),
    collectorName: await findName(payment.collectedBy),
    eventName: booking.event.name,
    timeZone: booking.event.timeZone,
    optionName: booking.roomOptionName,
    discountCode: booking.discountCode?.code,
    codeDiscountCents: booking.codeDiscountCents,
    busRouteNames: booking.busSeats.map((seat) => seat.routeName),
    remainingCents: booking.outstandingCents,
    issuedAt: now.toISOString()
  });
}
