import { useState } from "react";

export type MarkerSelection = ReturnType<typeof useMarkerSelection>;

/** Selecting the selected marker again clears the selection. */
export function useMarkerSelection() {
  const [selectedMarkerId, setSelectedMarkerId] = useState<string | null>(null);
  const onSelectMarker = (markerId: string) =>
    setSelectedMarkerId(markerId === selectedMarkerId ? null : markerId);
  return { selectedMarkerId, onSelectMarker };
}
