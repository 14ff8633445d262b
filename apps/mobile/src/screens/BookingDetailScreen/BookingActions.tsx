import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCancelBookingMutation } from "../../api/staffBookingsApi";
import { Button } from "../../components/ui/Button";
import { Row } from "../../components/ui/Row";
import { useSheet } from "../../hooks/sheets/useSheet";
import { CancelBookingSheet } from "./CancelBookingSheet";

export function BookingActions({ booking }: { booking: Booking }) {
  const { t } = useTranslation(["manage", "changes"]);
  const { openSheet, sheetProps } = useSheet();
  const [cancelBooking] = useCancelBookingMutation();

  return (
    <>
      {isBookingActive(booking) && (
        <Row gap="sm" align="stretch">
          <Button
            label={t("changes:change.title")}
            variant="secondary"
            isCompact
            flex
            onPress={() => router.navigate(`/manage/bookings/${booking.id}/change`)}
          />
          {booking.cancellationRequestedAt === null && (
            <Button label={t("cancellation.open")} variant="danger" isCompact flex onPress={openSheet} />
          )}
        </Row>
      )}
      <CancelBookingSheet
        booking={booking}
        onConfirm={(request) => cancelBooking(request).unwrap()}
        {...sheetProps}
      />
    </>
  );
}
