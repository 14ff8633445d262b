import { reportReasons, type ReportReason } from "@rueda/shared/schemas/moderation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useReportMessageMutation } from "../../api/moderationApi";
import { useToast } from "../../hooks/useToast";
import { BottomSheet } from "../sheets/BottomSheet";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/ErrorBanner";
import { OptionCard } from "../ui/OptionCard";
import { Stack } from "../ui/Stack";

export function ReportSheet({ messageId, onClose }: { messageId: string; onClose: () => void }) {
  const { t } = useTranslation("chat");
  const { showToast } = useToast();
  const [reportMessage, { error }] = useReportMessageMutation();
  const [reason, setReason] = useState<ReportReason>();

  async function submitReport() {
    if (!reason || (await reportMessage({ messageId, reason })).error) return;
    onClose();
    showToast(t("report.done"));
  }

  return (
    <BottomSheet
      isVisible
      title={t("report.title")}
      subtitle={t("report.message")}
      footer={<Button label={t("report.submit")} isDisabled={!reason} onPress={submitReport} />}
      onClose={onClose}
    >
      <Stack gap="sm" role="radiogroup">
        {reportReasons.map((value) => (
          <OptionCard
            key={value}
            label={t(`report.reasons.${value}`)}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </Stack>
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
