import { useTranslation } from "react-i18next";

import { useMyBookingQuery } from "../../api/useMyBookingQuery";
import { BookingEventLoader } from "../../components/booking/BookingEventLoader";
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
