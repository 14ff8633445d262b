import { getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import type { CancelBookingRequest } from "@rueda/shared/schemas/bookingChanges";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { DetailRow } from "../../components/ui/DetailRow";
import type { SheetProps } from "../../hooks/sheets/useSheet";
import { useFormatters } from "../../i18n/useFormatters";

interface CancelBookingSheetProps extends SheetProps {
  booking: Booking;
  onConfirm: (request: CancelBookingRequest & { bookingId: string }) => Promise<unknown>;
}

export function CancelBookingSheet({ booking, onConfirm, ...sheetProps }: CancelBookingSheetProps) {
  const { t } = useTranslation(["manage", "common"]);
  const { formatMoney } = useFormatters();
  const netPaidCents = getNetPaidCents(booking);

  return (
    <ConfirmSheet
      title={t("cancellation.approveTitle")}
      message={t("cancellation.approveMessage")}
      confirmLabel={t("cancellation.approveConfirm")}
      cancelLabel={t("common:actions.notNow")}
      isDestructive
      onConfirm={() =>
        onConfirm({ bookingId: booking.id, expectedOutstandingCents: booking.outstandingCents })
      }
      {...sheetProps}
    >
      {netPaidCents > 0 && (
        <DetailRow label={t("cancellation.toRefundList")} value={formatMoney(netPaidCents)} isStrong />
      )}
    </ConfirmSheet>
  );
}
