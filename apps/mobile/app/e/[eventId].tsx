import { discountCodeTextSchema } from "@rueda/shared/schemas/discountCodes";
import { idSchema } from "@rueda/shared/schemas/fields";
import { useLocalSearchParams } from "expo-router";

import { EventLinkRedirect } from "../../src/navigation/EventLinkRedirect";
import { NotFoundScreen } from "../../src/screens/NotFoundScreen/NotFoundScreen";

export default function EventLinkRoute() {
  const params = useLocalSearchParams();
  const eventId = idSchema.safeParse(params.eventId).data;
  const code = discountCodeTextSchema.safeParse(params.code).data;
  return eventId ? <EventLinkRedirect eventId={eventId} code={code} /> : <NotFoundScreen />;
}
