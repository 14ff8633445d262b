import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import { minutesInHour } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { compact } from "es-toolkit";
import MapPin from "lucide-react-native/icons/map-pin";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { IconLabel } from "../ui/IconLabel";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

interface SessionCardProps {
  session: ProgrammeSession;
  timeZone: string;
  isMuted?: boolean;
  /** Rendered before the level's badge. */
  badge?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Notes below the session's details. */
  children?: ReactNode;
}

export function SessionCard({
  session,
  timeZone,
  isMuted,
  badge,
  trailing,
  onPress,
  children
}: SessionCardProps) {
  const { t } = useTranslation("programme");
  const { formatTime } = useFormatters();
  const styles = useStyles();

  const color = isMuted ? "textMuted" : "text";
  const totalMinutes = differenceInMinutes(session.end, session.start);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  const duration = compact([
    hours && t("duration.hours", { hours }),
    minutes && t("duration.minutes", { minutes })
  ]).join(" ");

  return (
    <Card onPress={onPress} style={[styles.card, isMuted && styles.muted]}>
      <Stack gap="xs">
        <Text variant="bodyStrong" color={color} isTabular>
          {formatTime(session.start, timeZone)}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          {formatTime(session.end, timeZone)}
        </Text>
      </Stack>
      <Stack gap="sm" flex>
        <Stack gap="xs">
          <Text variant="bodyStrong" color={color}>
            {session.title}
          </Text>
          <IconLabel icon={MapPin} variant="caption" label={`${session.room} · ${duration}`} />
          {session.teacher ? <IconLabel icon={UserRound} variant="caption" label={session.teacher} /> : null}
        </Stack>
        {badge || session.level ? (
          <Row gap="xs" wrap>
            {badge}
            {session.level ? <Badge label={session.level} /> : null}
          </Row>
        ) : null}
        {children}
      </Stack>
      {trailing}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: "row", alignItems: "flex-start" },
  muted: { backgroundColor: colors.background }
}));
