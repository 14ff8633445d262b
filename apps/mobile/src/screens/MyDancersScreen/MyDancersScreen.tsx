import type { CollaboratorDancer } from "@rueda/shared/schemas/collaboratorDancers";
import { router } from "expo-router";
import Banknote from "lucide-react-native/icons/banknote";
import ListChecks from "lucide-react-native/icons/list-checks";
import Ticket from "lucide-react-native/icons/ticket";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useListMyDancersQuery } from "../../api/collaboratorDancersApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { AddBookingButton } from "../../components/bookings/AddBookingButton";
import { CashPaymentSheet } from "../../components/payments/CashPaymentSheet";
import { ActionSheet } from "../../components/sheets/ActionSheet";
import { Button } from "../../components/ui/Button";
import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { DancerRow } from "./DancerRow";

export function MyDancersScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["dancers", "payments"]);
  const eventQuery = useGetEventQuery(eventId);
  const dancersQuery = useListMyDancersQuery(eventId);
  const [payingDancer, setPayingDancer] = useState<CollaboratorDancer>();
  const [menuDancer, setMenuDancer] = useState<CollaboratorDancer>();

  const event = eventQuery.currentData;
  const hasBalances = dancersQuery.data?.some(({ outstandingCents }) => outstandingCents > 0);

  const openBooking = ({ id }: CollaboratorDancer) => router.push(`/bookings/${id}`);

  function getRowAction(dancer: CollaboratorDancer) {
    const hasBalance = dancer.outstandingCents > 0;
    if (dancer.isControlledByCaller) return () => (hasBalance ? setMenuDancer(dancer) : openBooking(dancer));
    return hasBalance ? () => setPayingDancer(dancer) : undefined;
  }

  return (
    <Screen
      title={t("title")}
      subtitle={event?.name}
      isScrollable={false}
      actions={event && <AddBookingButton event={event} />}
      footer={
        hasBalances && (
          <Button
            icon={ListChecks}
            label={t("instalments.title")}
            onPress={() => router.push(`/events/${eventId}/record-instalments`)}
          />
        )
      }
    >
      {event ? (
        <QueryList
          query={dancersQuery}
          separator="divider"
          getKey={(dancer) => dancer.id}
          renderItem={(dancer) => (
            <DancerRow dancer={dancer} eventName={event.name} onPress={getRowAction(dancer)} />
          )}
          empty={{ icon: Users, title: t("empty"), message: t("emptyHint") }}
        />
      ) : (
        <QueryFallback query={eventQuery} />
      )}
      {menuDancer && (
        <ActionSheet
          isVisible
          title={menuDancer.name}
          actions={[
            { icon: Banknote, label: t("payments:cash.record"), onPress: () => setPayingDancer(menuDancer) },
            {
              icon: Ticket,
              label: t("openBooking"),
              description: t("openBookingHint"),
              onPress: () => openBooking(menuDancer)
            }
          ]}
          onClose={() => setMenuDancer(undefined)}
        />
      )}
      {event && payingDancer && (
        <CashPaymentSheet
          event={event}
          booking={payingDancer}
          defaultAmountCents={payingDancer.nextPaymentCents}
          onClose={() => setPayingDancer(undefined)}
        />
      )}
    </Screen>
  );
}
