import { MAX_RELEASED_BOOKINGS } from "@rueda/shared/schemas/bookingChanges";
import { chunk } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useReleaseBookingsMutation } from "../../api/staffBookingsApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { useToast } from "../../hooks/useToast";

interface ReleaseSheetProps {
  eventId: string;
  bookingIds: string[];
  /** How many of the bookings are reported as paid. */
  reportedCount: number;
  onClose: () => void;
}

export function ReleaseSheet({ eventId, bookingIds, reportedCount, onClose }: ReleaseSheetProps) {
  const { t } = useTranslation(["changes", "common"]);
  const { showToast } = useToast();
  const [releaseBookings] = useReleaseBookingsMutation();
  const [includeReported, setIncludeReported] = useState(false);

  async function releaseInBatches() {
    let releasedCount = 0;
    for (const batch of chunk(bookingIds, MAX_RELEASED_BOOKINGS)) {
      const result = await releaseBookings({ eventId, bookingIds: batch, includeReported }).unwrap();
      releasedCount += result.releasedCount;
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
    >
      {reportedCount > 0 && (
        <SwitchRow
          title={t("release.includeReported", { reportedCount })}
          subtitle={t("release.includeReportedHint")}
          value={includeReported}
          onChange={setIncludeReported}
        />
      )}
    </ConfirmSheet>
  );
}
