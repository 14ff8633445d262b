import type { User } from "@rueda/shared/schemas/accounts";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type {
  RefundEntry,
  RefundEntryKind,
  RefundRequest,
  VoidRequest
} from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { createIdempotencyError, requireSameRequest } from "../../../idempotency.ts";
import {
  loadBookingView,
  lockBooking,
  recalculateBooking,
  recordBookingHistory,
  requireBooking,
  type BookingInput,
  type BookingRow
} from "../../bookings/index.ts";
import { requireExpectedBalance, requireExpectedRefundDue } from "../domain/balancePreconditions.ts";
import { refundTextsByAction } from "../domain/refundTexts.ts";
import {
  findMainPaymentMethod,
  findRefundEntry,
  insertRefundEntry,
  listRefundEntries,
  markRefundEntryVoided,
  requireRefundEntry,
  sumRefundEntries
} from "../infrastructure/refundRepository.ts";
import { notifyAmount } from "./notifyAmount.ts";

const actionsByKind = {
  refund: { recorded: "refunded", voided: "refund_voided" },
  retained: { recorded: "amount_retained", voided: "retained_amount_voided" }
} as const;

interface RefundChange {
  action: keyof typeof refundTextsByAction;
  actorId: string;
  amountCents: number;
  note: string | undefined;
}

/** Derives the locked booking's balance from its entries, and tells its history and its owner. */
async function applyRefundChange(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow,
  change: RefundChange
): Promise<void> {
  const now = dependencies.clock.now();
  await recalculateBooking(transaction, booking, await sumRefundEntries(transaction, booking.id), now);
  await recordBookingHistory(transaction, { ...change, bookingId: booking.id }, now);
  await notifyAmount(transaction, dependencies, {
    ...change,
    booking,
    kind: "refund_updated",
    texts: refundTextsByAction[change.action]
  });
}

/** Records that staff have returned `amountCents` outside the app, or that the organiser retains it. */
export function recordRefundEntry(
  dependencies: Dependencies,
  input: BookingInput & RefundRequest & { kind: RefundEntryKind }
): Promise<Booking> {
  const { user, bookingId, id, kind, amountCents, note, expectedRefundDueCents } = input;
  const now = dependencies.clock.now();
  const request = { id, bookingId, kind, amountCents, recordedBy: user.id };

  return runTransaction(dependencies.database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const storedEntry = await findRefundEntry(transaction, id);
    if (storedEntry) {
      requireSameRequest(storedEntry, request);
      return loadBookingView(transaction, bookingId, now);
    }

    const { refundDueCents } = booking;
    requireExpectedRefundDue(refundDueCents, expectedRefundDueCents);
    if (amountCents > refundDueCents) {
      throw new AppError(
        "AMOUNT_ABOVE_REFUND_DUE",
        `amountCents ${amountCents} exceeds refundDueCents ${refundDueCents}`,
        { refundDueCents }
      );
    }
    const method = kind === "refund" ? input.method : await findMainPaymentMethod(transaction, bookingId);
    const entry = { ...request, method, note, holderId: booking.userId, createdAt: now.toISOString() };
    if (!(await insertRefundEntry(transaction, entry))) throw createIdempotencyError(id);

    const action = actionsByKind[kind].recorded;
    await applyRefundChange(transaction, dependencies, booking, {
      action,
      actorId: user.id,
      amountCents,
      note
    });
    return loadBookingView(transaction, bookingId, now);
  });
}

/** The entry stays in the list, and its amount counts towards the booking again. */
export async function voidRefundEntry(
  dependencies: Dependencies,
  { user, entryId, note, ...expectedBalance }: VoidRequest & { user: User; entryId: string }
): Promise<Booking> {
  const { database, clock } = dependencies;
  const { bookingId } = await requireRefundEntry(database, entryId);

  await runTransaction(database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const { kind, amountCents, holderId, voidedAt } = await requireRefundEntry(transaction, entryId);
    if (voidedAt) return;
    if (holderId !== booking.userId) {
      throw new AppError("REFUND_ENTRY_NOT_VOIDABLE", `refund entry ${entryId} belongs to a previous holder`);
    }
    requireExpectedBalance(booking, expectedBalance);

    await markRefundEntryVoided(transaction, entryId, clock.now());
    const action = actionsByKind[kind].voided;
    await applyRefundChange(transaction, dependencies, booking, {
      action,
      actorId: user.id,
      amountCents,
      note
    });
  });
  return loadBookingView(database, bookingId, clock.now());
}

export async function getRefundEntries(
  { database }: Dependencies,
  bookingId: string
): Promise<RefundEntry[]> {
  await requireBooking(database, bookingId);
  return listRefundEntries(database, bookingId);
}
