import { useHubEventId } from "../../../../../src/navigation/useHubEventId";
import { BusScreen } from "../../../../../src/screens/BusScreen/BusScreen";

export default function HubBusRoute() {
  return <BusScreen eventId={useHubEventId()} />;
}
