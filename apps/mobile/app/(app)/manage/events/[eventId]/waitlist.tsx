import { useLocalSearchParams } from "expo-router";

import { WaitlistScreen } from "../../../../../src/screens/WaitlistScreen/WaitlistScreen";

export default function WaitlistRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <WaitlistScreen eventId={eventId} />;
}
