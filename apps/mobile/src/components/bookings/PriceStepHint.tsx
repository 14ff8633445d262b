import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import { findNextPriceStep, getOptionPrice } from "@rueda/shared/rules/optionPrice";
import type { RoomOption } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/useFormatters";
import { Text } from "../ui/Text";

interface PriceStepHintProps {
  option: Pick<RoomOption, "priceCents" | "basePriceCents" | "priceSteps">;
  timeZone: string;
}

/** The last day of the current price, and the next price. Renders nothing without a later step. */
export function PriceStepHint({ option, timeZone }: PriceStepHintProps) {
  const { t } = useTranslation("booking");
  const { formatCalendarDate, formatPrice } = useFormatters();
  const today = getLocalDate(useNow(), timeZone);
  const nextStep = findNextPriceStep(option, today);
  // `priceCents` of a response that was cached before a step is no longer the current price.
  if (!nextStep || getOptionPrice(option, today) !== option.priceCents) return null;

  return (
    <Text variant="label" color="accentText">
      {t("options.priceStep", {
        price: formatPrice(option.priceCents),
        date: formatCalendarDate(addDaysToDate(nextStep.startDate, -1), t("options.priceStepDatePattern")),
        nextPrice: formatPrice(nextStep.priceCents)
      })}
    </Text>
  );
}
