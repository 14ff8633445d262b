import { getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { DetailRow } from "../../components/ui/DetailRow";
import type { SheetProps } from "../../hooks/sheets/useSheet";
import { useFormatters } from "../../i18n/useFormatters";

interface CancelBookingSheetProps extends SheetProps {
  booking: Booking;
  onConfirm: () => Promise<unknown>;
}

export function CancelBookingSheet({ booking, ...sheetProps }: CancelBookingSheetProps) {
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
      {...sheetProps}
    >
      {netPaidCents > 0 && (
        <DetailRow label={t("cancellation.toRefundList")} value={formatMoney(netPaidCents)} isStrong />
      )}
    </ConfirmSheet>
  );
}
