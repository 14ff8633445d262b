import type { Coordinates } from "@rueda/shared/schemas/coordinates";
import { Platform } from "react-native";

/** A link that the phone's own maps app opens at a labelled pin. */
export function buildMapsUrl({ lat, lng, name }: Coordinates & { name: string }): string {
  const position = `${lat},${lng}`;
  // Android delimits the label with parentheses, which `encodeURIComponent` does not escape.
  const label = encodeURIComponent(name).replaceAll("(", "%28").replaceAll(")", "%29");
  return Platform.OS === "android"
    ? `geo:${position}?q=${position}(${label})`
    : `https://maps.apple.com/?ll=${position}&q=${label}`;
}
