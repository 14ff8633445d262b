import { useRouter } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { createStyles } from "../../../theme/createStyles";
import { sizes, spacing } from "../../../theme/tokens";
import { IconButton } from "../IconButton";
import { Row } from "../Row";
import { Stack } from "../Stack";
import { Text } from "../Text";

/** The header does not scroll, so its text scales less than the content does. */
const maxFontScale = 1.4;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
  /** Replaces the default back navigation. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
  isRoot
}: ScreenHeaderProps & { isRoot?: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();

  // A screen opened from a deep link has no history.
  const navigateBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

  return (
    <Row gap="xs" style={isRoot ? styles.rootHeader : styles.header}>
      {!isRoot && (
        <IconButton icon={ChevronLeft} label={t("actions.back")} onPress={onBack ?? navigateBack} />
      )}
      <Stack gap="none" flex>
        {title ? (
          <Text
            variant={isRoot ? "title" : "heading"}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScale}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  header: { minHeight: sizes.primaryButton, padding: spacing.xs, paddingRight: spacing.md },
  rootHeader: { minHeight: 68, paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.md }
}));
