import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";

import { IconButton } from "../ui/IconButton";

/** A header action. Renders nothing unless `booking` is confirmed and its event has not finished. */
export function QrCodeButton({ booking }: { booking: Booking | undefined }) {
  const { t } = useTranslation("entry");
  if (!booking || !isBookingConfirmed(booking) || booking.event.status === "finished") return null;

  return (
    <IconButton
      icon={QrCode}
      variant="primary"
      label={t("qr.open")}
      onPress={() => router.navigate(`/bookings/${booking.id}/qr`)}
    />
  );
}
