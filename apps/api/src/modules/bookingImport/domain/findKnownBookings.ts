import { countBy } from "es-toolkit";

import { pairRows, type PairingRule } from "../../tableImport/index.ts";
import type { RowIdentity } from "./rowIdentity.ts";

/** A booking of the event, with the identity of its imported row or else of its attendee. */
export interface KnownBooking extends RowIdentity {
  id: string;
  /** Null for a booking that no import has seen. */
  importId: string | null;
  reference: string;
  name: string;
  phone: string;
}

export interface BookingMatch {
  booking: KnownBooking;
  isSamePerson: boolean;
  /** Staff can overrule `isSamePerson`. */
  isUncertain: boolean;
}

type IdentityRule = PairingRule<RowIdentity, KnownBooking>;

const contactFields = ["phoneHash", "emailHash"] as const;

function hasDifferentContact(row: RowIdentity, booking: RowIdentity): boolean {
  return contactFields.some(
    (field) => row[field] !== null && booking[field] !== null && row[field] !== booking[field]
  );
}

const certainRules: IdentityRule[] = [
  { getKey: (person) => [person.nameHash, person.phoneHash, person.emailHash, person.detailsHash].join() },
  { getKey: ({ nameHash, phoneHash }) => phoneHash && nameHash + phoneHash },
  { getKey: ({ nameHash, emailHash }) => emailHash && nameHash + emailHash }
];

const nameRules: IdentityRule[] = [
  { getKey: ({ nameHash, detailsHash }) => nameHash + detailsHash },
  { getKey: ({ nameHash }) => nameHash, isMatch: (row, booking) => !hasDifferentContact(row, booking) },
  { getKey: ({ nameHash }) => nameHash }
];

/** These find a corrected name. A contact that several bookings share, such as their teacher's, finds none. */
function listContactRules(bookings: KnownBooking[]): IdentityRule[] {
  return contactFields.map((field) => {
    const bookingsByContact = Map.groupBy(bookings, (booking) => booking[field]);
    return {
      getKey: (person) => (bookingsByContact.get(person[field])?.length === 1 ? person[field] : null)
    };
  });
}

/**
 * Pairs each row with at most one booking, so that a namesake's row stays unpaired. An uncertain pair is the
 * same person when the file is a new version of that booking's import, or has the name without other contacts.
 */
export function findKnownBookings<Row extends RowIdentity>(
  rows: Row[],
  bookings: KnownBooking[]
): Map<Row, BookingMatch> {
  const certain = pairRows(rows, bookings, certainRules);
  const uncertainRules = [...nameRules, ...listContactRules(bookings)];
  const uncertain = pairRows(certain.unpairedRows, certain.unpairedRecords, uncertainRules);

  const storedCounts = countBy(bookings, ({ importId }) => importId ?? "");
  const pairedCounts = countBy([...certain.pairs.values()], ({ importId }) => importId ?? "");
  const isNewVersionOf = (importId: string) =>
    (pairedCounts[importId] ?? 0) >= (storedCounts[importId] ?? 0) / 2;

  const matches = new Map<Row, BookingMatch>();
  for (const [row, booking] of certain.pairs)
    matches.set(row, { booking, isSamePerson: true, isUncertain: false });
  for (const [row, booking] of uncertain.pairs) {
    const hasOnlyEditedDetails = row.nameHash === booking.nameHash && !hasDifferentContact(row, booking);
    const isSamePerson =
      booking.importId !== null && (hasOnlyEditedDetails || isNewVersionOf(booking.importId));
    matches.set(row, { booking, isSamePerson, isUncertain: true });
  }
  return matches;
}
