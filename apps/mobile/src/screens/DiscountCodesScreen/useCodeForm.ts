import type { DiscountCode } from "@rueda/shared/schemas/discountCodes";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { useVersionedForm, type DisplayValues } from "../../hooks/forms/useVersionedForm";
import { useFormatters } from "../../i18n/useFormatters";
import { codeFormSchema } from "./codeFormSchema";
import { useCodeFormatter } from "./useCodeFormatter";

function getDiscountKind({ percent, amountCents }: DiscountCode) {
  if (percent) return "percent";
  return amountCents ? "amount" : "none";
}

export function useCodeForm(event: EventDetail, discountCode: DiscountCode | undefined) {
  const { t } = useTranslation(["codes", "events"]);
  const { formatAmountInput } = useFormatters();
  const formatCodeTerms = useCodeFormatter(event);

  function buildDisplayValues(storedCode: DiscountCode): DisplayValues {
    const terms = formatCodeTerms(storedCode);
    return {
      [t("form.code")]: storedCode.code,
      [t("form.discount")]: terms.discount,
      [t("form.collaborator")]: terms.collaborator ?? t("form.nobody"),
      [t("form.isEnabled")]: t(storedCode.isEnabled ? "events:yes" : "events:no"),
      [t("form.maxUses")]: String(storedCode.maxUses ?? t("events:none")),
      [t("form.expiryDate")]: terms.expiry ?? t("events:none"),
      [t("form.options")]: terms.options ?? t("events:none")
    };
  }

  return useVersionedForm(
    codeFormSchema,
    {
      code: discountCode?.code ?? "",
      discountKind: discountCode ? getDiscountKind(discountCode) : "percent",
      percent: discountCode?.percent ?? undefined,
      amountCents: discountCode?.amountCents ? formatAmountInput(discountCode.amountCents) : "",
      collaboratorId: discountCode?.collaboratorId ?? null,
      commissionPercent: discountCode?.commissionPercent ?? null,
      isEnabled: discountCode?.isEnabled ?? true,
      maxUses: discountCode?.maxUses ?? null,
      expiryDate: discountCode?.expiryDate ?? null,
      roomOptionIds: discountCode?.roomOptionIds ?? []
    },
    discountCode && { version: discountCode.version, displayValues: buildDisplayValues(discountCode) }
  );
}
