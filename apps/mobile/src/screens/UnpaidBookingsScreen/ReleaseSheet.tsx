import { MAX_RELEASED_BOOKINGS } from "@rueda/shared/schemas/bookingChanges";
import { chunk } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { useReleaseBookingsMutation } from "../../api/staffBookingsApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useToast } from "../../hooks/useToast";

interface ReleaseSheetProps {
  eventId: string;
  bookingIds: string[];
  onClose: () => void;
}

export function ReleaseSheet({ eventId, bookingIds, onClose }: ReleaseSheetProps) {
  const { t } = useTranslation(["changes", "common"]);
  const { showToast } = useToast();
  const [releaseBookings] = useReleaseBookingsMutation();

  async function releaseInBatches() {
    let releasedCount = 0;
    for (const batch of chunk(bookingIds, MAX_RELEASED_BOOKINGS)) {
      releasedCount += (await releaseBookings({ eventId, bookingIds: batch }).unwrap()).releasedCount;
    }
    const keptCount = bookingIds.length - releasedCount;
    showToast(
      keptCount > 0
        ? t("release.partlyDone", { releasedCount, keptCount })
        : t("release.done", { count: releasedCount })
    );
  }

  return (
    <ConfirmSheet
      isVisible
      title={t("release.question", { count: bookingIds.length })}
      message={t("release.consequence")}
      confirmLabel={t("release.confirm")}
      cancelLabel={t("common:actions.notNow")}
      isDestructive
      onConfirm={releaseInBatches}
      onClose={onClose}
    />
  );
}
