import type { DoorSale } from "@rueda/shared/schemas/doorSales";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { useRouter } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Ticket from "lucide-react-native/icons/ticket";
import UserSearch from "lucide-react-native/icons/user-search";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CashDutyGate } from "../../components/checkIn/CashDutyGate";
import { CodeScanner } from "../../components/checkIn/CodeScanner";
import { EntryResult } from "../../components/checkIn/EntryResult";
import { OutsideEventBanner } from "../../components/checkIn/OutsideEventBanner";
import { QueuedScansBanner } from "../../components/checkIn/QueuedScansBanner";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Stack } from "../../components/ui/Stack";
import { useDoorCashAccess } from "../../hooks/checkIn/useDoorCashAccess";
import { useGuestListQuery } from "../../hooks/checkIn/useGuestListQuery";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { createDoorCheckpoint } from "../../store/checkIn/createDoorCheckpoint";
import { DoorSaleSheet } from "./DoorSaleSheet";
import { DoorStatus } from "./DoorStatus";

export function DoorScanner({ event }: { event: EventDetail }) {
  const { t } = useTranslation("entry");
  const router = useRouter();
  const { isOffline } = useNetworkStatus();
  const { canSell } = useDoorCashAccess(event);
  const guestsQuery = useGuestListQuery(event.id);
  const [isSelling, setIsSelling] = useState(false);
  const [sale, setSale] = useState<DoorSale>();

  if (guestsQuery.error?.code === "FORBIDDEN") {
    return (
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t("scanner.forbidden")}
        message={t("scanner.forbiddenHint")}
      />
    );
  }

  const resultProps = { event, dismissLabel: t("scanner.next") };

  return (
    <>
      <CodeScanner
        checkpoint={createDoorCheckpoint(event.id)}
        isPaused={isSelling || sale !== undefined}
        renderResult={(decision, onDismiss) => (
          <EntryResult {...resultProps} decision={decision} onDismiss={onDismiss} />
        )}
      >
        <DoorStatus eventId={event.id} guestsQuery={guestsQuery} />
        <QueuedScansBanner />
        <OutsideEventBanner event={event} />
        <Stack gap="sm">
          <Button
            icon={UserSearch}
            label={t("scanner.findByName")}
            onPress={() => router.navigate(`/manage/events/${event.id}/guest-list`)}
          />
          {canSell && (
            <Button
              variant="secondary"
              icon={Ticket}
              label={t("sale.open")}
              isDisabled={isOffline}
              onPress={() => setIsSelling(true)}
            />
          )}
        </Stack>
      </CodeScanner>
      {isSelling && (
        <CashDutyGate eventId={event.id} onClose={() => setIsSelling(false)}>
          <DoorSaleSheet
            event={event}
            guests={guestsQuery.data}
            onSold={setSale}
            onClose={() => setIsSelling(false)}
          />
        </CashDutyGate>
      )}
      {sale && (
        <EntryResult
          {...resultProps}
          decision={{ result: "valid", guest: sale.guest, scanId: sale.id, isOffline: false }}
          receipt={sale.receipt}
          onDismiss={() => setSale(undefined)}
        />
      )}
    </>
  );
}
