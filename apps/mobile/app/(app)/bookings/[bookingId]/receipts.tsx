import { useLocalSearchParams } from "expo-router";

import { ReceiptsScreen } from "../../../../src/screens/ReceiptsScreen/ReceiptsScreen";

export default function ReceiptsRoute() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <ReceiptsScreen bookingId={bookingId} />;
}
