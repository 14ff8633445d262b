import type { Booking } from "@rueda/shared/schemas/bookings";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useTranslation } from "react-i18next";

import { useApproveCancellationMutation, useRejectCancellationMutation } from "../../api/staffBookingsApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { IconTile } from "../../components/ui/IconTile";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useFormatters } from "../../i18n/useFormatters";
import { CancelBookingSheet } from "./CancelBookingSheet";

/** The sheets stay mounted after the request is withdrawn, so that they can show why an answer failed. */
export function CancellationRequestCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation(["manage", "common"]);
  const { formatDayTime } = useFormatters();
  const approvalSheet = useSheet();
  const rejectionSheet = useSheet();
  const [approveCancellation] = useApproveCancellationMutation();
  const [rejectCancellation] = useRejectCancellationMutation();

  return (
    <>
      {booking.cancellationRequestedAt !== null && (
        <Card>
          <Row>
            <IconTile icon={CalendarX} tone="danger" />
            <Stack gap="none" flex>
              <Text variant="bodyStrong">{t("filters.cancellation_requested")}</Text>
              <Text variant="caption" color="textMuted">
                {formatDayTime(booking.cancellationRequestedAt, booking.event.timeZone)}
              </Text>
            </Stack>
          </Row>
          <Row gap="sm">
            <Button
              label={t("cancellation.reject")}
              variant="secondary"
              isCompact
              flex
              onPress={rejectionSheet.openSheet}
            />
            <Button label={t("cancellation.approve")} isCompact flex onPress={approvalSheet.openSheet} />
          </Row>
        </Card>
      )}
      <CancelBookingSheet
        booking={booking}
        onConfirm={(request) => approveCancellation(request).unwrap()}
        {...approvalSheet.sheetProps}
      />
      <ConfirmSheet
        title={t("cancellation.rejectTitle")}
        message={t("cancellation.rejectMessage")}
        confirmLabel={t("cancellation.rejectConfirm")}
        cancelLabel={t("common:actions.notNow")}
        onConfirm={() => rejectCancellation(booking.id).unwrap()}
        {...rejectionSheet.sheetProps}
      />
    </>
  );
}
