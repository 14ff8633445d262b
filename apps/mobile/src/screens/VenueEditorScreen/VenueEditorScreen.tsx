import type { VenuePoint } from "@rueda/shared/schemas/venue";
import MapPinned from "lucide-react-native/icons/map-pinned";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useListVenuePointsQuery } from "../../api/venueApi";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { buildMarker } from "../../components/venue/buildMarker";
import { MapListLayout } from "../../components/venue/MapListLayout";
import { getMarkerAppearance } from "../../components/venue/markerAppearance";
import { VenuePointSheet } from "./VenuePointSheet";

export function VenueEditorScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("map");
  const pointsQuery = useListVenuePointsQuery(eventId);
  const [openSheet, setOpenSheet] = useState<{ point?: VenuePoint } | null>(null);
  const markers = (pointsQuery.currentData ?? []).map((point) => buildMarker(point.kind, point));

  return (
    <Screen
      title={t("editor.title")}
      isScrollable={false}
      footer={<Button icon={Plus} label={t("editor.add")} onPress={() => setOpenSheet({})} />}
    >
      <QueryView query={pointsQuery}>
        {(points) => (
          <MapListLayout
            markers={markers}
            onSelectMarker={(markerId) => setOpenSheet({ point: points.find(({ id }) => id === markerId) })}
            onRefresh={pointsQuery.refetch}
          >
            {points.length === 0 ? (
              <EmptyState icon={MapPinned} title={t("empty.title")} message={t("editor.emptyMessage")} />
            ) : (
              <ListGroup>
                {points.map((point) => (
                  <ListRow
                    key={point.id}
                    {...getMarkerAppearance(point)}
                    title={point.name}
                    subtitle={t(`kinds.${point.kind}`)}
                    onPress={() => setOpenSheet({ point })}
                  />
                ))}
              </ListGroup>
            )}
          </MapListLayout>
        )}
      </QueryView>
      {openSheet && (
        <VenuePointSheet
          eventId={eventId}
          point={pointsQuery.currentData?.find(({ id }) => id === openSheet.point?.id) ?? openSheet.point}
          otherMarkers={markers.filter(({ id }) => id !== openSheet.point?.id)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
