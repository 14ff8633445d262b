import { MIN_PAYMENT_CENTS } from "@rueda/shared/limits";
import type { BookingBalance } from "@rueda/shared/schemas/bookingList";
import type { Event } from "@rueda/shared/schemas/events";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useZodForm } from "../../hooks/forms/useZodForm";
import {
  collectedMethods,
  useCollectPayment,
  type CollectedMethod
} from "../../hooks/payments/useCollectPayment";
import { useExpectedAmounts } from "../../hooks/payments/useExpectedAmounts";
import { useNeedsCashAssignment } from "../../hooks/payments/useNeedsCashAssignment";
import { usePaymentMethods } from "../../hooks/payments/usePaymentMethods";
import { useSheetError } from "../../hooks/sheets/useSheetError";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";
import { MoneyField } from "../forms/MoneyField";
import { BottomSheet } from "../sheets/BottomSheet";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { DetailRow } from "../ui/DetailRow";
import { SegmentedControl } from "../ui/SegmentedControl";
import { CashAssignmentPrompt } from "./CashAssignmentPrompt";
import { CashReceipt } from "./CashReceipt";
import { CashReview } from "./CashReview";
import { createAmountFormSchema } from "./createAmountFormSchema";

interface CashPaymentSheetProps {
  event: Event;
  booking: Omit<BookingBalance, "city">;
  defaultAmountCents?: number;
  onClose: () => void;
}

/** Three steps: enter the amount, confirm it, and show the receipt. */
export function CashPaymentSheet({ event, booking, defaultAmountCents, onClose }: CashPaymentSheetProps) {
  const { t } = useTranslation(["payments", "common"]);
  const { formatAmountInput, formatMoney, formatPrice } = useFormatters();
  const { isOffline } = useNetworkStatus();
  const { haptics } = useDeviceServices();
  const { expectedAmounts, handleConflict } = useExpectedAmounts({
    outstandingCents: booking.outstandingCents
  });
  const { outstandingCents } = expectedAmounts;
  const { control, handleSubmit } = useZodForm(createAmountFormSchema(outstandingCents), {
    amountCents: defaultAmountCents ? formatAmountInput(defaultAmountCents) : ""
  });
  const needsAssignment = useNeedsCashAssignment(event.id);
  const acceptsBizum = usePaymentMethods().includes("bizum");
  const [method, setMethod] = useState<CollectedMethod>("cash");
  const { collectPayment, payment, isLoading } = useCollectPayment(method, event.timeZone);
  const { error, reportError, clearError } = useSheetError();
  const [reviewedCents, setReviewedCents] = useState<number>();
  const paymentId = useRequestId();

  function closeSheet() {
    clearError();
    onClose();
  }

  async function recordPayment(amountCents: number) {
    clearError();
    try {
      await collectPayment({
        id: paymentId,
        bookingId: booking.id,
        amountCents,
        expectedOutstandingCents: outstandingCents
      }).catch(handleConflict);
      haptics.playFeedback("success");
    } catch (caughtError) {
      reportError(caughtError);
      haptics.playFeedback("error");
    }
  }

  function renderStep() {
    if (payment) return <CashReceipt receipt={payment.receipt} onDone={onClose} />;
    if (needsAssignment) return <CashAssignmentPrompt eventId={event.id} />;
    if (reviewedCents !== undefined) {
      return (
        <CashReview
          method={method}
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
        {acceptsBizum && (
          <SegmentedControl
            options={collectedMethods.map((value) => ({ value, label: t(`methods.${value}`) }))}
            value={method}
            onChange={setMethod}
          />
        )}
        <MoneyField
          control={control}
          name="amountCents"
          label={t(`${method}.amount`)}
          hint={
            event.minFirstPaymentCents > MIN_PAYMENT_CENTS
              ? t("cash.minimumHint", { amount: formatPrice(event.minFirstPaymentCents) })
              : undefined
          }
          isLarge
          autoFocus
        />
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
      subtitle={`${event.name} · ${booking.reference}`}
      isDismissible={!isLoading}
      onClose={closeSheet}
    >
      {renderStep()}
    </BottomSheet>
  );
}
