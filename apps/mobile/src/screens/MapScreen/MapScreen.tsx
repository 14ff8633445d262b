import { useListVenuePointsQuery } from "../../api/venueApi";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { EventMap } from "./EventMap";

export function MapScreen({ eventId }: { eventId: string }) {
  const pointsQuery = useListVenuePointsQuery(eventId);

  return (
    <Screen variant="embedded" isScrollable={false}>
      <QueryView query={pointsQuery}>
        {(points) => <EventMap eventId={eventId} points={points} onRefreshPoints={pointsQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
