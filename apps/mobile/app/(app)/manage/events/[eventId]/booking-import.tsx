import { useLocalSearchParams } from "expo-router";

import { BookingImportScreen } from "../../../../../src/screens/BookingImportScreen/BookingImportScreen";

export default function BookingImportRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <BookingImportScreen eventId={eventId} />;
}
