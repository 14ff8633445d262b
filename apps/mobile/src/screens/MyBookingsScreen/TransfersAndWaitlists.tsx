import type { Transfer } from "@rueda/shared/schemas/bookingTransfers";
import type { OwnWaitlistEntry } from "@rueda/shared/schemas/waitlist";
import { router } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";

import { TransferCard } from "../../components/bookingTransfers/TransferCard";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { WaitlistEntryCard } from "../../components/waitlist/WaitlistEntryCard";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";

interface TransfersAndWaitlistsProps {
  transfers: Transfer[];
  entries: OwnWaitlistEntry[];
}

/** What the user has at an event besides a booking: offers, waiting lists and bookings given away. */
export function TransfersAndWaitlists({ transfers, entries }: TransfersAndWaitlistsProps) {
  const { t } = useTranslation("changes");
  const userId = useCurrentUser().id;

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
