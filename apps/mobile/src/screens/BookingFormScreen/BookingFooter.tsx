import type { PaymentMethod } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { DetailRow } from "../../components/ui/DetailRow";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Text } from "../../components/ui/Text";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useFormatters } from "../../i18n/useFormatters";
import type { PriceQuote } from "./buildPriceQuote";

interface BookingFooterProps {
  quote: PriceQuote | null;
  /** Undefined when the selected method is unavailable. */
  method: PaymentMethod | undefined;
  requestError: unknown;
  /** Repeated here because the invalid field can be scrolled out of view. */
  fieldErrorMessage: string | undefined;
  onSubmit: () => unknown;
}

export function BookingFooter({
  quote,
  method,
  requestError,
  fieldErrorMessage,
  onSubmit
}: BookingFooterProps) {
  const { t } = useTranslation("booking");
  const { formatMoney } = useFormatters();
  const { isOffline } = useNetworkStatus();
  const dueNowCents = method === "card" ? quote?.instalments[0]?.amountCents : 0;

  return (
    <>
      <ErrorBanner error={requestError} />
      {fieldErrorMessage ? (
        <Text variant="label" color="danger" aria-hidden>
          {fieldErrorMessage}
        </Text>
      ) : null}
      {quote ? (
        <DetailRow label={t("items.total")} value={formatMoney(quote.totalCents)} isStrong />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t("form.chooseRoom")}
        </Text>
      )}
      <Button
        label={
          dueNowCents ? t("form.confirmAndPay", { amount: formatMoney(dueNowCents) }) : t("form.confirm")
        }
        isDisabled={!quote || !method || isOffline}
        onPress={onSubmit}
      />
    </>
  );
}
