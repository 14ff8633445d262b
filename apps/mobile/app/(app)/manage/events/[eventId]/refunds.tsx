import { useLocalSearchParams } from "expo-router";

import { RefundListScreen } from "../../../../../src/screens/RefundListScreen/RefundListScreen";

export default function RefundListRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <RefundListScreen eventId={eventId} />;
}
