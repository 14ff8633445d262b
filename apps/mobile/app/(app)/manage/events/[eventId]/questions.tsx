import { useLocalSearchParams } from "expo-router";

import { QuestionsScreen } from "../../../../../src/screens/QuestionsScreen/QuestionsScreen";

export default function QuestionsRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <QuestionsScreen eventId={eventId} />;
}
