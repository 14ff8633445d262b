import type { AnnouncementText } from "@rueda/shared/schemas/announcements";

import { Card } from "../../components/ui/Card";
import { Text } from "../../components/ui/Text";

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
