import { useLocalSearchParams } from "expo-router";

import { SignedOutEventDetailScreen } from "../../../src/screens/EventDetailScreen/SignedOutEventDetailScreen";

export default function SignedOutEventDetailRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <SignedOutEventDetailScreen eventId={eventId} />;
}
