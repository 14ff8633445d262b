import type { AnswerConnectionRequest } from "@rueda/shared/schemas/attendees";
import { useTranslation } from "react-i18next";

import { useAnswerConnectionMutation } from "../../api/attendeesApi";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useToast } from "../../hooks/useToast";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";

interface AnswerButtonsProps {
  connectionId: string;
  senderName: string;
  isCompact?: boolean;
  onDeclined?: () => void;
}

export function AnswerButtons({ connectionId, senderName, isCompact, onDeclined }: AnswerButtonsProps) {
  const { t } = useTranslation("people");
  const { showToast, showError } = useToast();
  const { isOffline } = useNetworkStatus();
  const [answerConnection, { isLoading }] = useAnswerConnectionMutation();

  async function sendAnswer(state: AnswerConnectionRequest["state"]) {
    const { error } = await answerConnection({ connectionId, state, expectedState: "requested" });
    if (error) showError(error);
    else if (state === "accepted") showToast(t("requests.accepted", { name: senderName }));
    else onDeclined?.();
  }

  const buttonProps = { flex: true, isCompact, isDisabled: isOffline || isLoading };

  return (
    <Row gap="sm" align="stretch">
      <Button
        label={t("requests.decline")}
        variant="secondary"
        onPress={() => sendAnswer("declined")}
        {...buttonProps}
      />
      <Button label={t("requests.accept")} onPress={() => sendAnswer("accepted")} {...buttonProps} />
    </Row>
  );
}
