import { useHubEventId } from "../../../../../src/navigation/useHubEventId";
import { PeopleScreen } from "../../../../../src/screens/PeopleScreen/PeopleScreen";

export default function HubPeopleRoute() {
  return <PeopleScreen eventId={useHubEventId()} />;
}
