import { useLocalSearchParams } from "expo-router";

import { GuestListScreen } from "../../../../../src/screens/GuestListScreen/GuestListScreen";

export default function GuestListRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <GuestListScreen eventId={eventId} />;
}
