import type { CollaboratorDancer } from "@rueda/shared/schemas/collaboratorDancers";

import { i18n } from "../../i18n/i18n";
import { getFormatters } from "../../i18n/useFormatters";

/** A WhatsApp link whose text is in the dancer's language. Without a phone number, WhatsApp asks for a contact. */
export function buildReminderUrl(dancer: CollaboratorDancer, dueDate: string, eventName: string): string {
  const t = i18n.getFixedT(dancer.language, "dancers");
  const { formatDate, formatPrice } = getFormatters(dancer.language);
  const text = t(dancer.overdueDays > 0 ? "reminder.late" : "reminder.due", {
    name: dancer.name.split(" ")[0],
    eventName,
    amount: formatPrice(dancer.nextPaymentCents),
    date: formatDate(dueDate)
  });
  return `https://wa.me/${dancer.phone.replace(/\D/g, "")}?text=${encodeURIComponent(text)}`;
}
