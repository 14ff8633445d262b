import type { BookingBalance } from "@rueda/shared/schemas/bookingList";
import { compact } from "es-toolkit";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/ui/Avatar";
import { IconLabel } from "../../components/ui/IconLabel";
import { ListRow } from "../../components/ui/ListRow";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";

export function BalanceRow({ booking, onPress }: { booking: BookingBalance; onPress: () => void }) {
  const { t } = useTranslation("payments");
  const { formatMoney } = useFormatters();
  const hasBalance = booking.outstandingCents > 0;

  return (
    <ListRow
      leading={<Avatar name={booking.name} />}
      title={booking.name}
      subtitle={compact([booking.city, booking.reference]).join(" · ")}
      onPress={hasBalance ? onPress : undefined}
      trailing={
        hasBalance ? (
          <Stack gap="none" align="flex-end">
            <Text variant="bodyStrong" isTabular>
              {formatMoney(booking.outstandingCents)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t("cash.toPay")}
            </Text>
          </Stack>
        ) : (
          <IconLabel icon={Check} label={t("cash.nothingDue")} variant="caption" />
        )
      }
    />
  );
}
