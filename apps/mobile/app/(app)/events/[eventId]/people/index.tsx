import { useLocalSearchParams } from "expo-router";

import { EventPeopleScreen } from "../../../../../src/screens/EventPeopleScreen/EventPeopleScreen";
import { PeopleScreen } from "../../../../../src/screens/PeopleScreen/PeopleScreen";

export default function PeopleRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return (
    <EventPeopleScreen eventId={eventId}>
      <PeopleScreen eventId={eventId} />
    </EventPeopleScreen>
  );
}
