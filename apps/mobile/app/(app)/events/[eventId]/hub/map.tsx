import { useHubEventId } from "../../../../../src/navigation/useHubEventId";
import { MapScreen } from "../../../../../src/screens/MapScreen/MapScreen";

export default function HubMapRoute() {
  return <MapScreen eventId={useHubEventId()} />;
}
