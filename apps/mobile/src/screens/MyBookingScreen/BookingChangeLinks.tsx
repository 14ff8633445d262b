import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { router } from "expo-router";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Shirt from "lucide-react-native/icons/shirt";
import { useTranslation } from "react-i18next";

import { useGetMyTransfersQuery } from "../../api/bookingTransfersApi";
import { TransferCard } from "../../components/bookingTransfers/TransferCard";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { canAddItems } from "./canAddItems";

export function BookingChangeLinks({ booking }: { booking: Booking }) {
  const { t } = useTranslation("changes");
  const { data: transfers } = useGetMyTransfersQuery();
  if (!isBookingActive(booking) || booking.checkedInAt || booking.event.status === "finished") return null;

  const openTransfer = transfers?.find(
    ({ bookingId, state }) => bookingId === booking.id && state !== "approved"
  );
  const canAddExtras = canAddItems(booking);

  return (
    <>
      {openTransfer && <TransferCard transfer={openTransfer} viewer="sender" />}
      {(canAddExtras || !openTransfer) && (
        <ListGroup>
          {canAddExtras && (
            <ListRow
              icon={Shirt}
              title={t("extras.title")}
              onPress={() => router.navigate(`/bookings/${booking.id}/extras`)}
            />
          )}
          {!openTransfer && (
            <ListRow
              icon={ArrowRightLeft}
              title={t("transfer.title")}
              onPress={() => router.navigate(`/bookings/${booking.id}/transfer`)}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
