import { REPORT_COPY_RETENTION_DAYS, type ReportedMessage } from "@rueda/shared/schemas/moderation";
import Flag from "lucide-react-native/icons/flag";
import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";

import { useDismissReportsMutation } from "../../api/moderationApi";
import { MessagePhoto } from "../../components/chat/MessagePhoto";
import { QuoteBlock } from "../../components/chat/QuoteBlock";
import { Avatar } from "../../components/ui/Avatar";
import { Badge } from "../../components/ui/Badge";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { IconButton } from "../../components/ui/IconButton";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useSetMuted } from "../../hooks/chat/useSetMuted";
import { useNow } from "../../hooks/useNow";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { ReportedText } from "./ReportedText";

interface ReportCardProps {
  eventId: string;
  report: ReportedMessage;
  onDelete: () => void;
  onOpenPhoto: () => void;
}

export function ReportCard({ eventId, report, onDelete, onOpenPhoto }: ReportCardProps) {
  const { message, reportCount, reasons, isSenderMuted } = report;
  const { t } = useTranslation("chat");
  const { formatAge } = useFormatters();
  const { showError } = useToast();
  const now = useNow();
  const setMuted = useSetMuted(eventId);
  const [dismissReports] = useDismissReportsMutation();
  const sender = { id: message.senderId, name: message.senderName || t("deletedAccount") };

  return (
    <Card>
      <Row>
        <Avatar name={sender.name} photoUrl={message.senderPhotoUrl} />
        <Stack gap="none" flex>
          <Text variant="bodyStrong">{sender.name}</Text>
          <Text variant="caption" color="textMuted">
            {formatAge(message.sentAt, now)}
          </Text>
        </Stack>
        {message.senderName !== "" && !message.isFromStaff && (
          <IconButton
            icon={isSenderMuted ? Volume2 : VolumeX}
            variant="outlined"
            label={isSenderMuted ? t("mute.undo") : t("mute.action", sender)}
            onPress={() => setMuted(sender, !isSenderMuted)}
          />
        )}
      </Row>
      {message.replyTo && <QuoteBlock quote={message.replyTo} />}
      {message.photoUrl && (
        <Touchable aria-label={t("photo.open")} onPress={onOpenPhoto}>
          <MessagePhoto photoUrl={message.photoUrl} aspectRatio={message.photoAspectRatio} />
        </Touchable>
      )}
      {message.text && <ReportedText messageId={message.id} text={message.text} />}
      {message.deletedAt && (
        <Text variant="caption" color="textMuted">
          {t("moderation.copyHint", { dayCount: REPORT_COPY_RETENTION_DAYS })}
        </Text>
      )}
      <Row gap="sm" wrap>
        <Badge tone="danger" icon={Flag} label={t("moderation.reportCount", { count: reportCount })} />
        {reasons.map((reason) => (
          <Badge key={reason} label={t(`report.reasons.${reason}`)} />
        ))}
        {isSenderMuted && <Badge tone="accent" icon={VolumeX} label={t("mute.badge")} />}
      </Row>
      <Row gap="sm">
        <Button
          isCompact
          flex
          variant="secondary"
          label={t(message.deletedAt ? "moderation.close" : "moderation.dismiss")}
          onPress={() => dismissReports(message.id).unwrap().catch(showError)}
        />
        {!message.deletedAt && (
          <Button isCompact flex variant="danger" label={t("delete.action")} onPress={onDelete} />
        )}
      </Row>
    </Card>
  );
}
