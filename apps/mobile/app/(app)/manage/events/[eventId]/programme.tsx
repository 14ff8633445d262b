import { useLocalSearchParams } from "expo-router";

import { ProgrammeEditorScreen } from "../../../../../src/screens/ProgrammeEditorScreen/ProgrammeEditorScreen";

export default function ProgrammeEditorRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <ProgrammeEditorScreen eventId={eventId} />;
}
