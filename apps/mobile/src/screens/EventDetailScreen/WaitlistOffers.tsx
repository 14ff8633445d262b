import { countFreePlaces } from "@rueda/shared/rules/availability";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { WAITLIST_HOLD_HOURS } from "@rueda/shared/schemas/waitlist";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { useActiveBooking } from "../../api/useActiveBooking";
import { useWaitlistEntry } from "../../api/useBookableEventQuery";
import { useJoinWaitlistMutation } from "../../api/waitlistApi";
import { WaitlistEntryCard } from "../../components/booking/WaitlistEntryCard";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Stack } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useToast } from "../../components/toast/useToast";

/** The user's waiting-list entry, or a way to join the list of each full option. */
export function WaitlistOffers({ event }: { event: EventDetail }) {
  const { t } = useTranslation(["changes", "events"]);
  const { showError } = useToast();
  const entry = useWaitlistEntry(event.id);
  const booking = useActiveBooking(event.id);
  const [joinWaitlist] = useJoinWaitlistMutation();

  if (booking || event.status !== "open") return null;
  if (entry) return <WaitlistEntryCard entry={entry} />;

  return event.roomOptions
    .filter((option) => countFreePlaces(option) === 0)
    .map((option) => (
      <Card key={option.id}>
        <Stack gap="none">
          <Text variant="bodyStrong">
            {t("waitlist.offerTitle", { roomName: t(`events:roomTypes.${option.type}`) })}
          </Text>
          <Text variant="caption" color="textMuted">
            {t("waitlist.hint", { hours: WAITLIST_HOLD_HOURS })}
          </Text>
        </Stack>
        <Button
          label={t("waitlist.join")}
          icon={Hourglass}
          variant="secondary"
          isCompact
          onPress={() => joinWaitlist(option.id).unwrap().catch(showError)}
        />
      </Card>
    ));
}
