import { useLocalSearchParams } from "expo-router";

import { CashAccountScreen } from "../../../../../src/screens/CashAccountScreen/CashAccountScreen";

export default function CashAccountRoute() {
  const { eventId, collaboratorId } = useLocalSearchParams<{ eventId: string; collaboratorId: string }>();
  return <CashAccountScreen eventId={eventId} collaboratorId={collaboratorId} />;
}
