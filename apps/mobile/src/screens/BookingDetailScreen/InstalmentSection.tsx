import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";

import { InstalmentTimeline } from "../../components/bookings/InstalmentTimeline";
import { Button } from "../../components/ui/Button";
import { Section } from "../../components/ui/Section";
import { useSheet } from "../../hooks/sheets/useSheet";
import { DueDateSheet } from "./DueDateSheet";

export function InstalmentSection({ booking }: { booking: Booking }) {
  const { t } = useTranslation(["booking", "changes"]);
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const canMoveDueDate = booking.outstandingCents > 0 && booking.event.status !== "finished";

  return (
    <>
      {isBookingActive(booking) && (
        <Section title={t("instalments.title")}>
          <InstalmentTimeline instalments={booking.instalments} />
          {canMoveDueDate && (
            <Button
              label={t("changes:dueDate.title")}
              icon={CalendarClock}
              variant="secondary"
              isCompact
              onPress={openSheet}
            />
          )}
        </Section>
      )}
      {sheetProps.isVisible && <DueDateSheet booking={booking} onClose={closeSheet} />}
    </>
  );
}
