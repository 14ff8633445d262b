import { useLocalSearchParams } from "expo-router";

import { ProgrammeImportScreen } from "../../../../../src/screens/ProgrammeImportScreen/ProgrammeImportScreen";

export default function ProgrammeImportRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <ProgrammeImportScreen eventId={eventId} />;
}
