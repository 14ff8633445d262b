import { skipToken } from "@reduxjs/toolkit/query/react";
import type { TranslationLanguages } from "@rueda/shared/schemas/translations";
import Languages from "lucide-react-native/icons/languages";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsTranslationAvailable, useTranslateAnnouncementQuery } from "../../api/translationsApi";
import { LanguageSheet } from "../../components/chat/LanguageSheet";
import { SourceLanguageSheet } from "../../components/chat/SourceLanguageSheet";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { IconLabel } from "../../components/ui/IconLabel";
import { Text } from "../../components/ui/Text";
import { useSheet } from "../../hooks/sheets/useSheet";
import { languageNames } from "../../i18n/languageNames";

export function AnnouncementTranslation({ announcementId, body }: { announcementId: string; body: string }) {
  const { t } = useTranslation("chat");
  const isAvailable = useIsTranslationAvailable();
  const targetSheet = useSheet();
  const sourceSheet = useSheet();
  const [languages, setLanguages] = useState<TranslationLanguages>();
  const query = useTranslateAnnouncementQuery(languages ? { announcementId, ...languages } : skipToken);
  if (!isAvailable) return null;

  const translation = query.currentData;
  const language = languages && languageNames[languages.target];

  return (
    <>
      {language && translation?.body === body && (
        <IconLabel icon={Languages} label={t("translation.unnecessary", { language })} variant="caption" />
      )}
      {language && translation && translation.body !== body && (
        <Card gap="xs">
          <IconLabel icon={Languages} label={language} variant="caption" />
          <Text variant="bodyStrong">{translation.title}</Text>
          <Text selectable>{translation.body}</Text>
        </Card>
      )}
      {query.isError && <ErrorBanner error={query.error} onRetry={query.refetch} />}
      <Button
        icon={Languages}
        variant="secondary"
        label={t("translation.action")}
        isLoading={query.isFetching}
        onPress={targetSheet.openSheet}
      />
      {translation && (
        <Button variant="secondary" label={t("translation.chooseSource")} onPress={sourceSheet.openSheet} />
      )}
      <LanguageSheet
        value={languages?.target ?? null}
        onChange={(target) => setLanguages({ target })}
        {...targetSheet.sheetProps}
      />
      {languages && (
        <SourceLanguageSheet {...languages} onChange={setLanguages} {...sourceSheet.sheetProps} />
      )}
    </>
  );
}
