import type { EventDates, EventMovePreview } from "@rueda/shared/schemas/events";
import Bell from "lucide-react-native/icons/bell";
import Bus from "lucide-react-native/icons/bus";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { useFormatters } from "../../i18n/useFormatters";

interface MovePreviewSheetProps {
  dates: EventDates;
  preview: EventMovePreview;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function MovePreviewSheet({ dates, preview, onConfirm, onClose }: MovePreviewSheetProps) {
  const { t } = useTranslation(["events", "common"]);
  const { formatDate, formatDateRange } = useFormatters();
  const { dayCount, movedSessionCount, movedStopCount, refittedBookingCount, notifiedBookingCount } = preview;
  const scheduleEffect =
    dayCount === 0
      ? t("move.newTimeZone")
      : t(dayCount > 0 ? "move.later" : "move.earlier", { count: Math.abs(dayCount) });

  return (
    <ConfirmSheet
      isVisible
      title={t("move.title")}
      message={t("move.message", { dates: formatDateRange(dates.startDate, dates.endDate) })}
      confirmLabel={t("move.confirm")}
      cancelLabel={t("common:discard.cancel")}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <ListGroup>
        {movedSessionCount > 0 && (
          <ListRow
            icon={CalendarClock}
            title={t("move.sessions", { count: movedSessionCount })}
            subtitle={scheduleEffect}
          />
        )}
        {movedStopCount > 0 && (
          <ListRow icon={Bus} title={t("move.stops", { count: movedStopCount })} subtitle={scheduleEffect} />
        )}
        {refittedBookingCount > 0 && (
          <ListRow
            icon={Wallet}
            title={t("move.refitted", { count: refittedBookingCount })}
            subtitle={t("move.dueBy", { date: formatDate(preview.maxDueDate) })}
          />
        )}
        {notifiedBookingCount > 0 && (
          <ListRow icon={Bell} title={t("move.notified", { count: notifiedBookingCount })} />
        )}
      </ListGroup>
    </ConfirmSheet>
  );
}
