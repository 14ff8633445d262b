import { getRemainingCapacity, isOptionOnSale } from "@rueda/shared/rules/availability";
import { findSurplusRole } from "@rueda/shared/rules/danceRoles";
import { danceRoles, type DanceRole } from "@rueda/shared/schemas/danceRoles";
import type { EventDetail, RoomOption } from "@rueda/shared/schemas/events";
import { WAITLIST_HOLD_HOURS } from "@rueda/shared/schemas/waitlist";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DanceRoleField } from "../../components/questions/DanceRoleField";
import { Card } from "../../components/ui/Card";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { JoinWaitlistButton } from "../../components/waitlist/JoinWaitlistButton";
import { SurplusRoleBanner } from "../../components/waitlist/SurplusRoleBanner";
import { WaitlistEntryCard } from "../../components/waitlist/WaitlistEntryCard";
import { useActiveBooking } from "../../hooks/bookings/useActiveBooking";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useWaitlistEntry } from "../../hooks/events/useBookableEventQuery";

function JoinWaitlistCard({ roomOption, asksDanceRole }: { roomOption: RoomOption; asksDanceRole: boolean }) {
  const { t } = useTranslation("changes");
  const formatOptionName = useOptionFormatter();
  const [danceRole, setDanceRole] = useState<DanceRole | null>(null);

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
      {asksDanceRole && <DanceRoleField value={danceRole} onChange={setDanceRole} />}
      <JoinWaitlistButton
        roomOptionId={roomOption.id}
        danceRole={danceRole ?? undefined}
        isDisabled={asksDanceRole && !danceRole}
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

  const surplusRoles = danceRoles.flatMap((role) => findSurplusRole(event.roleAllowance, [role]) ?? []);
  const fullOptions = event.roomOptions.filter(
    (option) => isOptionOnSale(option) && getRemainingCapacity(option) === 0
  );
  return [
    ...surplusRoles.map((role) => <SurplusRoleBanner key={role} surplusRole={role} />),
    ...fullOptions.map((option) => (
      <JoinWaitlistCard key={option.id} roomOption={option} asksDanceRole={event.asksDanceRole} />
    ))
  ];
}
