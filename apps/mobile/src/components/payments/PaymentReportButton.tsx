import { isBankMethod } from "@rueda/shared/rules/bankDetails";
import { isBelowMinimumPayment } from "@rueda/shared/rules/payments";
import type { Booking } from "@rueda/shared/schemas/bookings";
import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { useReportPaymentMutation } from "../../api/bankPaymentsApi";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useToast } from "../../hooks/useToast";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

/** Reports the `pending` ones of `bookings` as paid, then shows that they await the organiser. */
export function PaymentReportButton({ bookings }: { bookings: Booking[] }) {
  const { t } = useTranslation("payments");
  const { isOffline } = useNetworkStatus();
  const { showError } = useToast();
  const [reportPayment] = useReportPaymentMutation();

  const pendingBookings = bookings.filter((booking) => booking.status === "pending");
  const unreportedBookings = pendingBookings.filter((booking) => !booking.paymentReportedAt);

  async function reportPayments() {
    for (const booking of unreportedBookings) await reportPayment(booking.id).unwrap();
  }

  if (pendingBookings.length === 0) return null;
  if (pendingBookings.every(isBelowMinimumPayment))
    return <Banner tone="accent" message={t("report.belowMinimum")} />;
  if (unreportedBookings.length === 0) {
    return <Banner icon={Hourglass} title={t("report.sent")} message={t("report.sentHint")} />;
  }
  return (
    <Stack gap="sm">
      <Button
        label={t("report.submit")}
        icon={Check}
        variant={bookings.some(({ method }) => isBankMethod(method)) ? "primary" : "secondary"}
        isDisabled={isOffline}
        onPress={() => reportPayments().catch(showError)}
      />
      {unreportedBookings.some((booking) => booking.expiresAt !== null) && (
        <Text variant="caption" color="textMuted" align="center">
          {t("report.hint")}
        </Text>
      )}
    </Stack>
  );
}
