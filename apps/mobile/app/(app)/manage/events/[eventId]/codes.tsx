import { useLocalSearchParams } from "expo-router";

import { DiscountCodesScreen } from "../../../../../src/screens/DiscountCodesScreen/DiscountCodesScreen";

export default function DiscountCodesRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <DiscountCodesScreen eventId={eventId} />;
}
