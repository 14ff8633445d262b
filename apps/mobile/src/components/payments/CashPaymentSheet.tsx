import type { BookingBalance } from "@rueda/shared/schemas/bookings";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRecordCashPaymentMutation } from "../../api/paymentsApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";
import { MoneyField } from "../forms/MoneyField";
import { BottomSheet } from "../sheets/BottomSheet";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { DetailRow } from "../ui/DetailRow";
import { CashReceipt } from "./CashReceipt";
import { CashReview } from "./CashReview";
import { createAmountFormSchema } from "./createAmountFormSchema";

/** Android shows no keyboard for a field that is focused before its modal has the window focus. */
const FOCUS_DELAY_MS = 350;

interface CashPaymentSheetProps {
  eventName: string;
  booking: Omit<BookingBalance, "city">;
  onClose: () => void;
}

/** Three steps: enter the amount, confirm it, and show the receipt. */
export function CashPaymentSheet({ eventName, booking, onClose }: CashPaymentSheetProps) {
  const { t } = useTranslation(["payments", "common"]);
  const { formatMoney } = useFormatters();
  const { isOffline } = useNetworkStatus();
  const { haptics } = useDeviceServices();
  const { control, handleSubmit, setFocus } = useZodForm(createAmountFormSchema(booking.outstandingCents), {
    amountCents: ""
  });
  const [recordCashPayment, { data: payment, error, isLoading }] = useRecordCashPaymentMutation();
  const [reviewedCents, setReviewedCents] = useState<number>();
  const paymentId = useRequestId();

  useEffect(() => {
    if (reviewedCents !== undefined) return;
    const timer = setTimeout(() => setFocus("amountCents"), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [reviewedCents, setFocus]);

  async function recordPayment(amountCents: number) {
    const result = await recordCashPayment({ id: paymentId, bookingId: booking.id, amountCents });
    haptics.playFeedback(result.error ? "error" : "success");
  }

  function renderStep() {
    if (payment) return <CashReceipt receipt={payment.receipt} onDone={onClose} />;
    if (reviewedCents !== undefined) {
      return (
        <CashReview
          amountCents={reviewedCents}
          outstandingCents={booking.outstandingCents}
          error={error}
          onConfirm={() => recordPayment(reviewedCents)}
          onEdit={() => setReviewedCents(undefined)}
        />
      );
    }
    return (
      <>
        <DetailRow label={t("cash.outstanding")} value={formatMoney(booking.outstandingCents)} />
        <MoneyField control={control} name="amountCents" label={t("cash.amount")} isLarge />
        {isOffline && <Banner tone="neutral" message={t("common:offline")} />}
        <Button
          label={t("common:actions.continue")}
          isDisabled={isOffline}
          onPress={handleSubmit(({ amountCents }) => setReviewedCents(amountCents))}
        />
      </>
    );
  }

  return (
    <BottomSheet
      isVisible
      title={booking.name}
      subtitle={`${eventName} · ${booking.reference}`}
      isDismissible={!isLoading}
      onClose={onClose}
    >
      {renderStep()}
    </BottomSheet>
  );
}
