import { z } from "zod";

import { danceRoleSchema } from "./danceRoles.ts";
import { roomOptionSchema } from "./events.ts";
import { dateSchema, idSchema } from "./fields.ts";

/** The active bookings that were created on `date`, in the event's time zone. */
export const dailySalesSchema = z.object({ date: dateSchema, bookingCount: z.int(), totalCents: z.int() });
export type DailySales = z.infer<typeof dailySalesSchema>;

/** Unlike `booked`, `soldCount` excludes waiting-list holds. */
export const roomSalesSchema = roomOptionSchema.extend({ soldCount: z.int() });

/** The active bookings that used one discount code. */
const codeSalesSchema = z.object({
  id: idSchema,
  code: z.string(),
  referrerNames: z.array(z.string()),
  bookingCount: z.int(),
  discountCents: z.int()
});

/** A bus route that sells seats. */
const seatSalesSchema = z.object({
  id: idSchema,
  name: z.string(),
  priceCents: z.int(),
  seatCount: z.int(),
  booked: z.int()
});

/** Active bookings, held beds, and waiting-list entries without a hold. */
const roleCountsSchema = z.record(
  danceRoleSchema,
  z.object({ bookedCount: z.int(), heldCount: z.int(), waitingCount: z.int() })
);
export type RoleCounts = z.infer<typeof roleCountsSchema>;

/** The response of `GET /events/:id/dashboard`. */
export const dashboardSchema = z.object({
  /** Succeeded payments minus recorded refunds. */
  collectedCents: z.int(),
  /** The part of `collectedCents` that the organiser keeps instead of refunding it. */
  retainedCents: z.int(),
  /** The part of `collectedCents` that imported bookings had already paid. */
  openingBalanceCents: z.int(),
  outstandingCents: z.int(),
  /** The part of `outstandingCents` whose due date has passed. */
  overdueCents: z.int(),
  refundDueCents: z.int(),
  activeCount: z.int(),
  checkedInCount: z.int(),
  cancellationRequestCount: z.int(),
  refundDueCount: z.int(),
  paymentReviewCount: z.int(),
  missingAnswerCount: z.int(),
  /** Null unless the event asks for dance roles. */
  roleCounts: roleCountsSchema.nullable(),
  /** The bookings with a card payment that reconciliation cannot resolve, oldest payment first. */
  unresolvedPaymentBookingIds: z.array(idSchema),
  roomSales: z.array(roomSalesSchema),
  seatSales: z.array(seatSalesSchema),
  /** Most used first. */
  codeSales: z.array(codeSalesSchema),
  /** Oldest first. A day without sales is omitted. */
  dailySales: z.array(dailySalesSchema),
  /** The current date in the event's time zone. */
  today: dateSchema
});
export type Dashboard = z.infer<typeof dashboardSchema>;
