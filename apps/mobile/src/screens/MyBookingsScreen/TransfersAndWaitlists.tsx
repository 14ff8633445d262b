import { router } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";

import { useGetMyTransfersQuery } from "../../api/bookingChangesApi";
import { useGetMyWaitlistEntriesQuery } from "../../api/waitlistApi";
import { TransferCard } from "../../components/booking/TransferCard";
import { WaitlistEntryCard } from "../../components/booking/WaitlistEntryCard";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { useCurrentUser } from "../../store/useCurrentUser";

/** What the user has at an event besides a booking: offers, waiting lists and bookings given away. */
export function TransfersAndWaitlists() {
  const { t } = useTranslation("changes");
  const userId = useCurrentUser().id;
  const { data: transfers = [] } = useGetMyTransfersQuery();
  const { data: entries = [] } = useGetMyWaitlistEntriesQuery();

  return (
    <>
      {transfers
        .filter((transfer) => transfer.toUserId === userId)
        .map((transfer) => (
          <TransferCard key={transfer.id} transfer={transfer} viewer="recipient" />
        ))}
      {entries.map((entry) => (
        <WaitlistEntryCard key={entry.id} entry={entry} />
      ))}
      {transfers
        .filter((transfer) => transfer.state === "approved")
        .map(({ id, bookingId, eventName }) => (
          <ListGroup key={id}>
            <ListRow
              icon={ReceiptText}
              title={eventName}
              subtitle={t("transfer.pastHint")}
              onPress={() => router.navigate(`/bookings/${bookingId}/receipts`)}
            />
          </ListGroup>
        ))}
    </>
  );
}
