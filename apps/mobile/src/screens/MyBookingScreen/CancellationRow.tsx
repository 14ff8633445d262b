import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { useRequestCancellationMutation } from "../../api/bookingsApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Button } from "../../components/ui/Button";
import { ListRow } from "../../components/ui/ListRow";
import { useGroupBookings } from "../../hooks/bookings/useGroupBookings";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useToast } from "../../hooks/useToast";
import { getAttendeeTextOptions } from "./getAttendeeTextOptions";

export function CancellationRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation("booking");
  const { isOffline } = useNetworkStatus();
  const { showToast } = useToast();
  const { openSheet, sheetProps } = useSheet();
  const [requestCancellation] = useRequestCancellationMutation();
  const hasOtherBookings = useGroupBookings(booking).some(
    (other) => other.id !== booking.id && isBookingActive(other)
  );
  const textOptions = getAttendeeTextOptions(booking);

  const canRequest =
    isBookingActive(booking) &&
    booking.cancellationRequestedAt === null &&
    booking.event.status !== "finished";

  async function sendRequest() {
    await requestCancellation(booking.id).unwrap();
    showToast(t("cancellation.sent"));
  }

  return (
    <>
      {canRequest && (
        <ListRow
          title={t("cancellation.question", textOptions)}
          subtitle={t("cancellation.questionHint")}
          trailing={
            <Button
              label={t("cancellation.cancel")}
              variant="danger"
              isDisabled={isOffline}
              onPress={openSheet}
            />
          }
        />
      )}
      <ConfirmSheet
        title={t("cancellation.title")}
        message={compact([
          t("cancellation.message", textOptions),
          hasOtherBookings && t("cancellation.othersStay")
        ]).join("\n\n")}
        confirmLabel={t("cancellation.confirm")}
        cancelLabel={t("cancellation.keep", textOptions)}
        isDestructive
        onConfirm={sendRequest}
        {...sheetProps}
      />
    </>
  );
}
