import { useLocalSearchParams } from "expo-router";

import { QrScreen } from "../../../../src/screens/QrScreen/QrScreen";

export default function QrRoute() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <QrScreen bookingId={bookingId} />;
}
