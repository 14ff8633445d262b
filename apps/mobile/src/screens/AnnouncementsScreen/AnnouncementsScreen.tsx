import { compact } from "es-toolkit";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useTranslation } from "react-i18next";

import { useGetAnnouncementsInfiniteQuery } from "../../api/announcementsApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { AnnouncementCard } from "../../components/announcements/AnnouncementCard";
import { ComposerSheet } from "../../components/announcements/ComposerSheet";
import { Button } from "../../components/ui/Button";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { useAudienceFormatter } from "../../hooks/announcements/useAudienceFormatter";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useFormatters } from "../../i18n/useFormatters";

export function AnnouncementsScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["manage", "messages"]);
  const formatAudience = useAudienceFormatter(eventId);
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
        renderItem={({ title, body, audience, isEmailed, sentAt, recipientCount }) => (
          <AnnouncementCard
            title={title}
            body={body}
            audienceText={formatAudience(audience)}
            caption={compact([
              formatDateTime(sentAt, event?.timeZone),
              t("announcements.recipients", { count: recipientCount }),
              isEmailed && t("messages:email.sent")
            ]).join(" · ")}
          />
        )}
        empty={{ icon: Megaphone, title: t("announcements.empty"), message: t("announcements.emptyHint") }}
      />
      {composerSheet.sheetProps.isVisible && (
        <ComposerSheet eventId={eventId} audience={{}} onClose={composerSheet.closeSheet} />
      )}
    </Screen>
  );
}
