import type { LucideIcon } from "lucide-react-native";
import BusFront from "lucide-react-native/icons/bus-front";
import MapPin from "lucide-react-native/icons/map-pin";
import Music from "lucide-react-native/icons/music";
import Signpost from "lucide-react-native/icons/signpost";
import UserRound from "lucide-react-native/icons/user-round";
import type { MapMarker, MapMarkerKind } from "../../device/types/map";
import type { Tone } from "../../theme/tokens";

interface MarkerAppearance {
  icon: LucideIcon;
  tone: Tone;
}

const appearances: Record<MapMarkerKind, MarkerAppearance> = {
  class: { icon: Music, tone: "accent" },
  key: { icon: MapPin, tone: "accent" },
  bus_stop: { icon: Signpost, tone: "info" },
  bus: { icon: BusFront, tone: "info" },
  person: { icon: UserRound, tone: "success" }
};

export function getMarkerAppearance({
  kind,
  isStale
}: Pick<MapMarker, "kind" | "isStale">): MarkerAppearance {
  return isStale ? { ...appearances[kind], tone: "neutral" } : appearances[kind];
}
