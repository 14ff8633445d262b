import { useLocalSearchParams } from "expo-router";

import { AddExtrasScreen } from "../../../../src/screens/AddExtrasScreen/AddExtrasScreen";

export default function AddExtrasRoute() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <AddExtrasScreen bookingId={bookingId} />;
}
