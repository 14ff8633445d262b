import { useIsFocused } from "expo-router";
import { useListGroupPositionsQuery } from "../../api/locationsApi";
import { useLiveBusRoutes } from "../../api/useLiveBusRoutes";
import { buildMarker } from "../../components/map/buildMarker";
import { usePositionAge } from "../../location/usePositionAge";
import type { ListedMarker } from "./MarkerSection";

const GROUP_POLLING_INTERVAL_MS = 30_000;

/** The markers that move: the buses and the members of the user's group. */
export function useLiveMarkers(eventId: string) {
  const isFocused = useIsFocused();
  const getPositionAge = usePositionAge();
  const routesQuery = useLiveBusRoutes(eventId);
  const groupQuery = useListGroupPositionsQuery(eventId, {
    skip: !isFocused,
    pollingInterval: GROUP_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true
  });

  const busMarkers = (routesQuery.currentData ?? []).flatMap(({ id, name, position }): ListedMarker[] =>
    position ? [{ ...buildMarker("bus", { id, name, ...position }), ...getPositionAge(position) }] : []
  );
  const groupMarkers = (groupQuery.currentData ?? []).map((member): ListedMarker => ({
    ...buildMarker("person", { id: member.userId, ...member }),
    ...getPositionAge(member),
    photoUrl: member.photoUrl
  }));

  const refreshLiveMarkers = () => Promise.all([routesQuery.refetch(), groupQuery.refetch()]);

  return { busMarkers, groupMarkers, groupQuery, refreshLiveMarkers };
}
