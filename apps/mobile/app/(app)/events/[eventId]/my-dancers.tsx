import { useLocalSearchParams } from "expo-router";

import { MyDancersScreen } from "../../../../src/screens/MyDancersScreen/MyDancersScreen";

export default function MyDancersRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <MyDancersScreen eventId={eventId} />;
}
