import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { useErrorMessage } from "../../i18n/useErrorMessage";
import type { SubmissionFailure } from "./useAssistedBooking";

interface CashFailureScreenProps {
  failure: SubmissionFailure;
  onOpenBooking: () => void;
}

/** Replaces the form when the booking is stored but the request for its cash payment has failed. */
export function CashFailureScreen({
  failure: { booking, error, retry },
  onOpenBooking
}: CashFailureScreenProps) {
  const { t } = useTranslation(["booking", "changes", "common"]);
  const getErrorMessage = useErrorMessage();

  const footer = (
    <>
      {retry && <Button label={t("common:actions.retry")} onPress={retry} />}
      <Button
        label={t("changes:transfer.openBooking")}
        variant={retry ? "secondary" : "primary"}
        onPress={onOpenBooking}
      />
    </>
  );

  return (
    <Screen title={t("add.title")} subtitle={booking?.attendeeName} footer={footer}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t("add.cashFailed")}
        message={getErrorMessage(error)}
      />
    </Screen>
  );
}
