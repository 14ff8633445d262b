import { isCodeApplicable } from "@rueda/shared/rules/discountCodes";
import type { DiscountCodeOffer } from "@rueda/shared/schemas/discountCodes";
import type { EventDetail } from "@rueda/shared/schemas/events";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import type { DiscountCodeEntry } from "../../hooks/bookings/useDiscountCode";
import { useErrorMessage } from "../../i18n/useErrorMessage";
import { useFormatters } from "../../i18n/useFormatters";
import { FieldLayout } from "../forms/FieldLayout";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Input } from "../ui/Input";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";

interface DiscountCodeFieldProps {
  event: EventDetail;
  entry: DiscountCodeEntry;
  /** The selected option of each person in the order. */
  roomOptionIds: string[];
}

/** Renders nothing for an event without codes, unless a link has supplied one. */
export function DiscountCodeField({ event, entry, roomOptionIds }: DiscountCodeFieldProps) {
  const { t } = useTranslation(["booking", "bookingErrors"]);
  const { formatPrice } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { offer, error } = entry;
  if (!event.hasDiscountCodes && entry.text === "") return null;

  function formatTerms({ percent, amountCents }: DiscountCodeOffer) {
    if (percent) return t("code.percentOff", { percent });
    return amountCents ? t("code.amountOff", { amount: formatPrice(amountCents) }) : t("code.noDiscount");
  }

  function findErrorMessage() {
    if (error) return getErrorMessage(error);
    if (!offer) return undefined;
    const useCount = roomOptionIds.filter((id) => isCodeApplicable(offer, id)).length;
    if (useCount === 0) return t("bookingErrors:errors.DISCOUNT_CODE_NOT_APPLICABLE");
    return useCount > (offer.remainingUses ?? Infinity)
      ? t("bookingErrors:errors.DISCOUNT_CODE_EXHAUSTED")
      : undefined;
  }

  return (
    <FieldLayout label={t("code.label")} isOptional={!offer} errorMessage={findErrorMessage()}>
      {offer ? (
        <ListGroup>
          <ListRow
            icon={TicketPercent}
            tone="success"
            title={offer.code}
            subtitle={formatTerms(offer)}
            trailing={<IconButton icon={X} label={t("code.remove")} onPress={() => entry.changeText("")} />}
          />
        </ListGroup>
      ) : (
        <Input
          aria-label={t("code.label")}
          value={entry.text}
          maxLength={60}
          hasError={error !== undefined}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={entry.changeText}
          onSubmitEditing={() => entry.isUnapplied && entry.applyCode()}
          trailing={
            <Button
              label={t("code.apply")}
              variant="ghost"
              isCompact
              isLoading={entry.isLoading}
              isDisabled={!entry.isUnapplied}
              onPress={entry.applyCode}
            />
          }
        />
      )}
    </FieldLayout>
  );
}
