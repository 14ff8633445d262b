import { hashQrToken } from "@rueda/shared/rules/entry";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import { and, desc, eq, inArray, sql } from "drizzle-orm";

import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { users } from "../../accounts/index.ts";
import { bookingExtras, bookings, formatBookingReference } from "../../bookings/index.ts";

export interface GuestRecord extends Guest {
  eventId: string;
  serialNumber: number;
}

const extrasJson = sql<Guest["extras"]>`(
  select coalesce(json_agg(
    json_build_object('name', ${bookingExtras.name}, 'size', ${bookingExtras.size}, 'qty', ${bookingExtras.qty})
    order by ${bookingExtras.index}
  ), '[]')
  from ${bookingExtras}
  where ${bookingExtras.bookingId} = ${bookings.id}
)`;

function selectGuests(executor: Executor) {
  return executor
    .select({
      bookingId: bookings.id,
      eventId: bookings.eventId,
      serialNumber: bookings.serialNumber,
      qrToken: bookings.qrToken,
      name: users.name,
      phone: users.phone,
      status: bookings.status,
      roomType: bookings.roomType,
      extras: extrasJson,
      outstandingCents: bookings.outstandingCents,
      checkedInAt: bookings.checkedInAt
    })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId));
}

/** Omits `phone`, which door crew may not see. */
function buildGuest({
  qrToken,
  phone,
  ...row
}: Awaited<ReturnType<typeof selectGuests>>[number]): GuestRecord {
  return { ...row, tokenHash: hashQrToken(qrToken), reference: formatBookingReference(row.serialNumber) };
}

function prepareGuestLock(column: typeof bookings.id | typeof bookings.qrToken) {
  const getQuery = prepareQuery(`lock_guest_by_${column.name}`, (executor) =>
    selectGuests(executor)
      .where(eq(column, sql.placeholder("value")))
      .for("no key update", { of: bookings })
  );
  return async (transaction: Transaction, value: string): Promise<GuestRecord | undefined> => {
    const [row] = await getQuery(transaction).execute({ value });
    return row && buildGuest(row);
  };
}

export const lockGuestByQrToken = prepareGuestLock(bookings.qrToken);
export const lockGuestByBookingId = prepareGuestLock(bookings.id);

/** Includes every status, so that an offline phone can give the reason for a refusal. */
export async function listGuests(
  executor: Executor,
  eventId: string,
  page: PageQuery & { includesPhone: boolean }
): Promise<Page<Guest>> {
  const rows = await selectGuests(executor)
    .where(and(eq(bookings.eventId, eventId), isBeforeCursor(bookings.serialNumber, page)))
    .orderBy(desc(bookings.serialNumber))
    .limit(page.limit + 1);
  const guests = rows.map((row) => ({
    ...buildGuest(row),
    phone: page.includesPhone ? row.phone : undefined
  }));
  return buildPage(guests, page, (guest) => guest.serialNumber);
}

export async function listScannedGuests(
  executor: Executor,
  scans: { bookingId: string | null }[]
): Promise<Guest[]> {
  const bookingIds = scans.flatMap((scan) => scan.bookingId ?? []);
  const rows = await selectGuests(executor).where(inArray(bookings.id, bookingIds));
  return rows.map(buildGuest);
}
