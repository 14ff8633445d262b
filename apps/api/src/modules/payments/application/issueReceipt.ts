import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findContact } from "../../accounts/index.ts";
import { formatBookingReference, listBusSeats, type BookingRow } from "../../bookings/index.ts";
import { loadReceiptContext } from "../infrastructure/loadReceiptContext.ts";
import { insertReceipt } from "../infrastructure/receiptRepository.ts";
import type { PaymentRow } from "../infrastructure/tables.ts";

/** Stores every printed value, so that no later edit changes the receipt. `booking` is already credited. */
export async function issueReceipt(
  transaction: Transaction,
  { clock, settings }: Dependencies,
  booking: BookingRow,
  payment: PaymentRow
): Promise<void> {
  const { attendeeName, hasBusSeats, ...printedValues } = await loadReceiptContext(transaction, booking.id);
  const busSeats = hasBusSeats ? await listBusSeats(transaction, [booking.id]) : [];

  async function findName(userId: string | null): Promise<string | undefined> {
    if (userId === null) return undefined;
    return userId === booking.userId ? attendeeName : (await findContact(transaction, userId))?.name;
  }

  await insertReceipt(transaction, {
    ...printedValues,
    paymentId: payment.id,
    bookingReference: formatBookingReference(booking.serialNumber),
    organiserName: settings.organiserName,
    organiserTaxId: settings.organiserTaxId,
    payerName: (await findName(payment.payerId)) ?? "",
    beneficiaryName: await findName(payment.beneficiaryId),
    collectorId: payment.collectedBy,
    collectorName: await findName(payment.collectedBy),
    discountCode: booking.discountCode?.code,
    codeDiscountCents: booking.codeDiscountCents,
    busRouteNames: busSeats.map((seat) => seat.routeName),
    remainingCents: booking.outstandingCents,
    issuedAt: clock.now().toISOString()
  });
}
