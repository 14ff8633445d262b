import { useTranslation } from "react-i18next";

import { useGetBookingQuery } from "../../api/staffBookingsApi";
import { BookingEventLoader } from "../../components/bookings/BookingEventLoader";
import { ChangeBookingForm } from "./ChangeBookingForm";

export function ChangeBookingScreen({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation("changes");
  const bookingQuery = useGetBookingQuery(bookingId);

  return (
    <BookingEventLoader title={t("change.title")} bookingQuery={bookingQuery}>
      {(booking, event) => <ChangeBookingForm booking={booking} event={event} />}
    </BookingEventLoader>
  );
}
