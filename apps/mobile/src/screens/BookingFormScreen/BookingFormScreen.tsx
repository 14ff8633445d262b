import { paymentMethods } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { useGetConfigQuery } from "../../api/configApi";
import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { Screen } from "../../components/ui/Screen";
import { useBookableEventQuery } from "../../hooks/events/useBookableEventQuery";
import { BookingForm } from "./BookingForm";

interface BookingFormScreenProps {
  eventId: string;
  initialRoomOptionId?: string;
}

export function BookingFormScreen({ eventId, initialRoomOptionId }: BookingFormScreenProps) {
  const { t } = useTranslation("booking");
  const eventQuery = useBookableEventQuery(eventId);
  const configQuery = useGetConfigQuery();
  const event = eventQuery.currentData;
  const config = configQuery.currentData;

  if (!event || !config) {
    return (
      <Screen title={t("form.title")}>
        <QueryFallback query={event ? configQuery : eventQuery} />
      </Screen>
    );
  }

  const isMethodAvailable = {
    card: config.features.cardPayments,
    cash: event.collaborators.length > 0,
    bank_transfer: config.features.bankTransfer,
    bizum: config.features.bizum
  };
  const methods = paymentMethods.filter((method) => isMethodAvailable[method]);

  return <BookingForm event={event} methods={methods} initialRoomOptionId={initialRoomOptionId} />;
}
