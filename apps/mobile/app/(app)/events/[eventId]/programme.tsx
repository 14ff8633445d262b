import { useLocalSearchParams } from "expo-router";

import { ProgrammeScreen } from "../../../../src/screens/ProgrammeScreen/ProgrammeScreen";

export default function ProgrammeRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <ProgrammeScreen eventId={eventId} variant="stack" />;
}
