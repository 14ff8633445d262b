import { useLocalSearchParams } from "expo-router";

import { AnnouncementsScreen } from "../../../../../src/screens/AnnouncementsScreen/AnnouncementsScreen";

export default function AnnouncementsRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <AnnouncementsScreen eventId={eventId} />;
}
