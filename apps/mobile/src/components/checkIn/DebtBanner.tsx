import type { Guest } from "@rueda/shared/schemas/checkIn";
import type { EventDetail } from "@rueda/shared/schemas/events";
import type { Receipt } from "@rueda/shared/schemas/payments";
import Banknote from "lucide-react-native/icons/banknote";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDoorCashAccess } from "../../hooks/checkIn/useDoorCashAccess";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { radii, scanResultColors } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { CashDutyGate } from "./CashDutyGate";
import { CollectDebtSheet } from "./CollectDebtSheet";

const { foreground, background } = scanResultColors.invalid;

interface DebtBannerProps {
  event: EventDetail;
  guest: Guest;
  onCollected: (receipt: Receipt) => void;
}

/** Visible while `guest` has a balance. Its sheet stays open when the balance is paid meanwhile. */
export function DebtBanner({ event, guest, onCollected }: DebtBannerProps) {
  const { t } = useTranslation("entry");
  const { formatMoney, formatPrice } = useFormatters();
  const styles = useStyles();
  const { isOffline } = useNetworkStatus();
  const { canRecordCash } = useDoorCashAccess(event);
  const [isCollecting, setIsCollecting] = useState(false);

  const hasDebt = guest.outstandingCents > 0;
  const title = t("guest.outstanding", { amount: formatMoney(guest.outstandingCents) });
  useAnnouncement(hasDebt && title);

  return (
    <>
      {hasDebt && (
        <Stack padding="lg" style={styles.banner}>
          <Row>
            <Banknote color={foreground} size={28} />
            <Text variant="heading" flex style={styles.text}>
              {title}
            </Text>
          </Row>
          {canRecordCash && !isOffline ? (
            <Button
              label={t("debt.collect", { amount: formatPrice(guest.outstandingCents) })}
              onPress={() => setIsCollecting(true)}
            />
          ) : (
            <Text style={styles.text}>{canRecordCash ? t("debt.offline") : t("debt.noCashDuty")}</Text>
          )}
        </Stack>
      )}
      {isCollecting && (
        <CashDutyGate eventId={event.id} onClose={() => setIsCollecting(false)}>
          <CollectDebtSheet
            eventId={event.id}
            guest={guest}
            onCollected={onCollected}
            onClose={() => setIsCollecting(false)}
          />
        </CashDutyGate>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  banner: { borderRadius: radii.md, backgroundColor: background },
  text: { color: foreground }
}));
