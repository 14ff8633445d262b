import { languageSchema, type Language } from "@rueda/shared/schemas/fields";
import type { Translation } from "@rueda/shared/schemas/translations";
import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";

import { languageNames } from "../../i18n/languageNames";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { IconLabel } from "../ui/IconLabel";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

interface MessageTranslationProps {
  target: Language;
  /** Undefined while it loads. */
  translation: Translation | undefined;
  /** Kept free beside the caption. */
  trailingWidth?: number;
}

/** The translator also detects languages that the app does not offer. Those are shown by their code. */
function getLanguageName(code: string): string {
  const language = languageSchema.safeParse(code).data;
  return language ? languageNames[language] : code.toUpperCase();
}

export function MessageTranslation({ target, translation, trailingWidth }: MessageTranslationProps) {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const language = languageNames[target];

  function getCaption() {
    if (!translation) return t("translation.loading");
    if (translation.source === target) return t("translation.unnecessary", { language });
    return `${getLanguageName(translation.source)} → ${language}`;
  }

  return (
    <Stack gap="xs" style={styles.translation}>
      {translation && translation.source !== target && <Text>{translation.text}</Text>}
      <Stack style={{ paddingRight: trailingWidth }}>
        <IconLabel icon={Languages} label={getCaption()} variant="caption" />
      </Stack>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  translation: {
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border
  }
}));
