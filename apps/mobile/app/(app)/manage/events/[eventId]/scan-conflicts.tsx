import { useLocalSearchParams } from "expo-router";

import { ScanConflictsScreen } from "../../../../../src/screens/ScanConflictsScreen/ScanConflictsScreen";

export default function ScanConflictsRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <ScanConflictsScreen eventId={eventId} />;
}
