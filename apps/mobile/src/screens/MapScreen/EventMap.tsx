import type { VenuePoint } from "@rueda/shared/schemas/venue";
import MapPinned from "lucide-react-native/icons/map-pinned";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/ui/EmptyState";
import { RefetchErrorBanner } from "../../components/ui/query/RefetchErrorBanner";
import { buildMarker } from "../../components/venue/buildMarker";
import { MapListLayout } from "../../components/venue/MapListLayout";
import { useMarkerSelection } from "../../hooks/venue/useMarkerSelection";
import { LocationSharingCard } from "./LocationSharingCard";
import { MarkerSection } from "./MarkerSection";
import { useLiveMarkers } from "./useLiveMarkers";

interface EventMapProps {
  eventId: string;
  points: VenuePoint[];
  onRefreshPoints: () => unknown;
}

export function EventMap({ eventId, points, onRefreshPoints }: EventMapProps) {
  const { t } = useTranslation("map");
  const selection = useMarkerSelection();
  const { busMarkers, groupMarkers, groupQuery, refreshLiveMarkers } = useLiveMarkers(eventId);
  const venueMarkers = points.map((point) => buildMarker(point.kind, point));
  const markers = [...venueMarkers, ...busMarkers, ...groupMarkers];

  return (
    <MapListLayout
      markers={markers}
      {...selection}
      onRefresh={() => Promise.all([onRefreshPoints(), refreshLiveMarkers()])}
    >
      <LocationSharingCard eventId={eventId} />
      <RefetchErrorBanner query={groupQuery} />
      <MarkerSection title={t("sections.group")} markers={groupMarkers} {...selection} />
      <MarkerSection title={t("sections.bus")} markers={busMarkers} {...selection} />
      <MarkerSection title={t("sections.venue")} markers={venueMarkers} {...selection} />
      {markers.length === 0 && (
        <EmptyState icon={MapPinned} title={t("empty.title")} message={t("empty.message")} />
      )}
    </MapListLayout>
  );
}
