import { useLocalSearchParams } from "expo-router";

import { UnpaidBookingsScreen } from "../../../../../src/screens/UnpaidBookingsScreen/UnpaidBookingsScreen";

export default function UnpaidBookingsRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <UnpaidBookingsScreen eventId={eventId} />;
}
