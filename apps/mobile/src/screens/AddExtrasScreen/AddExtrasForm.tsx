import { getExtraSelection } from "@rueda/shared/rules/bookingChanges";
import { calculateBookingPrice } from "@rueda/shared/rules/bookingPrice";
import type { Booking, ExtraSelection } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import Shirt from "lucide-react-native/icons/shirt";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAddExtrasMutation } from "../../api/bookingChangesApi";
import { ExtrasPicker } from "../../components/bookings/ExtrasPicker";
import { listEligibleExtras } from "../../components/bookings/listEligibleExtras";
import { priceExtraSelections } from "../../components/bookings/priceExtraSelections";
import { Button } from "../../components/ui/Button";
import { DetailRow } from "../../components/ui/DetailRow";
import { EmptyState } from "../../components/ui/EmptyState";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";

export function AddExtrasForm({ booking, event }: { booking: Booking; event: EventDetail }) {
  const { t } = useTranslation("changes");
  const { formatMoney } = useFormatters();
  const { showToast } = useToast();
  const { isOffline } = useNetworkStatus();
  const [addExtras, { error }] = useAddExtrasMutation();
  const orderId = useRequestId();
  const [selections, setSelections] = useState<ExtraSelection[]>([]);
  const extras = listEligibleExtras(event.extras, booking.roomType);
  const addedExtras = priceExtraSelections(selections, extras);
  const { totalCents } = calculateBookingPrice({ ...booking, extras: [...booking.extras, ...addedExtras] });
  const addedCents = totalCents - booking.totalCents;

  async function submitOrder() {
    const result = await addExtras({
      bookingId: booking.id,
      id: orderId,
      extras: addedExtras.map(getExtraSelection),
      expectedTotalCents: totalCents
    });
    if (result.error) return;
    showToast(t("extras.added"));
    router.dismissTo(`/bookings/${booking.id}`);
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <DetailRow label={t("extras.addedToBalance")} value={formatMoney(addedCents)} isStrong />
      <Button
        label={t("extras.submit")}
        isDisabled={isOffline || addedExtras.length === 0}
        onPress={submitOrder}
      />
    </>
  );

  return (
    <Screen title={t("extras.title")} subtitle={event.name} footer={extras.length > 0 && footer}>
      {extras.length > 0 ? (
        <ExtrasPicker extras={extras} selections={selections} onChange={setSelections} />
      ) : (
        <EmptyState icon={Shirt} title={t(event.extras.length > 0 ? "extras.requireBed" : "extras.empty")} />
      )}
    </Screen>
  );
}
