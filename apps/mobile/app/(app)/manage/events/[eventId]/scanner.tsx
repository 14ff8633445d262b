import { useLocalSearchParams } from "expo-router";

import { ScannerScreen } from "../../../../../src/screens/ScannerScreen/ScannerScreen";

export default function ScannerRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <ScannerScreen eventId={eventId} />;
}
