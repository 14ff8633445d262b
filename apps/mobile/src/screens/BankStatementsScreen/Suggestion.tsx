import type { BankCredit, CreditSuggestion } from "@rueda/shared/schemas/bankStatements";
import Check from "lucide-react-native/icons/check";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { useAssignCreditMutation, useLinkRecordedPaymentsMutation } from "../../api/bankStatementsApi";
import { Button } from "../../components/ui/Button";
import { IconLabel } from "../../components/ui/IconLabel";
import { Stack } from "../../components/ui/Stack";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { radii } from "../../theme/tokens";
import { buildShareRequest } from "./creditShares";
import { ExcessLabel } from "./ExcessLabel";
import { ShareRow } from "./ShareRow";
import { useOutcomeToast } from "./useOutcomeToast";

export function Suggestion({ credit, suggestion }: { credit: BankCredit; suggestion: CreditSuggestion }) {
  const { t } = useTranslation(["bankStatements", "common"]);
  const { formatMoney, formatDate } = useFormatters();
  const styles = useStyles();
  const showOutcome = useOutcomeToast();
  const [assignCredit] = useAssignCreditMutation();
  const [linkRecordedPayments] = useLinkRecordedPaymentsMutation();
  const request = { id: useRequestId(), creditId: credit.id, expectedVersion: credit.version };
  const { reason, shares, recordedPayments } = suggestion;
  const isRecorded = recordedPayments.length > 0;
  const mayBePaidTwice = isRecorded || credit.similarCredit !== null;

  function recordPayment() {
    return showOutcome(
      assignCredit({ ...request, shares: shares.map(buildShareRequest) }),
      t("toasts.credited")
    );
  }

  function confirmRecorded() {
    const paymentIds = recordedPayments.map((payment) => payment.id);
    return showOutcome(linkRecordedPayments({ ...request, paymentIds }), t("toasts.resolved"));
  }

  return (
    <Stack gap="sm" padding="md" style={styles.panel}>
      <Stack gap="none">
        <IconLabel icon={Lightbulb} variant="caption" label={t(`reasons.${reason}`)} />
        {shares.map((share) => (
          <ShareRow key={share.booking.id} share={share} creditCents={credit.amountCents} />
        ))}
        {recordedPayments.map(({ id, amountCents, date, isOpeningBalance }) => (
          <IconLabel
            key={id}
            icon={TriangleAlert}
            variant="caption"
            color="accentText"
            label={t(isOpeningBalance ? "recorded.openingBalance" : "recorded.payment", {
              amount: formatMoney(amountCents),
              date: formatDate(date)
            })}
          />
        ))}
        {!mayBePaidTwice && <ExcessLabel shares={shares} />}
      </Stack>
      {isRecorded && (
        <Button
          label={t("badges.alreadyRecorded")}
          icon={Check}
          variant="secondary"
          isCompact
          onPress={confirmRecorded}
        />
      )}
      {!mayBePaidTwice && (
        <Button
          label={t("common:actions.confirm")}
          icon={Check}
          variant="secondary"
          isCompact
          onPress={recordPayment}
        />
      )}
      {mayBePaidTwice && shares.length > 0 && (
        <Button label={t("actions.newPayment")} variant="ghost" isCompact onPress={recordPayment} />
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { borderRadius: radii.sm, backgroundColor: colors.background }
}));
