import type { ScanConflict } from "@rueda/shared/schemas/checkIn";
import { useRouter } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { DetailRow } from "../../components/DetailRow";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/useFormatters";
import { useCurrentUser } from "../../store/useCurrentUser";

export function ConflictCard({ conflict, timeZone }: { conflict: ScanConflict; timeZone: string }) {
  const { t } = useTranslation("entry");
  const { formatDayTime } = useFormatters();
  const { role } = useCurrentUser();
  const router = useRouter();

  const { guest, reason, scannedAt, scannerName } = conflict;
  const openBooking =
    guest && role === "staff" ? () => router.navigate(`/manage/bookings/${guest.bookingId}`) : undefined;

  return (
    <Card gap="sm" onPress={openBooking}>
      <Badge tone={reason === "duplicate" ? "accent" : "danger"} label={t(`reasons.${reason}`)} />
      {guest && (
        <Row>
          <Text variant="heading" flex>
            {guest.name || guest.reference}
          </Text>
          {openBooking && <Icon icon={ChevronRight} color="textMuted" />}
        </Row>
      )}
      {guest?.checkedInAt && reason === "duplicate" ? (
        <DetailRow label={t("conflicts.firstScan")} value={formatDayTime(guest.checkedInAt, timeZone)} />
      ) : null}
      <DetailRow label={t("conflicts.thisScan")} value={formatDayTime(scannedAt, timeZone)} />
      {scannerName ? <DetailRow label={t("conflicts.scanner")} value={scannerName} /> : null}
    </Card>
  );
}
