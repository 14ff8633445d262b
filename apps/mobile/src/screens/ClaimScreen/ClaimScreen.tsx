import { claimPreviewRequestSchema, type ClaimPreview } from "@rueda/shared/schemas/bookingLinks";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePreviewClaimMutation } from "../../api/bookingLinksApi";
import { TextField } from "../../components/forms/TextField";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { ClaimReview } from "./ClaimReview";

/** `linkCode` is set when an access link has opened the screen. */
export function ClaimScreen({ linkCode = "" }: { linkCode?: string }) {
  const { t } = useTranslation(["guests", "common"]);
  const form = useZodForm(claimPreviewRequestSchema, { code: linkCode });
  const [previewClaim, { error, isLoading }] = usePreviewClaimMutation();
  const [claim, setClaim] = useState<{ code: string; preview: ClaimPreview }>();

  const loadPreview = form.handleSubmit(async ({ code }) => {
    const { data: preview } = await previewClaim(code);
    if (preview) setClaim({ code, preview });
  });

  const submitLinkCode = useEffectEvent(() => {
    if (linkCode) void loadPreview();
  });
  useEffect(() => submitLinkCode(), []);

  if (claim) return <ClaimReview {...claim} onRefusal={loadPreview} />;

  return (
    <Screen
      title={t("claim.title")}
      footer={<Button label={t("common:actions.continue")} isLoading={isLoading} onPress={loadPreview} />}
    >
      <Text color="textMuted">{t("claim.introduction")}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t("claim.code")}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => loadPreview()}
      />
      <ErrorBanner error={error} />
    </Screen>
  );
}
