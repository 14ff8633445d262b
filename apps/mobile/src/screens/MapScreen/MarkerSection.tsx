import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/ui/Avatar";
import { Icon } from "../../components/ui/Icon";
import { IconTile } from "../../components/ui/IconTile";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { getMarkerAppearance } from "../../components/venue/markerAppearance";
import type { MapMarker } from "../../device/types/map";
import type { MarkerSelection } from "../../hooks/venue/useMarkerSelection";

export interface ListedMarker extends MapMarker {
  ageText?: string;
  photoUrl?: string | null;
}

interface MarkerSectionProps extends MarkerSelection {
  title: string;
  markers: ListedMarker[];
}

function MarkerThumbnail({ marker }: { marker: ListedMarker }) {
  if (marker.kind === "person" && !marker.isStale)
    return <Avatar name={marker.label} photoUrl={marker.photoUrl} size={40} />;
  return <IconTile {...getMarkerAppearance(marker)} />;
}

export function MarkerSection({ title, markers, selectedMarkerId, onSelectMarker }: MarkerSectionProps) {
  const { t } = useTranslation("map");
  if (markers.length === 0) return null;

  return (
    <Section title={title}>
      <ListGroup>
        {markers.map((marker) => (
          <ListRow
            key={marker.id}
            title={marker.label}
            subtitle={
              marker.kind === "bus" || marker.kind === "person" ? marker.ageText : t(`kinds.${marker.kind}`)
            }
            leading={<MarkerThumbnail marker={marker} />}
            trailing={marker.id === selectedMarkerId && <Icon icon={LocateFixed} color="accentText" />}
            hasChevron={false}
            onPress={() => onSelectMarker(marker.id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
