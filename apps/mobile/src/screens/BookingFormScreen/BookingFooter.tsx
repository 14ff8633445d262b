import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { DetailRow } from "../../components/ui/DetailRow";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Text } from "../../components/ui/Text";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useFormatters } from "../../i18n/useFormatters";
import type { OrderQuote } from "./buildOrderQuote";

interface BookingFooterProps {
  quote: OrderQuote | null;
  isFirstStep: boolean;
  isLastStep: boolean;
  isMethodAvailable: boolean;
  requestError: unknown;
  /** Repeated here because the invalid field can be scrolled out of view. */
  fieldErrorMessage: string | undefined;
  onSubmit: () => unknown;
}

export function BookingFooter({
  quote,
  isFirstStep,
  isLastStep,
  isMethodAvailable,
  requestError,
  fieldErrorMessage,
  onSubmit
}: BookingFooterProps) {
  const { t } = useTranslation(["booking", "common"]);
  const { formatMoney } = useFormatters();
  const { isOffline } = useNetworkStatus();
  const personCount = 1 + (quote?.companionQuotes.length ?? 0);

  function getButtonLabel() {
    if (!isLastStep) return t("common:actions.continue");
    const dueNowCents = sumBy(quote?.checkoutParts ?? [], (part) => part.amountCents);
    return dueNowCents > 0
      ? t("form.confirmAndPay", { amount: formatMoney(dueNowCents) })
      : t("form.confirm");
  }

  return (
    <>
      <ErrorBanner error={requestError} />
      {fieldErrorMessage ? (
        <Text variant="label" color="danger" aria-hidden>
          {fieldErrorMessage}
        </Text>
      ) : null}
      {quote ? (
        <DetailRow
          label={personCount > 1 ? t("companions.total", { personCount }) : t("items.total")}
          value={formatMoney(quote.totalCents)}
          isStrong
        />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t(isFirstStep ? "form.chooseRoom" : "steps.optionUnavailable")}
        </Text>
      )}
      <Button
        label={getButtonLabel()}
        isDisabled={!quote || (isLastStep && (!isMethodAvailable || isOffline))}
        onPress={onSubmit}
      />
    </>
  );
}
