import type { EventDetail } from "@rueda/shared/schemas/events";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { Text } from "../../components/ui/Text";
import { useActiveBooking } from "../../hooks/bookings/useActiveBooking";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";

interface BookButtonProps {
  event: EventDetail;
  roomOptionId: string | undefined;
}

export function BookButton({ event, roomOptionId }: BookButtonProps) {
  const { t } = useTranslation(["events", "booking", "common"]);
  const router = useRouter();
  const { isOffline } = useNetworkStatus();
  const booking = useActiveBooking(event.id);

  if (booking)
    return (
      <Button label={t("detail.viewBooking")} onPress={() => router.navigate(`/bookings/${booking.id}`)} />
    );

  function getDisabledReason() {
    if (event.status !== "open") return t("booking:errors.EVENT_NOT_OPEN");
    if (event.remainingPlaces === 0) return t("detail.allFull");
    return isOffline ? t("common:offline") : null;
  }

  const disabledReason = getDisabledReason();
  const openForm = () =>
    router.navigate({ pathname: "/events/[eventId]/book", params: { eventId: event.id, roomOptionId } });

  return (
    <>
      {disabledReason !== null && (
        <Text variant="caption" color="textMuted" align="center">
          {disabledReason}
        </Text>
      )}
      <Button label={t("detail.book")} isDisabled={disabledReason !== null} onPress={openForm} />
    </>
  );
}
