import { isBankMethod } from "@rueda/shared/rules/bankDetails";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePaymentMethods } from "../../hooks/payments/usePaymentMethods";
import { Button } from "../ui/Button";
import { Stack } from "../ui/Stack";
import { BankPaymentSheet } from "./BankPaymentSheet";
import { CashPaymentSheet } from "./CashPaymentSheet";
import { paymentMethodIcons } from "./paymentMethodIcons";
import { PaymentReviewBanner } from "./PaymentReviewBanner";

/** The ways in which staff record money for one booking. */
export function BookingPaymentActions({ booking }: { booking: Booking }) {
  const { t } = useTranslation("payments");
  const bankMethods = usePaymentMethods().filter(isBankMethod);
  const [activeSheet, setActiveSheet] = useState<"cash" | "bank">();
  const closeSheet = () => setActiveSheet(undefined);
  const [firstBankMethod] = bankMethods;

  return (
    <>
      <PaymentReviewBanner booking={booking} />
      {booking.outstandingCents > 0 && (
        <Stack gap="sm">
          {firstBankMethod && (
            <Button
              label={t(`bankPayment.open.${bankMethods.length > 1 ? "both" : firstBankMethod}`)}
              icon={paymentMethodIcons[firstBankMethod]}
              variant="secondary"
              isCompact
              onPress={() => setActiveSheet("bank")}
            />
          )}
          <Button
            label={t("cash.record")}
            icon={paymentMethodIcons.cash}
            variant="secondary"
            isCompact
            onPress={() => setActiveSheet("cash")}
          />
        </Stack>
      )}
      {activeSheet === "bank" && (
        <BankPaymentSheet booking={booking} methods={bankMethods} onClose={closeSheet} />
      )}
      {activeSheet === "cash" && (
        <CashPaymentSheet
          event={booking.event}
          booking={{ ...booking, name: booking.attendeeName }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
