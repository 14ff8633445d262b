import type { Message } from "@rueda/shared/schemas/chat";
import type { ReportedMessage } from "@rueda/shared/schemas/moderation";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useListReportedMessagesInfiniteQuery } from "../../api/moderationApi";
import { DeleteMessageSheet } from "../../components/chat/DeleteMessageSheet";
import { PhotoViewer } from "../../components/chat/PhotoViewer";
import { QueryList } from "../../components/ui/query/QueryList";
import { ReportCard } from "./ReportCard";

export function ReportList({ eventId, header }: { eventId: string; header: ReactNode }) {
  const { t } = useTranslation("chat");
  const query = useListReportedMessagesInfiniteQuery(eventId);
  const [reportToDelete, setReportToDelete] = useState<ReportedMessage>();
  const [photoMessage, setPhotoMessage] = useState<Message>();

  return (
    <>
      <QueryList<ReportedMessage>
        query={query}
        header={header}
        getKey={({ message }) => message.id}
        renderItem={(report) => (
          <ReportCard
            eventId={eventId}
            report={report}
            onDelete={() => setReportToDelete(report)}
            onOpenPhoto={() => setPhotoMessage(report.message)}
          />
        )}
        empty={{
          icon: ShieldCheck,
          tone: "success",
          title: t("moderation.noReports"),
          message: t("moderation.noReportsHint")
        }}
      />
      {reportToDelete && (
        <DeleteMessageSheet
          message={reportToDelete.message}
          canMute={!reportToDelete.isSenderMuted && !reportToDelete.message.isFromStaff}
          onClose={() => setReportToDelete(undefined)}
        />
      )}
      {photoMessage && <PhotoViewer message={photoMessage} onClose={() => setPhotoMessage(undefined)} />}
    </>
  );
}
