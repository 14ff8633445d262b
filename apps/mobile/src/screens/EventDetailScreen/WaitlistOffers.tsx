import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { WAITLIST_HOLD_HOURS } from "@rueda/shared/schemas/waitlist";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { useJoinWaitlistMutation } from "../../api/waitlistApi";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { WaitlistEntryCard } from "../../components/waitlist/WaitlistEntryCard";
import { useActiveBooking } from "../../hooks/bookings/useActiveBooking";
import { useWaitlistEntry } from "../../hooks/events/useBookableEventQuery";
import { useToast } from "../../hooks/useToast";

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
    .filter((option) => getRemainingCapacity(option) === 0)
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
