import type { StatementCredit } from "@rueda/shared/schemas/bankStatements";
import { compact } from "es-toolkit";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";
import { IconLabel } from "../../components/ui/IconLabel";
import { Stack } from "../../components/ui/Stack";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { CreditHeading } from "./CreditHeading";
import { ExcessLabel } from "./ExcessLabel";

function getBadgeName({ state, isAlreadyRecorded, isPossibleDuplicate }: StatementCredit) {
  if (isPossibleDuplicate) return "possibleDuplicate";
  if (isAlreadyRecorded) return "alreadyRecorded";
  return state === "suggested" ? "suggested" : "unmatched";
}

export function StatementCreditRow({ credit }: { credit: StatementCredit }) {
  const { t } = useTranslation("bankStatements");
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  const { state, shares } = credit;

  return (
    <Stack gap="xs" style={styles.row}>
      <CreditHeading credit={credit} variant="bodyStrong" />
      {shares.map(({ booking, amountCents }) => (
        <IconLabel
          key={booking.id}
          icon={CircleCheck}
          variant="caption"
          color="success"
          label={compact([
            booking.attendeeName,
            booking.reference,
            shares.length > 1 && formatMoney(amountCents)
          ]).join(" · ")}
        />
      ))}
      <ExcessLabel shares={shares} />
      {state !== "matched" && (
        <Badge label={t(`badges.${getBadgeName(credit)}`)} tone={state === "suggested" ? "accent" : "info"} />
      )}
    </Stack>
  );
}

const useStyles = createStyles(() => ({ row: { paddingVertical: spacing.md } }));
