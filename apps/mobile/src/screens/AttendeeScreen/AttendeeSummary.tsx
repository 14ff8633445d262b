import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";

import type { Relationship } from "../../components/attendees/getRelationship";
import { Avatar } from "../../components/ui/Avatar";
import { Badge } from "../../components/ui/Badge";
import { Card } from "../../components/ui/Card";
import { IconLabel } from "../../components/ui/IconLabel";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";

const badgeTones = {
  connected: "success",
  incoming: "accent",
  outgoing: "info",
  declined: "neutral"
} as const;

interface AttendeeSummaryProps {
  attendee: PublicProfile;
  relationship: Relationship;
  isSelf: boolean;
  /** False once the hub has closed. */
  hasMap: boolean;
}

export function AttendeeSummary({ attendee, relationship, isSelf, hasMap }: AttendeeSummaryProps) {
  const { t } = useTranslation("people");

  return (
    <>
      <Stack align="center" padding="lg">
        <Avatar name={attendee.name} photoUrl={attendee.photoUrl} size={160} />
        <Text variant="title" role="heading" align="center">
          {attendee.name}
        </Text>
        {attendee.city ? <IconLabel icon={MapPin} label={attendee.city} /> : null}
        {isSelf && <Badge label={t("you")} />}
        {relationship !== "none" && (
          <Badge label={t(`relationships.${relationship}`)} tone={badgeTones[relationship]} />
        )}
      </Stack>
      <Card>
        {!isSelf && hasMap && <IconLabel icon={LocateFixed} label={t(`explanations.${relationship}`)} />}
        <IconLabel icon={Lock} label={t("profile.privacy")} />
      </Card>
    </>
  );
}
