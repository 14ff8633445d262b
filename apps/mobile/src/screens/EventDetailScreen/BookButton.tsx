import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { Text } from "../../components/ui/Text";
import { useAppSelector } from "../../hooks/useAppStore";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { selectLinkCode } from "../../store/events/linkCodesSlice";

export function BookButton({ event, onPress }: { event: EventDetail; onPress: () => void }) {
  const { t } = useTranslation(["events", "booking", "common"]);
  const { isOffline } = useNetworkStatus();
  const code = useAppSelector((state) => selectLinkCode(state, event.id));

  function getDisabledReason() {
    if (event.status !== "open") return t("booking:errors.EVENT_NOT_OPEN");
    // `remainingPlaces` omits the options that only staff can book.
    const hasCapacity = event.roomOptions.some(
      (option) => option.saleStatus !== "off_sale" && getRemainingCapacity(option) > 0
    );
    if (!hasCapacity) return t("detail.allFull");
    return isOffline ? t("common:offline") : null;
  }

  const disabledReason = getDisabledReason();
  const caption = disabledReason ?? (code && t("detail.linkCode", { code }));

  return (
    <>
      {caption ? (
        <Text variant="caption" color="textMuted" align="center">
          {caption}
        </Text>
      ) : null}
      <Button label={t("detail.book")} isDisabled={disabledReason !== null} onPress={onPress} />
    </>
  );
}
