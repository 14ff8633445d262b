import { formatPhoneNumber } from "@rueda/shared/rules/phoneNumber";
import type { ImportedBooking } from "@rueda/shared/schemas/bookingImport";
import { compact } from "es-toolkit";
import BedDouble from "lucide-react-native/icons/bed-double";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";
import { IconLabel } from "../../components/ui/IconLabel";
import { Row } from "../../components/ui/Row";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";

interface ImportedBookingRowProps {
  row: ImportedBooking;
  optionName: string | undefined;
  onDecide: (isNew: boolean) => void;
}

export function ImportedBookingRow({ row, optionName, onDecide }: ImportedBookingRowProps) {
  const { t } = useTranslation(["bookingImport", "tableImport"]);
  const { formatPrice } = useFormatters();
  const styles = useStyles();
  const { state, phone, similarBooking, roommateName, roommateNames } = row;

  const isNew = state === "new";
  const details = [
    row.sheet,
    t("tableImport:row", { row: row.row }),
    phone && formatPhoneNumber(phone),
    optionName
  ];
  const roomText =
    roommateNames.length > 0
      ? t("row.sharesWith", { names: roommateNames.join(", ") })
      : roommateName && t("row.unpaired", { name: roommateName });

  return (
    <Stack gap="xs" style={styles.row}>
      <Row>
        <Text variant="bodyStrong" flex>
          {row.name}
        </Text>
        {isNew ? (
          <Text color="textMuted" isTabular>
            {t("row.paidOfPrice", { paid: formatPrice(row.paidCents), price: formatPrice(row.priceCents) })}
          </Text>
        ) : (
          <Badge label={t(`summary.${state}`)} />
        )}
      </Row>
      <Text variant="caption" color="textMuted">
        {compact(details).join(" · ")}
      </Text>
      {isNew && roomText ? <IconLabel icon={BedDouble} variant="caption" label={roomText} /> : null}
      {row.isUncertain && similarBooking && (
        <Stack gap="sm">
          <IconLabel
            icon={TriangleAlert}
            variant="caption"
            color="accentText"
            label={t("row.similar", {
              booking: compact([
                similarBooking.name,
                similarBooking.reference,
                formatPhoneNumber(similarBooking.phone)
              ]).join(" · ")
            })}
          />
          <SegmentedControl
            options={[
              { value: false, label: t("row.samePerson") },
              { value: true, label: t("row.otherPerson") }
            ]}
            value={state !== "existing"}
            onChange={onDecide}
          />
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = createStyles(() => ({ row: { paddingVertical: spacing.md } }));
