import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/ui/Screen";
import { EventList } from "./EventList";

export function SignedOutEventsScreen() {
  const { t } = useTranslation("events");
  const router = useRouter();

  return (
    <Screen title={t("list.title")} isScrollable={false}>
      <EventList onOpenEvent={(eventId) => router.navigate(`/browse/${eventId}`)} />
    </Screen>
  );
}
