import { useLocalSearchParams } from "expo-router";

import { TransferListScreen } from "../../../../../src/screens/TransferListScreen/TransferListScreen";

export default function TransferListRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <TransferListScreen eventId={eventId} />;
}
