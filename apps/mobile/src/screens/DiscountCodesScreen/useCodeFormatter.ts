import type { DiscountCode } from "@rueda/shared/schemas/discountCodes";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { useOptionIdFormatter } from "../../hooks/events/useOptionIdFormatter";
import { useFormatters } from "../../i18n/useFormatters";

/** Returns a function that formats each term of a code. A term that the code does not have is null. */
export function useCodeFormatter(event: EventDetail) {
  const { t } = useTranslation("codes");
  const { formatDate, formatPrice } = useFormatters();
  const formatOptionId = useOptionIdFormatter(event.roomOptions);

  function formatDiscount({ percent, amountCents }: DiscountCode) {
    if (percent) return t("percentOff", { percent });
    return amountCents ? t("amountOff", { amount: formatPrice(amountCents) }) : t("kinds.none");
  }

  function formatCollaborator({ collaboratorId, commissionPercent }: DiscountCode) {
    const name = event.collaborators.find(({ id }) => id === collaboratorId)?.name;
    if (!name) return null;
    return commissionPercent ? t("withCommission", { name, percent: commissionPercent }) : name;
  }

  return function formatCodeTerms(discountCode: DiscountCode) {
    const { usedCount, maxUses, expiryDate, roomOptionIds } = discountCode;
    return {
      discount: formatDiscount(discountCode),
      uses: maxUses === null ? t("uses", { usedCount }) : t("limitedUses", { usedCount, maxUses }),
      expiry: expiryDate && t("until", { date: formatDate(expiryDate) }),
      options: roomOptionIds.map(formatOptionId).join(", ") || null,
      collaborator: formatCollaborator(discountCode)
    };
  };
}
