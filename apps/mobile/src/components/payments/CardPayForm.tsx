import { isBankMethod } from "@rueda/shared/rules/bankDetails";
import type { Booking } from "@rueda/shared/schemas/bookings";
import CreditCard from "lucide-react-native/icons/credit-card";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { CardPayment } from "../../hooks/payments/useCardPayment";
import { usePaymentMethods } from "../../hooks/payments/usePaymentMethods";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useFormatters } from "../../i18n/useFormatters";
import { Button } from "../ui/Button";
import { Divider } from "../ui/Divider";
import { Stack } from "../ui/Stack";
import { CardAmountForm } from "./CardAmountForm";
import { CompanionSwitch } from "./CompanionSwitch";
import { PaymentBreakdown } from "./PaymentBreakdown";
import { usePaymentSelection } from "./usePaymentSelection";

interface CardPayFormProps {
  booking: Booking;
  /** The other bookings that the same checkout can cover. */
  companions: Booking[];
  cardPayment: CardPayment;
}

/**
 * The last part of a `Card`, with its divider. It starts collapsed for a booking by transfer or Bizum, and
 * renders nothing without a gateway or a balance.
 */
export function CardPayForm({ booking, companions, cardPayment }: CardPayFormProps) {
  const { t } = useTranslation("payments");
  const { formatMoney } = useFormatters();
  const { isOffline } = useNetworkStatus();
  const acceptsCards = usePaymentMethods().includes("card");
  const selection = usePaymentSelection(booking, companions);
  const [isExpanded, setIsExpanded] = useState(!isBankMethod(booking.method));
  if (!acceptsCards || selection.parts.length === 0) return null;
  if (!isExpanded)
    return (
      <Button label={t("pay.byCardInstead")} variant="ghost" isCompact onPress={() => setIsExpanded(true)} />
    );

  const buttonVariant = booking.pendingPaymentId || isBankMethod(booking.method) ? "secondary" : "primary";
  return (
    <>
      <Divider />
      <Stack gap="sm">
        <CompanionSwitch selection={selection} />
        {selection.hasCompanionParts ? (
          <>
            <PaymentBreakdown selection={selection} />
            <Button
              label={t("pay.submitTotal", { amount: formatMoney(selection.totalCents) })}
              variant={buttonVariant}
              icon={CreditCard}
              isDisabled={isOffline}
              onPress={() => cardPayment.startPayment(selection.parts)}
            />
          </>
        ) : (
          <CardAmountForm
            booking={booking}
            buttonVariant={buttonVariant}
            onPay={(amountCents) => cardPayment.startPayment([{ booking, amountCents }])}
          />
        )}
      </Stack>
    </>
  );
}
