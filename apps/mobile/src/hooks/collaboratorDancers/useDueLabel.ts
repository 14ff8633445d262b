import type { CollaboratorDancer } from "@rueda/shared/schemas/collaboratorDancers";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";

/** The dancer's next amount, with its due date or the days that it is overdue. */
export function useDueLabel({ nextPaymentCents, nextDueDate, overdueDays }: CollaboratorDancer): string {
  const { t } = useTranslation(["dancers", "payments"]);
  const { formatDate, formatPrice } = useFormatters();
  if (!nextDueDate) return t("payments:cash.nothingDue");

  const amount = formatPrice(nextPaymentCents);
  return overdueDays > 0
    ? t("late", { amount, count: overdueDays })
    : t("due", { amount, date: formatDate(nextDueDate) });
}
