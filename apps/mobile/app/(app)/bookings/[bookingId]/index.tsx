import { idSchema } from "@rueda/shared/schemas/fields";
import { useLocalSearchParams } from "expo-router";

import { MyBookingScreen } from "../../../../src/screens/MyBookingScreen/MyBookingScreen";

export default function MyBookingRoute() {
  const { bookingId, paymentId } = useLocalSearchParams<{ bookingId: string; paymentId?: string }>();
  return <MyBookingScreen bookingId={bookingId} returnedPaymentId={idSchema.safeParse(paymentId).data} />;
}
