import type { BookableBusRoute } from "@rueda/shared/schemas/busSeats";
import { compact } from "es-toolkit";

import { Stack } from "../ui/Stack";
import { BusRouteCard } from "./BusRouteCard";

interface BusStopPickerProps {
  routes: BookableBusRoute[];
  /** The event's time zone. */
  timeZone: string;
  /** At most one boarding stop per route. */
  stopIds: string[];
  onChange: (stopIds: string[]) => void;
}

export function BusStopPicker({ routes, timeZone, stopIds, onChange }: BusStopPickerProps) {
  const findStopId = (route: BookableBusRoute) =>
    route.stops.find(({ id }) => stopIds.includes(id))?.id ?? null;

  function selectStop(changedRoute: BookableBusRoute, stopId: string | null) {
    onChange(compact(routes.map((route) => (route === changedRoute ? stopId : findStopId(route)))));
  }

  return (
    <Stack gap="sm">
      {routes.map((route) => (
        <BusRouteCard
          key={route.id}
          route={route}
          timeZone={timeZone}
          stopId={findStopId(route)}
          onChange={(stopId) => selectStop(route, stopId)}
        />
      ))}
    </Stack>
  );
}
