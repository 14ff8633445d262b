import { getRemainingSeats } from "@rueda/shared/rules/availability";
import { calculateBookingPrice } from "@rueda/shared/rules/bookingPrice";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { BookableBusRoute, BusSeat } from "@rueda/shared/schemas/busSeats";
import { uniqBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAddBusSeatMutation } from "../../api/busApi";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { priceBusStops } from "../bookings/priceBusStops";
import { AvailabilityBadge } from "../events/AvailabilityBadge";
import { BottomSheet } from "../sheets/BottomSheet";
import { Button } from "../ui/Button";
import { DetailRow } from "../ui/DetailRow";
import { ErrorBanner } from "../ui/ErrorBanner";
import { OptionCard } from "../ui/OptionCard";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

interface BusSeatSheetProps {
  booking: Booking;
  routes: BookableBusRoute[];
  /** The seat whose stop changes. Undefined for a new seat. */
  seat?: BusSeat;
  onClose: () => void;
}

/** Buys one seat, or changes the stop of `seat`. It is open while mounted. */
export function BusSeatSheet({ booking, routes, seat, onClose }: BusSeatSheetProps) {
  const { t } = useTranslation(["bus", "changes", "common"]);
  const { formatDayTime, formatMoney, formatPrice } = useFormatters();
  const { showToast } = useToast();
  const id = useRequestId();
  const [addBusSeat, { error, isLoading }] = useAddBusSeatMutation();
  const [stopId, setStopId] = useState(seat?.stop?.id ?? "");

  const selectedSeats = priceBusStops([stopId], routes);
  // A sold seat comes first, so it keeps its price.
  const busSeats = uniqBy([...booking.busSeats, ...selectedSeats], ({ routeId }) => routeId);
  const { totalCents } = calculateBookingPrice({ ...booking, busSeats });

  async function saveSeat() {
    const result = await addBusSeat({
      bookingId: booking.id,
      body: { id, stopId, expectedTotalCents: totalCents }
    });
    if (result.error) return;
    showToast(t(seat ? "seat.stopChanged" : "seat.added"));
    onClose();
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      {!seat && (
        <DetailRow
          label={t("changes:extras.addedToBalance")}
          value={formatMoney(totalCents - booking.totalCents)}
          isStrong
        />
      )}
      <Button
        label={t(seat ? "common:actions.save" : "seat.submit")}
        isDisabled={selectedSeats.length === 0 || stopId === seat?.stop?.id}
        onPress={saveSeat}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={t(seat ? "seat.changeStop" : "seat.add")}
      subtitle={t("seat.chooseStop")}
      isDismissible={!isLoading}
      footer={footer}
      onClose={onClose}
    >
      {routes.map((route) => {
        const remainingSeatCount = getRemainingSeats(route);
        const stops = seat || remainingSeatCount > 0 ? route.stops : [];
        return (
          <Stack key={route.id} gap="sm" role="radiogroup">
            <Row gap="sm" justify="space-between" wrap>
              <Text variant="bodyStrong">
                {seat ? route.name : `${route.name} · ${formatPrice(route.priceCents)}`}
              </Text>
              {!seat && <AvailabilityBadge remainingCapacity={remainingSeatCount} />}
            </Row>
            {stops.map((stop) => (
              <OptionCard
                key={stop.id}
                label={stop.name}
                description={t("seat.boardingTime", {
                  time: formatDayTime(stop.time, booking.event.timeZone)
                })}
                isSelected={stop.id === stopId}
                onPress={() => setStopId(stop.id)}
              />
            ))}
          </Stack>
        );
      })}
    </BottomSheet>
  );
}
