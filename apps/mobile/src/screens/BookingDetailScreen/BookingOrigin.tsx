import { skipToken } from "@reduxjs/toolkit/query/react";
import { formatPhoneNumber } from "@rueda/shared/rules/phoneNumber";
import type { Booking } from "@rueda/shared/schemas/bookings";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";

import { useGetUserQuery } from "../../api/usersApi";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useToast } from "../../hooks/useToast";

/** Who made the booking for its attendee; a press calls them. Renders nothing for a dancer's own booking. */
export function BookingOrigin({ booking: { origin, bookedBy } }: { booking: Booking }) {
  const { t } = useTranslation("booking");
  const { links } = useDeviceServices();
  const { showError } = useToast();
  const { currentData: booker } = useGetUserQuery(bookedBy ?? skipToken);
  if (origin === "self") return null;

  return (
    <ListGroup>
      <ListRow
        icon={UserPlus}
        tone="neutral"
        title={booker ? t("origin.bookedBy", { name: booker.name }) : t(`origin.${origin}`)}
        subtitle={booker && `${t(`origin.${origin}`)}\n${formatPhoneNumber(booker.phone)}`}
        hasChevron={false}
        onPress={booker && (() => links.openUrl(`tel:${booker.phone}`).catch(showError))}
      />
    </ListGroup>
  );
}
