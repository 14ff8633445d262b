import type { Passenger } from "@rueda/shared/schemas/boarding";
import type { Event } from "@rueda/shared/schemas/events";
import { minBy, sortBy, uniqBy } from "es-toolkit";
import { router } from "expo-router";
import Bus from "lucide-react-native/icons/bus";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { ChipRow } from "../../components/ui/ChipRow";
import { Divider } from "../../components/ui/Divider";
import { EmptyState } from "../../components/ui/EmptyState";
import { Stack } from "../../components/ui/Stack";
import { PassengerList } from "./PassengerList";

interface RouteBoardingProps {
  event: Event;
  passengers: Passenger[];
  initialRouteId?: string;
}

/** Offers the routes that have passengers. The default is the one whose stop time is nearest. */
export function RouteBoarding({ event, passengers, initialRouteId }: RouteBoardingProps) {
  const { t } = useTranslation("boarding");
  const [selectedRouteId, setSelectedRouteId] = useState(initialRouteId);
  const [openedAt] = useState(Date.now);

  const seats = sortBy(
    passengers.flatMap((passenger) => passenger.seats),
    [({ stop }) => stop.time]
  );
  const nearestSeat = minBy(seats, ({ stop }) => Math.abs(Date.parse(stop.time) - openedAt));
  const routeId = (seats.find((seat) => seat.routeId === selectedRouteId) ?? nearestSeat)?.routeId;
  if (!routeId) return <EmptyState icon={Bus} title={t("empty")} message={t("emptyHint")} />;

  const routeOptions = uniqBy(seats, (seat) => seat.routeId).map((seat) => ({
    value: seat.routeId,
    label: seat.routeName
  }));

  return (
    <>
      <PassengerList event={event} routeId={routeId}>
        <ChipRow options={routeOptions} value={routeId} onChange={setSelectedRouteId} />
      </PassengerList>
      <Divider />
      <Stack padding="lg">
        <Button
          icon={ScanLine}
          label={t("scan")}
          onPress={() => router.navigate(`/manage/events/${event.id}/boarding-scanner/${routeId}`)}
        />
      </Stack>
    </>
  );
}
