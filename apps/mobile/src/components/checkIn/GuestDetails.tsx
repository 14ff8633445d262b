import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import { listHandoverLines } from "@rueda/shared/rules/extraHandovers";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import type { EventDetail } from "@rueda/shared/schemas/events";
import type { Receipt } from "@rueda/shared/schemas/payments";
import Gift from "lucide-react-native/icons/gift";
import KeyRound from "lucide-react-native/icons/key-round";
import Ticket from "lucide-react-native/icons/ticket";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useCurrentGuest } from "../../hooks/checkIn/useCurrentGuest";
import { useDoorCashAccess } from "../../hooks/checkIn/useDoorCashAccess";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { listEligibleExtras } from "../bookings/listEligibleExtras";
import { ExtraSaleSheet } from "../doorSales/ExtraSaleSheet";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { CashDutyGate } from "./CashDutyGate";
import { DebtBanner } from "./DebtBanner";
import { ExtraHandoverRow } from "./ExtraHandoverRow";
import { ReceiptBanner } from "./ReceiptBanner";

interface GuestDetailsProps {
  event: EventDetail;
  /** As it was scanned or selected. The details follow later changes. */
  guest: Guest;
  onSaleOpen?: () => void;
}

/** The balance, option, room and extras, with the actions that the door can take on them. */
export function GuestDetails({ event, guest: initialGuest, onSaleOpen }: GuestDetailsProps) {
  const { t } = useTranslation("entry");
  const formatOptionName = useOptionFormatter();
  const { isOffline } = useNetworkStatus();
  const { canSell } = useDoorCashAccess(event);
  const guest = useCurrentGuest(event.id, initialGuest);
  const [receipt, setReceipt] = useState<Receipt | null>(null);
  const [isSelling, setIsSelling] = useState(false);

  function openSale() {
    setIsSelling(true);
    onSaleOpen?.();
  }

  return (
    <>
      {receipt && <ReceiptBanner receipt={receipt} />}
      {receipt && !guest.checkedInAt && <Banner tone="accent" message={t("debt.notCheckedIn")} />}
      <DebtBanner event={event} guest={guest} onCollected={setReceipt} />
      <ListGroup>
        <ListRow icon={Ticket} tone="neutral" title={formatOptionName(guest)} subtitle={guest.reference} />
        {guest.roomNumber !== null && (
          <ListRow icon={KeyRound} tone="neutral" title={t("guest.room", { roomNumber: guest.roomNumber })} />
        )}
        {listHandoverLines(guest).map((line) => (
          <ExtraHandoverRow
            key={`${line.extraId ?? line.name}:${line.size}:${line.qty}`}
            eventId={event.id}
            guest={guest}
            line={line}
          />
        ))}
      </ListGroup>
      {canSell &&
        isBookingConfirmed(guest) &&
        listEligibleExtras(event.extras, guest.roomType).length > 0 && (
          <Button
            variant="secondary"
            icon={Gift}
            label={t("sale.sellExtras")}
            isDisabled={isOffline}
            onPress={openSale}
          />
        )}
      {isSelling && (
        <CashDutyGate eventId={event.id} onClose={() => setIsSelling(false)}>
          <ExtraSaleSheet
            event={event}
            guest={guest}
            onSold={(sale) => setReceipt(sale.receipt)}
            onClose={() => setIsSelling(false)}
          />
        </CashDutyGate>
      )}
    </>
  );
}
