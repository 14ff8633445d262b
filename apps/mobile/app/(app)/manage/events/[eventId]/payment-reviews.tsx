import { useLocalSearchParams } from "expo-router";

import { PaymentReviewsScreen } from "../../../../../src/screens/PaymentReviewsScreen/PaymentReviewsScreen";

export default function PaymentReviewsRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <PaymentReviewsScreen eventId={eventId} />;
}
