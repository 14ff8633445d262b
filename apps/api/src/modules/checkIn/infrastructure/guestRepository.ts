import { hashQrToken } from "@rueda/shared/rules/entry";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import { and, desc, eq, inArray, sql } from "drizzle-orm";

import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { users } from "../../accounts/index.ts";
import { bookingExtras, bookings, formatBookingReference } from "../../bookings/index.ts";
import { roomOptions } from "../../events/index.ts";
import { roomAssignments } from "../../roomAssignments/index.ts";
import { scans } from "./tables.ts";

export interface GuestRecord extends Guest {
  eventId: string;
  serialNumber: number;
}

const extrasJson = sql<Guest["extras"]>`(
  select coalesce(json_agg(line order by first_index), '[]') from (
    select min(${bookingExtras.index}) as first_index, json_build_object(
      'extraId', ${bookingExtras.extraId}, 'size', ${bookingExtras.size},
      'name', min(${bookingExtras.name}), 'qty', sum(${bookingExtras.qty})
    ) as line
    from ${bookingExtras}
    where ${bookingExtras.bookingId} = ${bookings.id}
    group by ${bookingExtras.extraId}, ${bookingExtras.size}
  ) lines
)`;

const handoversJson = sql<Guest["handovers"]>`(
  select coalesce(jsonb_agg(${scans.handover} || jsonb_build_object('scanId', ${scans.id})), '[]')
  from ${scans}
  where ${scans.bookingId} = ${bookings.id} and ${scans.handover} is not null and ${scans.admission} = 'admitted'
)`;

// A join would drop a booking whose option changes while a scan waits for its lock.
const roomOptionName = sql<string | null>`(
  select ${roomOptions.name} from ${roomOptions} where ${roomOptions.id} = ${bookings.roomOptionId}
)`;

const roomNumber = sql<string | null>`(
  select ${roomAssignments.roomNumber} from ${roomAssignments} where ${roomAssignments.bookingId} = ${bookings.id}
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
      roomOptionName,
      roomNumber,
      extras: extrasJson,
      handovers: handoversJson,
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

export async function loadGuest(executor: Executor, bookingId: string): Promise<GuestRecord> {
  return buildGuest(getSingleRow(await selectGuests(executor).where(eq(bookings.id, bookingId))));
}
