import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useState } from "react";

import { ChipRow } from "../../components/ui/ChipRow";
import { useGroupBookings } from "../../hooks/bookings/useGroupBookings";
import { EntryPass } from "./EntryPass";

/** The pass of `booking`, with a chip for each confirmed booking of its group, so that one phone admits all. */
export function GroupEntryPasses({ booking }: { booking: Booking }) {
  const bookings = useGroupBookings(booking).filter(isBookingConfirmed);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedBooking = bookings.find(({ id }) => id === selectedId) ?? booking;

  return (
    <>
      {bookings.length > 1 && (
        <ChipRow
          options={bookings.map(({ id, attendeeName }) => ({ value: id, label: attendeeName }))}
          value={selectedBooking.id}
          onChange={setSelectedId}
        />
      )}
      <EntryPass booking={selectedBooking} />
    </>
  );
}
