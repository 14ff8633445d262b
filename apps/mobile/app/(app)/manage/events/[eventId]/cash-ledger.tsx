import { useLocalSearchParams } from "expo-router";

import { CashLedgerScreen } from "../../../../../src/screens/CashLedgerScreen/CashLedgerScreen";

export default function CashLedgerRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <CashLedgerScreen eventId={eventId} />;
}
