import { positionSchema } from "@rueda/shared/schemas/coordinates";
import type { GroupPosition } from "@rueda/shared/schemas/locations";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { useListGroupPositionsQuery, useListLocationSharesQuery } from "../../api/locationsApi";
import { buildMarker } from "../../components/venue/buildMarker";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useLiveBusRoutes } from "../../hooks/bus/useLiveBusRoutes";
import { useHasSharingEnded } from "../../hooks/locations/useHasSharingEnded";
import { usePositionAge } from "../../hooks/locations/usePositionAge";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectSharingEventIds } from "../../store/locations/locationSharingSlice";
import type { ListedMarker } from "./MarkerSection";

const GROUP_POLLING_INTERVAL_MS = 30_000;

/** The user's own position as their group sees it. Empty while sharing is off. */
function useOwnPositions(eventId: string): GroupPosition[] {
  const { t } = useTranslation("map");
  const { id: userId, photoUrl } = useCurrentUser();
  const { data: shares } = useListLocationSharesQuery();
  const isSharing = useAppSelector(selectSharingEventIds).includes(eventId);
  const { data: position } = positionSchema.safeParse(shares?.find((share) => share.eventId === eventId));
  return isSharing && position ? [{ ...position, userId, photoUrl, name: t("you") }] : [];
}

/** The markers that move: the buses and the members of the user's group. */
export function useLiveMarkers(eventId: string) {
  const isFocused = useIsFocused();
  const getPositionAge = usePositionAge();
  const routesQuery = useLiveBusRoutes(eventId);
  const ownPositions = useOwnPositions(eventId);
  const hasSharingEnded = useHasSharingEnded(eventId);
  const groupQuery = useListGroupPositionsQuery(eventId, {
    skip: !isFocused,
    refetchOnMountOrArgChange: true,
    pollingInterval: GROUP_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true
  });

  const busMarkers = (routesQuery.currentData ?? []).flatMap(({ id, name, position }): ListedMarker[] =>
    position ? [{ ...buildMarker("bus", { id, name, ...position }), ...getPositionAge(position) }] : []
  );
  const positions = hasSharingEnded ? [] : [...ownPositions, ...(groupQuery.currentData ?? [])];
  const groupMarkers = positions.map((member): ListedMarker => ({
    ...buildMarker("person", { id: member.userId, ...member }),
    ...getPositionAge(member),
    photoUrl: member.photoUrl
  }));

  const refreshLiveMarkers = () => Promise.all([routesQuery.refetch(), groupQuery.refetch()]);

  return { busMarkers, groupMarkers, groupQuery, refreshLiveMarkers };
}
