import { useTranslation } from "react-i18next";

import { BookingEventLoader } from "../../components/bookings/BookingEventLoader";
import { useMyBookingQuery } from "../../hooks/bookings/useMyBookingQuery";
import { AddExtrasForm } from "./AddExtrasForm";

export function AddExtrasScreen({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation("changes");
  const bookingQuery = useMyBookingQuery(bookingId);

  return (
    <BookingEventLoader title={t("extras.title")} bookingQuery={bookingQuery}>
      {(booking, event) => <AddExtrasForm booking={booking} event={event} />}
    </BookingEventLoader>
  );
}
