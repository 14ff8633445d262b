import type { ConnectionListItem } from "@rueda/shared/schemas/attendees";
import { useTranslation } from "react-i18next";

import { AnswerButtons } from "../../components/attendees/AnswerButtons";
import { Card } from "../../components/ui/Card";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { AttendeeRow } from "./AttendeeRow";

export function RequestCard({ request }: { request: ConnectionListItem }) {
  const { t } = useTranslation("people");
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <Stack gap="none">
        <AttendeeRow eventId={request.eventId} attendee={request.peer} connection={request} />
        <Text variant="caption" color="textMuted">
          {t("explanations.incoming")}
        </Text>
      </Stack>
      <AnswerButtons connectionId={request.id} senderName={request.peer.name} isCompact />
    </Card>
  );
}

const useStyles = createStyles(() => ({ card: { paddingTop: spacing.xs } }));
