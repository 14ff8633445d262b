import type { Booking } from "@rueda/shared/schemas/bookings";
import type { BookableBusRoute, BusSeat } from "@rueda/shared/schemas/busSeats";
import Bus from "lucide-react-native/icons/bus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { useNow } from "../../hooks/useNow";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { BusSeatCard } from "./BusSeatCard";
import { BusSeatSheet } from "./BusSeatSheet";

/** `routeIds` are fixed at opening, so that the selection can be sent again after a lost response. */
interface OpenSheet {
  routeIds: BusSeat["routeId"][];
  seat?: BusSeat;
}

/** The routes with seats, each with the stops that the bus has not left. An event without a bus sends no request. */
function useUpcomingRoutes({ event }: Booking): BookableBusRoute[] {
  const now = useNow();
  const { currentData } = useGetEventQuery(event.id, { skip: !event.busEndsAt });
  return (currentData?.busRoutes ?? [])
    .map((route) => ({ ...route, stops: route.stops.filter((stop) => new Date(stop.time) > now) }))
    .filter((route) => route.stops.length > 0);
}

/** The seats of an active booking. Renders nothing when it has none and none is on sale. */
export function BusSeatSection({ booking, canAddSeat }: { booking: Booking; canAddSeat: boolean }) {
  const { t } = useTranslation("bus");
  const routes = useUpcomingRoutes(booking);
  const [openSheet, setOpenSheet] = useState<OpenSheet>();

  const offeredRoutes = routes.filter(
    ({ id }) => canAddSeat && !booking.busSeats.some((seat) => seat.routeId === id)
  );
  const hasOtherStop = (seat: BusSeat) =>
    routes.some(({ id, stops }) => id === seat.routeId && stops.some((stop) => stop.id !== seat.stop?.id));
  if (booking.busSeats.length === 0 && offeredRoutes.length === 0 && !openSheet) return null;

  return (
    <Section title={t("seat.title")}>
      {booking.busSeats.map((seat) => (
        <BusSeatCard
          key={seat.id}
          seat={seat}
          timeZone={booking.event.timeZone}
          canChangeStop={hasOtherStop(seat)}
          onChangeStop={() => setOpenSheet({ routeIds: [seat.routeId], seat })}
        />
      ))}
      {offeredRoutes.length > 0 && (
        <ListGroup>
          <ListRow
            icon={Bus}
            title={t("seat.add")}
            subtitle={offeredRoutes.map(({ name }) => name).join(" · ")}
            onPress={() => setOpenSheet({ routeIds: offeredRoutes.map(({ id }) => id) })}
          />
        </ListGroup>
      )}
      {openSheet && (
        <BusSeatSheet
          booking={booking}
          routes={routes.filter(({ id }) => openSheet.routeIds.includes(id))}
          seat={openSheet.seat}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </Section>
  );
}
