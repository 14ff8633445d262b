import { skipToken } from "@reduxjs/toolkit/query/react";
import type { Language } from "@rueda/shared/schemas/fields";
import Languages from "lucide-react-native/icons/languages";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  translationQueryOptions,
  useIsTranslationAvailable,
  useTranslateAnnouncementQuery
} from "../../api/translationsApi";
import { LanguageSheet } from "../../components/chat/LanguageSheet";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { IconLabel } from "../../components/ui/IconLabel";
import { Text } from "../../components/ui/Text";
import { useSheet } from "../../hooks/sheets/useSheet";
import { languageNames } from "../../i18n/languageNames";

export function AnnouncementTranslation({ announcementId }: { announcementId: string }) {
  const { t } = useTranslation("chat");
  const isAvailable = useIsTranslationAvailable();
  const { openSheet, sheetProps } = useSheet();
  const [target, setTarget] = useState<Language | null>(null);
  const query = useTranslateAnnouncementQuery(
    target ? { announcementId, target } : skipToken,
    translationQueryOptions
  );
  if (!isAvailable) return null;

  return (
    <>
      {target && query.currentData && (
        <Card gap="xs">
          <IconLabel icon={Languages} label={languageNames[target]} variant="caption" color="textMuted" />
          <Text variant="bodyStrong">{query.currentData.title}</Text>
          <Text selectable>{query.currentData.body}</Text>
        </Card>
      )}
      {query.isError && <ErrorBanner error={query.error} onRetry={query.refetch} />}
      <Button
        icon={Languages}
        variant="secondary"
        label={t("translation.action")}
        isLoading={query.isFetching}
        onPress={openSheet}
      />
      <LanguageSheet value={target} onChange={setTarget} {...sheetProps} />
    </>
  );
}
