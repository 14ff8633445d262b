import { useLocalSearchParams } from "expo-router";

import { ModerationScreen } from "../../../../../src/screens/ModerationScreen/ModerationScreen";

export default function ModerationRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <ModerationScreen eventId={eventId} />;
}
