import type { BusRoute } from "@rueda/shared/schemas/bus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BusTimeline } from "../../components/bus/BusTimeline";
import { Badge } from "../../components/ui/Badge";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { buildMarker } from "../../components/venue/buildMarker";
import { MapListLayout } from "../../components/venue/MapListLayout";
import { getMarkerAppearance } from "../../components/venue/markerAppearance";
import { usePositionAge } from "../../hooks/locations/usePositionAge";
import { useMarkerSelection } from "../../hooks/venue/useMarkerSelection";
import { findNextStop } from "./timetable";

interface RouteOverviewProps {
  route: BusRoute;
  timeZone: string;
  now: Date;
  header: ReactNode;
  onRefresh: () => unknown;
}

export function RouteOverview({ route, timeZone, now, ...layoutProps }: RouteOverviewProps) {
  const { t } = useTranslation("bus");
  const selection = useMarkerSelection();
  const getPositionAge = usePositionAge();
  const { id, name, stops, position } = route;
  const stopMarkers = stops.map((stop) => buildMarker("bus_stop", stop));
  const bus = position && { ...buildMarker("bus", { id, name, ...position }), ...getPositionAge(position) };
  const isLive = bus !== null && !bus.isStale;

  return (
    <MapListLayout
      mapKey={id}
      markers={bus ? [...stopMarkers, bus] : stopMarkers}
      {...selection}
      {...layoutProps}
    >
      <ListGroup>
        <ListRow
          {...getMarkerAppearance({ kind: "bus", isStale: !isLive })}
          title={name}
          subtitle={bus?.ageText ?? t("noPosition")}
          trailing={
            bus && <Badge label={t(isLive ? "live" : "stale")} tone={isLive ? "success" : "neutral"} />
          }
          hasChevron={false}
          onPress={bus ? () => selection.onSelectMarker(id) : undefined}
        />
        <BusTimeline
          stops={stops}
          timeZone={timeZone}
          nextStopId={findNextStop(route, now)?.id}
          onPressStop={(stop) => selection.onSelectMarker(stop.id)}
        />
      </ListGroup>
    </MapListLayout>
  );
}
