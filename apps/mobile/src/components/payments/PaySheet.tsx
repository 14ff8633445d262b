import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";

import { isPermanentError } from "../../api/client/ApiError";
import type { CardPayment } from "../../hooks/payments/useCardPayment";
import { useErrorMessage } from "../../i18n/useErrorMessage";
import { BottomSheet } from "../sheets/BottomSheet";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { LoadingState } from "../ui/LoadingState";
import { PaymentResult } from "./PaymentResult";

interface PaySheetProps {
  cardPayment: CardPayment;
  onClose?: () => void;
}

/** Visible from `startPayment` or `showPayment` until the user closes it. */
export function PaySheet({ cardPayment, onClose }: PaySheetProps) {
  const { t } = useTranslation(["payments", "common"]);
  const getErrorMessage = useErrorMessage();
  const { state } = cardPayment;

  function closeSheet() {
    cardPayment.resetPayment();
    onClose?.();
  }

  return (
    <BottomSheet
      title={t("sheet.title")}
      isVisible={state.step !== "idle"}
      isDismissible={state.step !== "processing"}
      onClose={closeSheet}
    >
      {state.step === "processing" && <LoadingState message={t("sheet.processing")} />}
      {state.step === "result" && (
        <PaymentResult confirmedPayment={state.payment} cardPayment={cardPayment} onDone={closeSheet} />
      )}
      {state.step === "error" && (
        <>
          <EmptyState
            icon={CircleAlert}
            tone="danger"
            title={t(`sheet.${state.reason}`)}
            message={getErrorMessage(state.error)}
          />
          {isPermanentError(state.error) ? (
            <Button label={t("sheet.reviewBooking")} onPress={closeSheet} />
          ) : (
            <Button label={t("common:actions.retry")} onPress={state.retry} />
          )}
        </>
      )}
    </BottomSheet>
  );
}
