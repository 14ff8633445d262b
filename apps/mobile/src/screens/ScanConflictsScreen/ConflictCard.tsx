import type { ScanConflict } from "@rueda/shared/schemas/checkIn";
import { useRouter } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";
import { Card } from "../../components/ui/Card";
import { DetailRow } from "../../components/ui/DetailRow";
import { Icon } from "../../components/ui/Icon";
import { Row } from "../../components/ui/Row";
import { Text } from "../../components/ui/Text";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useFormatters } from "../../i18n/useFormatters";

export function ConflictCard({ conflict, timeZone }: { conflict: ScanConflict; timeZone: string }) {
  const { t } = useTranslation("entry");
  const { formatDayTime } = useFormatters();
  const { role } = useCurrentUser();
  const router = useRouter();

  const { guest, reason, scannedAt, scannerName, isCodeReplaced, handover } = conflict;
  const extra = guest?.extras.find(({ extraId }) => extraId === handover?.extraId);
  const openBooking =
    guest && role === "staff" ? () => router.navigate(`/manage/bookings/${guest.bookingId}`) : undefined;

  function getLabel(): string {
    if (isCodeReplaced && reason === "unknown_code") return t("conflicts.replacedCode");
    return handover && reason === "duplicate" ? t("conflicts.handedOverTwice") : t(`reasons.${reason}`);
  }

  return (
    <Card gap="sm" onPress={openBooking}>
      <Badge tone={reason === "duplicate" ? "accent" : "danger"} label={getLabel()} />
      {guest && (
        <Row>
          <Text variant="heading" flex>
            {guest.name || guest.reference}
          </Text>
          {openBooking && <Icon icon={ChevronRight} color="textMuted" />}
        </Row>
      )}
      {guest && isCodeReplaced && (
        <Text color="textMuted">{t("conflicts.replacedCodeHint", { reference: guest.reference })}</Text>
      )}
      {extra && <Text>{extra.name}</Text>}
      {guest?.checkedInAt && reason === "duplicate" && !isCodeReplaced && !handover ? (
        <DetailRow label={t("conflicts.firstScan")} value={formatDayTime(guest.checkedInAt, timeZone)} />
      ) : null}
      <DetailRow label={t("conflicts.thisScan")} value={formatDayTime(scannedAt, timeZone)} />
      {scannerName ? <DetailRow label={t("conflicts.scanner")} value={scannerName} /> : null}
    </Card>
  );
}
