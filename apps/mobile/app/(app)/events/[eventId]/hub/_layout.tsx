import { useLocalSearchParams } from "expo-router";

import { HubTabs } from "../../../../../src/navigation/HubTabs";
import { HubScreen } from "../../../../../src/screens/HubScreen/HubScreen";

export default function HubRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return (
    <HubScreen eventId={eventId}>
      <HubTabs eventId={eventId} />
    </HubScreen>
  );
}
