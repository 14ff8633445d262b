import { bookingCriteriaSchema } from "@rueda/shared/schemas/bookingList";
import { useLocalSearchParams } from "expo-router";

import { BookingListScreen } from "../../../../../src/screens/BookingListScreen/BookingListScreen";

const filterParamsSchema = bookingCriteriaSchema.omit({ query: true }).catch({});

export default function BookingListRoute() {
  const params = useLocalSearchParams<{ eventId: string }>();
  return <BookingListScreen eventId={params.eventId} initialFilters={filterParamsSchema.parse(params)} />;
}
