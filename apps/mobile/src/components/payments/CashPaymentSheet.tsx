import type { BookingBalance } from "@rueda/shared/schemas/bookings";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRecordCashPaymentMutation } from "../../api/paymentsApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useExpectedAmounts } from "../../hooks/payments/useExpectedAmounts";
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
  const { expectedAmounts, handleConflict } = useExpectedAmounts({
    outstandingCents: booking.outstandingCents
  });
  const { outstandingCents } = expectedAmounts;
  const { control, handleSubmit } = useZodForm(createAmountFormSchema(outstandingCents), {
    amountCents: ""
  });
  const [recordCashPayment, { data: payment, error, isLoading }] = useRecordCashPaymentMutation();
  const [reviewedCents, setReviewedCents] = useState<number>();
  const paymentId = useRequestId();

  async function recordPayment(amountCents: number) {
    try {
      await recordCashPayment({
        id: paymentId,
        bookingId: booking.id,
        amountCents,
        expectedOutstandingCents: outstandingCents
      })
        .unwrap()
        .catch(handleConflict);
      haptics.playFeedback("success");
    } catch {
      haptics.playFeedback("error");
    }
  }

  function renderStep() {
    if (payment) return <CashReceipt receipt={payment.receipt} onDone={onClose} />;
    if (reviewedCents !== undefined) {
      return (
        <CashReview
          amountCents={reviewedCents}
          outstandingCents={outstandingCents}
          error={error}
          onConfirm={() => recordPayment(reviewedCents)}
          onEdit={() => setReviewedCents(undefined)}
        />
      );
    }
    return (
      <>
        <DetailRow label={t("cash.outstanding")} value={formatMoney(outstandingCents)} />
        <MoneyField control={control} name="amountCents" label={t("cash.amount")} isLarge autoFocus />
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
