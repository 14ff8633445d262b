import Megaphone from "lucide-react-native/icons/megaphone";
import { useTranslation } from "react-i18next";

import { useGetAnnouncementsInfiniteQuery } from "../../api/announcementsApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { Button } from "../../components/ui/Button";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useFormatters } from "../../i18n/useFormatters";
import { AnnouncementCard } from "./AnnouncementCard";
import { ComposerSheet } from "./ComposerSheet";

export function AnnouncementsScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("manage");
  const { formatDateTime } = useFormatters();
  const { currentData: event } = useGetEventQuery(eventId);
  const announcementsQuery = useGetAnnouncementsInfiniteQuery(eventId);
  const composerSheet = useSheet();

  return (
    <Screen
      title={t("tools.announcements")}
      subtitle={event?.name}
      isScrollable={false}
      footer={<Button label={t("announcements.new")} icon={Megaphone} onPress={composerSheet.openSheet} />}
    >
      <QueryList
        query={announcementsQuery}
        getKey={(announcement) => announcement.id}
        renderItem={({ title, body, sentAt, recipientCount }) => (
          <AnnouncementCard
            title={title}
            body={body}
            caption={`${formatDateTime(sentAt, event?.timeZone)} · ${t("announcements.recipients", { count: recipientCount })}`}
          />
        )}
        empty={{ icon: Megaphone, title: t("announcements.empty"), message: t("announcements.emptyHint") }}
      />
      {composerSheet.sheetProps.isVisible && (
        <ComposerSheet eventId={eventId} onClose={composerSheet.closeSheet} />
      )}
    </Screen>
  );
}
