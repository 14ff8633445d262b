import { getRemainingCapacity, isOptionOnSale } from "@rueda/shared/rules/availability";
import type { EventDetail, RoomOption } from "@rueda/shared/schemas/events";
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
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useWaitlistEntry } from "../../hooks/events/useBookableEventQuery";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";

function JoinWaitlistCard({ roomOption }: { roomOption: RoomOption }) {
  const { t } = useTranslation("changes");
  const formatOptionName = useOptionFormatter();
  const { showError } = useToast();
  const [joinWaitlist] = useJoinWaitlistMutation();
  const id = useRequestId();

  return (
    <Card>
      <Stack gap="none">
        <Text variant="bodyStrong">
          {t("waitlist.offerTitle", { roomName: formatOptionName(roomOption) })}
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
        onPress={() => joinWaitlist({ id, roomOptionId: roomOption.id }).unwrap().catch(showError)}
      />
    </Card>
  );
}

/** The user's waiting-list entry, or else a join card for each full option. */
export function WaitlistCards({ event }: { event: EventDetail }) {
  const entry = useWaitlistEntry(event.id);
  const booking = useActiveBooking(event.id);

  if (booking || event.status !== "open") return null;
  if (entry) return <WaitlistEntryCard entry={entry} />;

  return event.roomOptions
    .filter((option) => isOptionOnSale(option) && getRemainingCapacity(option) === 0)
    .map((option) => <JoinWaitlistCard key={option.id} roomOption={option} />);
}
