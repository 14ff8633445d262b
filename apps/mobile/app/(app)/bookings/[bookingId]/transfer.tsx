import { useLocalSearchParams } from "expo-router";

import { TransferScreen } from "../../../../src/screens/TransferScreen/TransferScreen";

export default function TransferRoute() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <TransferScreen bookingId={bookingId} />;
}
