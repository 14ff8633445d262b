import type { AnnouncementText } from "@rueda/shared/schemas/announcements";

import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

interface AnnouncementCardProps extends AnnouncementText {
  audienceText: string;
  caption: string;
}

export function AnnouncementCard({ title, body, audienceText, caption }: AnnouncementCardProps) {
  return (
    <Card gap="xs">
      <Text variant="caption" color="textMuted">
        {audienceText}
      </Text>
      <Text variant="bodyStrong">{title}</Text>
      <Text>{body}</Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </Card>
  );
}
