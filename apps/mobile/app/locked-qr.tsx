import { useLocalSearchParams } from "expo-router";

import { LockedQrScreen } from "../src/screens/QrScreen/LockedQrScreen";

export default function LockedQrRoute() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <LockedQrScreen bookingId={bookingId} />;
}
