import { useTranslation } from "react-i18next";

import { BookingItems } from "../../components/bookings/BookingItems";
import { Section } from "../../components/ui/Section";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import type { OrderQuote } from "./buildOrderQuote";

export function OrderSummary({ quote: { ownQuote, companionQuotes } }: { quote: OrderQuote }) {
  const { t } = useTranslation("booking");
  const user = useCurrentUser();

  return (
    <Section title={t("items.title")}>
      <BookingItems booking={ownQuote} title={companionQuotes.length > 0 ? user.name : undefined} />
      {companionQuotes.map((quote) => (
        <BookingItems key={quote.requestChoices.id} booking={quote} title={quote.name} />
      ))}
    </Section>
  );
}
