import type { Booking } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { useSheet } from "../../hooks/sheets/useSheet";
import { useFormatters } from "../../i18n/useFormatters";
import { BottomSheet } from "../sheets/BottomSheet";
import { LinkedText } from "../ui/LinkedText";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";

/** Opens the text that was accepted, which the event may have replaced since. Renders nothing without one. */
export function AcceptedConditionsRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation(["booking", "guests"]);
  const { formatDateTime } = useFormatters();
  const { openSheet, sheetProps } = useSheet();
  const { acceptedConditions, conditionsAcceptedAt, event } = booking;
  if (acceptedConditions === null || conditionsAcceptedAt === null) return null;

  const title = t("guests:conditions.title");
  const subtitle = t("detail.conditionsAccepted", {
    time: formatDateTime(conditionsAcceptedAt, event.timeZone)
  });
  return (
    <>
      <ListGroup>
        <ListRow title={title} subtitle={subtitle} onPress={openSheet} />
      </ListGroup>
      <BottomSheet title={title} subtitle={subtitle} {...sheetProps}>
        <LinkedText text={acceptedConditions} />
      </BottomSheet>
    </>
  );
}
