import { useHubEventId } from "../../../../../src/screens/HubScreen/useHubEventId";
import { MapScreen } from "../../../../../src/screens/MapScreen/MapScreen";

export default function HubMapRoute() {
  return <MapScreen eventId={useHubEventId()} />;
}
