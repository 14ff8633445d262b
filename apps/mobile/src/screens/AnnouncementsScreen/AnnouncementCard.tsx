import type { AnnouncementText } from "@rueda/shared/schemas/announcements";

import { Card } from "../../components/Card";
import { Text } from "../../components/Text";

export function AnnouncementCard({ title, body, caption }: AnnouncementText & { caption?: string }) {
  return (
    <Card gap="xs">
      <Text variant="bodyStrong">{title}</Text>
      <Text>{body}</Text>
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}
