import { useTranslation } from "react-i18next";

import { useGetConfigQuery } from "../../api/configApi";
import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { Screen } from "../../components/ui/Screen";
import { useBookableEventQuery } from "../../hooks/events/useBookableEventQuery";
import { usePaymentMethods } from "../../hooks/payments/usePaymentMethods";
import { BookingForm } from "./BookingForm";

interface BookingFormScreenProps {
  eventId: string;
  initialRoomOptionId?: string;
  /** The discount code of the link that opened the event. */
  initialCode?: string;
}

export function BookingFormScreen({ eventId, ...initialValues }: BookingFormScreenProps) {
  const { t } = useTranslation("booking");
  const eventQuery = useBookableEventQuery(eventId);
  const configQuery = useGetConfigQuery();
  const configuredMethods = usePaymentMethods();
  const event = eventQuery.currentData;

  if (!event || !configQuery.currentData) {
    return (
      <Screen title={t("form.title")}>
        <QueryFallback query={event ? configQuery : eventQuery} />
      </Screen>
    );
  }

  const methods = configuredMethods.filter((method) => method !== "cash" || event.collaborators.length > 0);
  return <BookingForm event={event} methods={methods} {...initialValues} />;
}
